import {
  formatCount,
  formatPlaceText,
  PLACE_CATEGORY_LABELS,
  servesTrucks,
} from '@haulworthy/domain';

const WEIGHBRIDGE_KIND_LABELS = { enforcement: 'Enforcement site', public: 'Public scale' };

export const getPlaceTitle = ({ name, attributes, category }, region) =>
  formatPlaceText(name || attributes.brand || attributes.operator || '') ||
  PLACE_CATEGORY_LABELS[region][category];

/** Returns the props of a Badge, or undefined when the source does not say. */
export function getTruckAccessBadge({ attributes }) {
  if (attributes.hgv === false) return { label: 'No trucks', tone: 'danger' };
  if (attributes.accessUnverified) return { label: 'May be private', tone: 'warning' };
  if (servesTrucks(attributes)) return { label: 'Takes trucks', tone: 'success', icon: 'truck' };
  return undefined;
}

export function listPlaceFacts({ attributes }) {
  return [
    attributes.emergency && 'Emergency department',
    attributes.emergency === false && 'No emergency department',
    attributes.motorway && 'Motorway services',
    attributes.supermarket && 'Supermarket forecourt',
    attributes.pump && 'At the pump',
    attributes.pump === false && 'Containers only',
    attributes.spaces && `Room for ${formatCount(attributes.spaces, 'truck')}`,
    WEIGHBRIDGE_KIND_LABELS[attributes.kind],
    attributes.open24h ? 'Open 24 hours' : attributes.openingHours,
    attributes.confidence === 'high' && 'Likely truck parking',
    attributes.confidence === 'medium' && 'Unconfirmed truck parking',
    attributes.categoryFromName && 'Service unconfirmed',
    attributes.approximate && 'Position approximate',
  ].filter(Boolean);
}

import {
  formatBridgeLimit,
  formatReportAge,
  getBridgeRisk,
  PLACE_CATEGORY_LABELS,
  STOP_REPORT_VALUE_LABELS,
} from '@haulworthy/domain';
import { TONE_ICONS } from '../../components/ui/toneIcons.js';

export const BRIDGE_CAUTION = 'Many low bridges are not listed. Obey the signs.';

export const REPORT_KINDS = {
  parking: { icon: 'truck', categories: ['truck_parking', 'truck_stop'] },
  weighbridge: { icon: 'scale-outline', categories: ['weighbridge'] },
  low_bridge: { icon: 'chevron-collapse', categories: ['low_bridge'] },
};

const VALUE_TONES = {
  full: 'danger',
  some: 'warning',
  plenty: 'success',
  open: 'primary',
  closed: 'muted',
};

export const BRIDGE_RISK_BADGES = {
  tooLow: { label: 'Too low for you', tone: 'danger' },
  unknown: { label: 'May be too low', tone: 'danger' },
  tight: { label: 'Very little margin', tone: 'warning' },
};

export const isReport = (item) => 'kind' in item;

export const getKindLabel = (kind, region) =>
  PLACE_CATEGORY_LABELS[region][REPORT_KINDS[kind].categories[0]];

/** Returns the props of a Badge for a parking or weighbridge report. */
export const getValueBadge = ({ kind, value, at }, now) => ({
  label: `${STOP_REPORT_VALUE_LABELS[kind][value]} · ${formatReportAge(at, now)}`,
  tone: VALUE_TONES[value],
});

/** `item` is a low bridge or a driver's report. */
export function createStopPin(item, { region, vehicleHeightM, now }) {
  const note = isReport(item) ? formatReportAge(item.at, now) : undefined;
  if (item.value) {
    const valueLabel = STOP_REPORT_VALUE_LABELS[item.kind][item.value];
    return {
      item,
      label: `${getKindLabel(item.kind, region)}: ${valueLabel}`,
      icon: REPORT_KINDS[item.kind].icon,
      text: valueLabel.split(' ')[0],
      note,
      // On the map, red is kept for the bridges that are too low.
      tone: item.value === 'full' ? 'text' : VALUE_TONES[item.value],
    };
  }
  const limit = isReport(item) ? item : item.attributes;
  const limitText = formatBridgeLimit(limit, region);
  const badge = BRIDGE_RISK_BADGES[getBridgeRisk(limit, vehicleHeightM)];
  return {
    item,
    label: [`Low bridge: ${limitText}`, badge?.label].filter(Boolean).join('. '),
    icon: badge ? TONE_ICONS[badge.tone] : REPORT_KINDS.low_bridge.icon,
    // A pin has room for one unit only.
    text: limitText.replace(/ \(.*\)/, ''),
    note,
    tone: badge?.tone ?? 'muted',
    isHazard: badge?.tone === 'danger',
  };
}

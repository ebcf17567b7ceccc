// Invented places around a driver's base and lanes. Each has "Example" in its name.
import { PLACE_CATEGORY_LABELS } from '@haulworthy/domain';

const SPIRAL_STEP_RADIANS = 1.2;
const LANE_FRACTIONS = [0.25, 0.5, 0.75, 1];
const NAME_WORDS = [
  'Junction',
  'Riverside',
  'Hilltop',
  'Crossroads',
  'Gateway',
  'Meadow',
  'Quarry',
];
// Ranges that the regulators reserve for fiction.
const PHONE_NUMBERS = { UK_EU: '01632 960123', US: '214-555-0142' };
const BRIDGES = {
  UK_EU: [{ heightM: 3.9 }, { heightM: 4.3 }, { heightM: 4.6, heightMaxM: 5.1 }],
  US: [
    { heightM: 3.81, signedInches: 150 },
    { heightM: 4.19, signedInches: 165 },
    { heightM: 4.6 },
  ],
};
const SERVICES = {
  fuel: [{ hgv: true, open24h: true }, {}, { hgv: true }],
  adblue: [{ hgv: true, pump: true }, { pump: false }],
  truck_stop: [{ hgv: true, open24h: true }],
  truck_parking: [{ hgv: true, spaces: 40 }, { confidence: 'medium' }],
  weighbridge: [{ kind: 'enforcement' }, { kind: 'public' }],
  repair: [{ hgv: true, open24h: true }],
  hospital: [{}],
  police: [{}],
  parts: [{}, { hgv: true }],
  tyres: [{}, { hgv: true }],
};
const CATEGORIES_WITHOUT_PHONE = ['truck_parking', 'weighbridge', 'low_bridge'];

const listCentres = ({ base, lanes }) => [
  { ...base, address: `Near ${base.name}` },
  ...lanes.flatMap(({ drop }) =>
    LANE_FRACTIONS.map((fraction) => ({
      lat: base.lat + (drop.lat - base.lat) * fraction,
      lng: base.lng + (drop.lng - base.lng) * fraction,
      address: `On the road to ${drop.name}`,
    })),
  ),
];

/** Spreads points on a spiral, from about 3 km to about 13 km around `centre`. */
function getSpiralPosition(centre, index) {
  const radiusDegrees = 0.025 * Math.sqrt(index + 1);
  return {
    lat: centre.lat + radiusDegrees * Math.cos(index * SPIRAL_STEP_RADIANS),
    lng: centre.lng + radiusDegrees * Math.sin(index * SPIRAL_STEP_RADIANS) * 1.4,
  };
}

/** The places around the base come first. */
export function createExamplePlaces(driver) {
  const { region } = driver;
  const attributesByCategory = {
    ...SERVICES,
    low_bridge: [...BRIDGES[region], ...BRIDGES[region]],
  };
  const templates = Object.entries(attributesByCategory).flatMap(([category, variants]) =>
    variants.map((attributes) => ({ category, attributes })),
  );
  return listCentres(driver).flatMap((centre, centreIndex) =>
    templates.map(({ category, attributes }, index) => ({
      category,
      name: `Example ${NAME_WORDS[(centreIndex + index) % NAME_WORDS.length]} ${PLACE_CATEGORY_LABELS[region][category]}`,
      ...getSpiralPosition(centre, index),
      address: centre.address,
      phone: CATEGORIES_WITHOUT_PHONE.includes(category) ? '' : PHONE_NUMBERS[region],
      attributes,
    })),
  );
}

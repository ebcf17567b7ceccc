/** The ISO 3166-1 codes of each region: the UK, the EU, Switzerland and Norway, and the US. */
export const REGION_COUNTRIES = {
  UK_EU:
    'AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IT LT LU LV MT NL NO PL PT RO SE SI SK'.split(
      ' ',
    ),
  US: ['US'],
};

// These include the Canaries, the Azores, Alaska and Hawaii.
const REGION_BOXES = [
  { region: 'UK_EU', west: -32, south: 27, east: 35, north: 72 },
  { region: 'US', west: -180, south: 18, east: -66, north: 72 },
  // Overseas France: the Antilles and Guiana, Mayotte and Réunion, and New Caledonia.
  { region: 'UK_EU', west: -64, south: 2, east: -51, north: 19 },
  { region: 'UK_EU', west: 44, south: -22, east: 56, north: -12 },
  { region: 'UK_EU', west: 163, south: -23, east: 169, north: -19 },
];

export const findRegionAt = ({ lat, lng }) =>
  REGION_BOXES.find(
    ({ west, south, east, north }) => lng >= west && lng <= east && lat >= south && lat <= north,
  )?.region;

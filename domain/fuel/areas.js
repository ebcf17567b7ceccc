/** The EIA's survey areas, by its `duoarea` code. It does not survey Alaska or Hawaii. */
export const US_FUEL_AREAS = [
  { code: 'NUS', name: 'United States', states: '' },
  { code: 'R10', name: 'East Coast', states: '' },
  { code: 'R1X', name: 'New England', states: 'CT MA ME NH RI VT' },
  { code: 'R1Y', name: 'Central Atlantic', states: 'DC DE MD NJ NY PA' },
  { code: 'R1Z', name: 'Lower Atlantic', states: 'FL GA NC SC VA WV' },
  { code: 'R20', name: 'Midwest', states: 'IA IL IN KS KY MI MN MO ND NE OH OK SD TN WI' },
  { code: 'R30', name: 'Gulf Coast', states: 'AL AR LA MS NM TX' },
  { code: 'R40', name: 'Rocky Mountain', states: 'CO ID MT UT WY' },
  { code: 'R50', name: 'West Coast', states: '' },
  { code: 'R5XCA', name: 'West Coast except California', states: 'AZ NV OR WA' },
  { code: 'SCA', name: 'California', states: 'CA' },
];

/** `areaCode` is that of a gazetteer town: a state in the US, and a country elsewhere. */
export function findLocalFuelAverage(averages, { region, areaCode }) {
  const code =
    region === 'US'
      ? US_FUEL_AREAS.find(({ states }) => states.split(' ').includes(areaCode))?.code
      : areaCode;
  return averages.find((average) => average.areaCode === code);
}

export function getPumpCurrency({ region, areaCode }) {
  if (region === 'US') return 'USD';
  return areaCode === 'UK' ? 'GBP' : 'EUR';
}

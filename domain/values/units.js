import Big from 'big.js';

export const DISTANCE_UNIT_LABELS = { mi: 'Miles', km: 'Kilometres' };
export const FUEL_UNIT_LABELS = { l: 'Litres', gal_us: 'US gallons' };
export const CONSUMPTION_UNIT_LABELS = {
  mpg_uk: 'Imperial mpg',
  mpg_us: 'US mpg',
  l_per_100km: 'L/100 km',
  km_per_l: 'km/L',
};

export const DISTANCE_UNITS = Object.keys(DISTANCE_UNIT_LABELS);
export const FUEL_UNITS = Object.keys(FUEL_UNIT_LABELS);
export const CONSUMPTION_UNITS = Object.keys(CONSUMPTION_UNIT_LABELS);

const KILOMETRES_PER_UNIT = { mi: '1.609344', km: '1' };

/** Returns a Big. */
export const convertDistance = (distance, fromUnit, toUnit) =>
  Big(distance).times(KILOMETRES_PER_UNIT[fromUnit]).div(KILOMETRES_PER_UNIT[toUnit]);

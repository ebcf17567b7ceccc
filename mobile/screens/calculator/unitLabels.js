export const PER_DISTANCE_LABELS = { mi: 'mile', km: 'km' };
export const PER_FUEL_LABELS = { l: 'L', gal_us: 'gal' };
export const SHORT_CONSUMPTION_LABELS = {
  mpg_uk: 'mpg',
  mpg_us: 'mpg',
  l_per_100km: 'L/100 km',
  km_per_l: 'km/L',
};

import { object } from 'yup';
import {
  defineBoolean,
  defineChoice,
  defineId,
  defineText,
  defineTimeZone,
} from '../values/fields.js';
import { CURRENCIES } from '../values/money.js';
import { CONSUMPTION_UNITS, DISTANCE_UNITS, FUEL_UNITS } from '../values/units.js';
import { REGIONS } from './regions.js';

export const THEME_LABELS = { system: 'Match phone', light: 'Light', dark: 'Dark' };

const REGION_DEFAULTS = {
  UK_EU: {
    timeZone: 'Europe/London',
    currency: 'GBP',
    distanceUnit: 'mi',
    consumptionUnit: 'mpg_uk',
    fuelUnit: 'l',
  },
  US: {
    timeZone: 'America/Chicago',
    currency: 'USD',
    distanceUnit: 'mi',
    consumptionUnit: 'mpg_us',
    fuelUnit: 'gal_us',
  },
};
const EU_DEFAULTS = { currency: 'EUR', distanceUnit: 'km', consumptionUnit: 'l_per_100km' };
// These zones keep UK time, and their drivers use pounds and miles.
const UK_TIME_ZONE_PATTERN = /^Europe\/(London|Belfast|Guernsey|Isle_of_Man|Jersey)$/;
const REGION_TIME_ZONE_PATTERNS = { UK_EU: /^Europe\//, US: /^(America\/|Pacific\/Honolulu)/ };

/** `phoneTimeZone` becomes the home-base zone when it lies in `region`. */
export function createDefaultSettings(region, phoneTimeZone = '') {
  const settings = { region, theme: 'system', ...REGION_DEFAULTS[region] };
  if (!REGION_TIME_ZONE_PATTERNS[region].test(phoneTimeZone)) return settings;
  if (UK_TIME_ZONE_PATTERN.test(phoneTimeZone)) return settings;
  return { ...settings, ...(region === 'UK_EU' && EU_DEFAULTS), timeZone: phoneTimeZone };
}

export const settingsSchema = object({
  name: defineText('Name'),
  company: defineText('Company'),
  isEmployed: defineBoolean('Employed'),
  region: defineChoice('Region', REGIONS).required(),
  timeZone: defineTimeZone('Home-base time zone').required(),
  currency: defineChoice('Currency', CURRENCIES).required(),
  distanceUnit: defineChoice('Distance unit', DISTANCE_UNITS).required(),
  consumptionUnit: defineChoice('Consumption unit', CONSUMPTION_UNITS).required(),
  fuelUnit: defineChoice('Fuel unit', FUEL_UNITS).required(),
  theme: defineChoice('Theme', Object.keys(THEME_LABELS)).required(),
  currentTruckId: defineId('Current truck'),
  currentTrailerId: defineId('Current trailer'),
});

export const settingsCollection = { name: 'settings', label: 'Settings', schema: settingsSchema };

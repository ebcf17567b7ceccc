import { convertDistance, formatNumber, REGION_TERMS } from '@haulworthy/domain';
import { identity } from 'es-toolkit';

const TEMPERATURE_UNITS = {
  UK_EU: { unit: '°C' },
  US: { unit: '°F', convert: (celsius) => celsius * 1.8 + 32 },
};

function defineMetric(label, { unit, convert = identity, decimalCount = 0 }) {
  return { label, formatValue: (value) => `${formatNumber(convert(value), decimalCount)}${unit}` };
}

/** Returns `{ label, formatValue }` for each measured value, in the driver's units. */
export const getMetrics = (region, odometerUnit) => ({
  rpm: defineMetric('RPM', { unit: '' }),
  coolantC: defineMetric('Coolant', TEMPERATURE_UNITS[region]),
  fuelPct: defineMetric('Fuel', { unit: '%' }),
  defPct: defineMetric(REGION_TERMS[region].exhaustFluid, { unit: '%' }),
  batteryV: defineMetric('Battery', { unit: ' V', decimalCount: 1 }),
  odometerKm: defineMetric('Odometer', {
    unit: ` ${odometerUnit}`,
    convert: (distance) => convertDistance(distance, 'km', odometerUnit),
  }),
});

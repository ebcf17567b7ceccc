import {
  CONSUMPTION_UNIT_LABELS,
  CURRENCIES,
  CURRENCY_SYMBOLS,
  DISTANCE_UNIT_LABELS,
  FUEL_UNIT_LABELS,
  toOptions,
} from '@haulworthy/domain';
import { ChoiceField } from './ChoiceField.js';

const UNIT_FIELD_PROPS = {
  currency: {
    label: 'Currency',
    options: CURRENCIES.map((value) => ({ value, label: `${CURRENCY_SYMBOLS[value]} ${value}` })),
  },
  distanceUnit: { label: 'Distance', options: toOptions(DISTANCE_UNIT_LABELS) },
  consumptionUnit: { label: 'Consumption', options: toOptions(CONSUMPTION_UNIT_LABELS) },
  fuelUnit: { label: 'Fuel', options: toOptions(FUEL_UNIT_LABELS) },
};

/** `name` is currency, distanceUnit, consumptionUnit or fuelUnit. */
export function UnitField({ name, hint }) {
  return <ChoiceField name={name} hint={hint} {...UNIT_FIELD_PROPS[name]} />;
}

import {
  CONSUMPTION_UNIT_LABELS,
  CURRENCIES,
  CURRENCY_SYMBOLS,
  DISTANCE_UNIT_LABELS,
  FUEL_UNIT_LABELS,
  listTimeZoneOptions,
  REGION_LABELS,
  settingsSchema,
  toOptions,
} from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  FormScreen,
  SelectField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

const FIELD_NAMES = [
  'region',
  'timeZone',
  'currency',
  'distanceUnit',
  'consumptionUnit',
  'fuelUnit',
];
const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({
  value,
  label: `${CURRENCY_SYMBOLS[value]} ${value}`,
}));
const formSchema = settingsSchema.pick(FIELD_NAMES);

export function PreferencesScreen() {
  const { settings, updateSettings } = useSettings();
  const form = useSchemaForm(formSchema, pick(settings, FIELD_NAMES));
  const [region, timeZone] = useWatch({ control: form.control, name: ['region', 'timeZone'] });
  return (
    <FormScreen form={form} onSubmit={updateSettings}>
      <Card>
        <ChoiceField name="region" label="Region" options={toOptions(REGION_LABELS)} />
        <SelectField
          name="timeZone"
          label="Home-base time zone"
          hint="Your days and weeks follow this zone, wherever you are."
          options={listTimeZoneOptions(region, timeZone)}
        />
      </Card>
      <Card>
        <ChoiceField name="currency" label="Currency" options={CURRENCY_OPTIONS} />
        <ChoiceField
          name="distanceUnit"
          label="Distance"
          options={toOptions(DISTANCE_UNIT_LABELS)}
        />
        <ChoiceField
          name="consumptionUnit"
          label="Consumption"
          options={toOptions(CONSUMPTION_UNIT_LABELS)}
        />
        <ChoiceField
          name="fuelUnit"
          label="Fuel"
          hint="Past records keep the units they were saved in."
          options={toOptions(FUEL_UNIT_LABELS)}
        />
      </Card>
    </FormScreen>
  );
}

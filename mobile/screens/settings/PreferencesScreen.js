import { listTimeZoneOptions, REGION_LABELS, settingsSchema, toOptions } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  FormScreen,
  SelectField,
  UnitField,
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
        <UnitField name="currency" />
        <UnitField name="distanceUnit" />
        <UnitField name="consumptionUnit" />
        <UnitField name="fuelUnit" hint="Past records keep the units they were saved in." />
      </Card>
    </FormScreen>
  );
}

import { costProfileSchema, CURRENCY_SYMBOLS, DISTANCE_UNIT_LABELS, toOptions } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormScreen, NumberField, useSchemaForm } from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useCostProfile } from '../../hooks/useCostProfile.js';
import { useSettings } from '../../hooks/useSettings.js';
import { CURRENCY_OPTIONS } from './unitLabels.js';

const EMPTY_VALUES = { monthlyFixedCosts: '', monthlyDist: '', maintenancePerDist: '', feePct: '' };

export function CostProfileScreen() {
  const { settings, terms } = useSettings();
  const { costProfile, saveCostProfile } = useCostProfile();
  const form = useSchemaForm(
    costProfileSchema,
    pick({ ...EMPTY_VALUES, ...settings, ...costProfile }, Object.keys(costProfileSchema.fields)),
  );
  const [currency, distanceUnit] = useWatch({ control: form.control, name: ['currency', 'distanceUnit'] });
  const symbol = CURRENCY_SYMBOLS[currency];
  return (
    <FormScreen form={form} onSubmit={saveCostProfile}>
      <Card>
        <NumberField name="monthlyFixedCosts" label="Fixed costs a month" hint="Truck payments, insurance, permits and parking." unit={symbol} />
        <NumberField name="monthlyDist" label="Distance a month" hint="Each load carries its share of the fixed costs." unit={distanceUnit} />
        <NumberField name="maintenancePerDist" label={`Maintenance and ${terms.tyre}s`} unit={`${symbol}/${distanceUnit}`} />
        <NumberField name="feePct" label="Dispatch or factoring" unit="% of the rate" />
      </Card>
      <Card>
        <ChoiceField name="currency" label="Currency" options={CURRENCY_OPTIONS} />
        <ChoiceField name="distanceUnit" label="Distance" options={toOptions(DISTANCE_UNIT_LABELS)} />
      </Card>
    </FormScreen>
  );
}

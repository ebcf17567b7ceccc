import { costProfileSchema, CURRENCY_SYMBOLS } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { FormScreen, NumberField, UnitField, useSchemaForm } from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useCostProfile } from '../../hooks/useCostProfile.js';
import { useSettings } from '../../hooks/useSettings.js';

const EMPTY_VALUES = { monthlyFixedCosts: '', monthlyDist: '', maintenancePerDist: '', feePct: '' };

export function CostProfileScreen() {
  const { settings, terms } = useSettings();
  const { costProfile, saveCostProfile } = useCostProfile();
  const form = useSchemaForm(
    costProfileSchema,
    pick({ ...EMPTY_VALUES, ...settings, ...costProfile }, Object.keys(costProfileSchema.fields)),
  );
  const [currency, distanceUnit] = useWatch({
    control: form.control,
    name: ['currency', 'distanceUnit'],
  });
  const symbol = CURRENCY_SYMBOLS[currency];
  return (
    <FormScreen form={form} onSubmit={saveCostProfile}>
      <Card>
        <NumberField
          name="monthlyFixedCosts"
          label="Fixed costs a month"
          hint="Truck payments, insurance, permits and parking."
          unit={symbol}
        />
        <NumberField
          name="monthlyDist"
          label="Distance a month"
          hint="Each load carries its share of the fixed costs."
          unit={distanceUnit}
        />
        <NumberField
          name="maintenancePerDist"
          label={`Maintenance and ${terms.tyre}s`}
          unit={`${symbol}/${distanceUnit}`}
        />
        <NumberField name="feePct" label="Dispatch or factoring" unit="% of the rate" />
      </Card>
      <Card>
        <UnitField name="currency" />
        <UnitField name="distanceUnit" />
      </Card>
    </FormScreen>
  );
}

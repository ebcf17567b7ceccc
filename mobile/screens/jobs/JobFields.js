import { CURRENCY_SYMBOLS, isTruck, toVehicleOptions } from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import { NumberField, SelectField, TextField, UnitField } from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { PrivateJobField } from '../fleet/PrivateJobField.js';
import { SiteFields } from './SiteFields.js';

/** `isCurrencyFixed` is for a job with a cost sheet, whose amounts are in the job's currency. */
export function JobFields({ isCurrencyFixed }) {
  const isInUs = useSettings().settings.region === 'US';
  const [currency, vehicleId] = useWatch({ name: ['currency', 'vehicleId'] });
  const trucks = useVehicles().allVehicles.filter(
    (vehicle) => vehicle.id === vehicleId || (isTruck(vehicle) && !vehicle.retiredAt),
  );
  return (
    <>
      <Card>
        <SiteFields site="pickup" />
        <SiteFields site="drop" />
        <NumberField
          name="rate"
          label="Rate"
          unit={CURRENCY_SYMBOLS[currency]}
          hint="Leave it empty if you drive for a wage."
        />
        {!isInUs && !isCurrencyFixed && <UnitField name="currency" />}
      </Card>
      <Card title="Optional details">
        <TextField
          name="ref"
          label="Load reference"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField name="brokerName" label="Broker or customer" autoCapitalize="words" />
        {isInUs && (
          <TextField name="brokerMc" label="Broker’s MC number" keyboardType="number-pad" />
        )}
        {trucks.length > 0 && (
          <SelectField name="vehicleId" label="Vehicle" options={toVehicleOptions(trucks)} />
        )}
      </Card>
      <PrivateJobField />
    </>
  );
}

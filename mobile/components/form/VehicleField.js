import { toVehicleOptions } from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import { useVehicles } from '../../hooks/useVehicles.js';
import { SelectField } from './SelectField.js';

/** Holds the optional `vehicleId`, which is empty text for none. Hidden without vehicles. */
export function VehicleField() {
  const vehicleId = useWatch({ name: 'vehicleId' });
  const vehicles = useVehicles().allVehicles.filter(
    ({ id, retiredAt }) => !retiredAt || id === vehicleId,
  );
  if (vehicles.length === 0) return null;
  return (
    <SelectField
      name="vehicleId"
      label="For"
      options={[{ value: '', label: 'Me or my business' }, ...toVehicleOptions(vehicles)]}
    />
  );
}

import { useWatch } from 'react-hook-form';
import { useVehicles } from '../../hooks/useVehicles.js';
import { SelectField } from './SelectField.js';

/** Holds the optional `vehicleId`, which is empty text for none. Hidden without vehicles. */
export function VehicleField() {
  const vehicleId = useWatch({ name: 'vehicleId' });
  const options = useVehicles()
    .allVehicles.filter(({ id, retiredAt }) => !retiredAt || id === vehicleId)
    .map(({ id, reg }) => ({ value: id, label: reg }));
  if (options.length === 0) return null;
  return (
    <SelectField
      name="vehicleId"
      label="For"
      options={[{ value: '', label: 'Me or my business' }, ...options]}
    />
  );
}

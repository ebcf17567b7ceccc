import {
  DEFAULT_ODOMETER_UNITS,
  DISTANCE_UNIT_LABELS,
  formatHeightInput,
  formatOdometer,
  isTruck,
  toOptions,
  VEHICLE_TYPE_LABELS,
  vehicleSchema,
} from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  FormScreen,
  NumberField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useLatestOdometer } from '../../hooks/useInspections.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { HeightField, RegistrationField } from './vehicleFields.js';

const formSchema = vehicleSchema.shape({
  heightM: vehicleSchema.fields.heightM.required('Enter the height.'),
  // A trailer has no odometer field, so text typed before Trailer was chosen is dropped.
  odometer: vehicleSchema.fields.odometer.when('type', {
    is: 'trailer',
    then: (schema) => schema.transform(() => null),
  }),
});

/** Edits the vehicle of the route param `vehicleId`, or adds one. */
export function VehicleFormScreen({ route }) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  const { findVehicle, saveVehicle, currentTruck, currentTrailer } = useVehicles();
  const vehicle = findVehicle(route.params?.vehicleId);
  const lastReading = useLatestOdometer(vehicle);
  const needsTrailer = currentTruck?.type === 'tractor' && !currentTrailer;
  const form = useSchemaForm(formSchema, {
    type: vehicle?.type ?? (needsTrailer ? 'trailer' : 'tractor'),
    reg: vehicle?.reg ?? '',
    heightM: vehicle?.heightM ? formatHeightInput(vehicle.heightM) : '',
    odometer: '',
    odometerUnit: vehicle?.odometerUnit ?? DEFAULT_ODOMETER_UNITS[settings.region],
    vin: vehicle?.vin ?? '',
  });
  const type = useWatch({ control: form.control, name: 'type' });
  // Drafts and settings refer to a vehicle as a truck or as a trailer, so an edit keeps it one.
  const typeOptions = toOptions(VEHICLE_TYPE_LABELS[settings.region]).filter(
    ({ value }) => !vehicle || isTruck({ type: value }) === isTruck(vehicle),
  );

  function submitVehicle({ odometer, ...fields }) {
    const reading = odometer === null ? {} : { odometer, odometerAt: clock.getNow() };
    const makesCurrent = !vehicle && !(isTruck(fields) ? currentTruck : currentTrailer);
    return saveVehicle({ ...vehicle, ...fields, ...reading }, { makesCurrent });
  }

  return (
    <FormScreen form={form} onSubmit={submitVehicle}>
      <Card>
        {typeOptions.length > 1 && <ChoiceField name="type" label="Type" options={typeOptions} />}
        <RegistrationField type={type} />
        <HeightField />
        <TextField
          name="vin"
          label="VIN (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      {isTruck({ type }) && (
        <Card>
          <NumberField
            name="odometer"
            label="Odometer now (optional)"
            hint={lastReading && `Last reading: ${formatOdometer(lastReading)}`}
          />
          <ChoiceField
            name="odometerUnit"
            label="The odometer shows"
            options={toOptions(DISTANCE_UNIT_LABELS)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

import {
  DEFAULT_ODOMETER_UNITS,
  DISTANCE_UNIT_LABELS,
  formatVehicleHeight,
  isTruck,
  normalizeRegistration,
  toOptions,
  VEHICLE_TYPE_LABELS,
  vehicleSchema,
} from '@haulworthy/domain';
import { compact } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormScreen, useSchemaForm } from '../../components/form/index.js';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Card, Chips } from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { OutstandingDefects } from '../inspections/OutstandingDefects.js';
import { HeightField, RegistrationField } from './vehicleFields.js';

const MAX_SUGGESTION_COUNT = 6;

const formSchema = vehicleSchema.pick(['type', 'reg', 'heightM', 'odometerUnit']);

function VehicleSuggestions({ type, reg, onSelect }) {
  const { vehicles, currentVehicles } = useVehicles();
  const options = vehicles
    .filter((vehicle) => vehicle.type === type && !currentVehicles.includes(vehicle))
    .filter((vehicle) => normalizeRegistration(vehicle.reg).includes(normalizeRegistration(reg)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((vehicle) => ({ value: vehicle.reg, label: vehicle.reg }));
  if (options.length === 0) return null;
  return <Chips label="Used before" options={options} value={reg} onChange={onSelect} />;
}

export function SwapVehicleScreen({ navigation }) {
  const confirm = useConfirm();
  const { settings, terms } = useSettings();
  const { currentTruck, currentTrailer, findByRegistration, swapVehicle } = useVehicles();
  const { defects } = useDefects();
  const form = useSchemaForm(formSchema, {
    type: currentTruck?.type === 'tractor' ? 'trailer' : (currentTruck?.type ?? 'tractor'),
    reg: '',
    heightM: '',
    odometerUnit: currentTruck?.odometerUnit ?? DEFAULT_ODOMETER_UNITS[settings.region],
  });
  const [type, reg] = useWatch({ control: form.control, name: ['type', 'reg'] });
  const knownVehicle = findByRegistration(reg);

  async function offerInspection(vehicle) {
    const { vehicles, ...texts } = isTruck(vehicle)
      ? {
          vehicles: compact([vehicle, currentTrailer]),
          message: 'Check it before you drive it.',
          confirmLabel: `Start ${terms.inspection}`,
        }
      : {
          vehicles: [vehicle],
          message: 'Check it before you pull it. This covers the trailer only.',
          confirmLabel: 'Check trailer',
        };
    if (await confirm({ title: `Swapped to ${vehicle.reg}`, cancelLabel: 'Later', ...texts })) {
      navigation.replace('NewInspection', { vehicleIds: vehicles.map(({ id }) => id) });
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormScreen form={form} submitLabel="Swap" onSubmit={swapVehicle} onDone={offerInspection}>
      <Card>
        <ChoiceField
          name="type"
          label="Swap to"
          options={toOptions(VEHICLE_TYPE_LABELS[settings.region])}
        />
        <RegistrationField type={type} />
        <VehicleSuggestions
          type={type}
          reg={reg}
          onSelect={(value) => form.setValue('reg', value, { shouldValidate: true })}
        />
        <HeightField
          hint={
            knownVehicle?.heightM &&
            `Leave empty to keep ${formatVehicleHeight(knownVehicle.heightM, settings.region)}.`
          }
        />
        {isTruck({ type }) && !knownVehicle && (
          <ChoiceField
            name="odometerUnit"
            label="The odometer shows"
            options={toOptions(DISTANCE_UNIT_LABELS)}
          />
        )}
      </Card>
      <OutstandingDefects
        defects={defects.filter(({ vehicleId }) => vehicleId === knownVehicle?.id)}
      />
    </FormScreen>
  );
}

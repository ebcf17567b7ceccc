import {
  changeDraftVehicles,
  formatCount,
  formatRegistrations,
  INSPECTION_KIND_LABELS,
  isTruck,
  toOptions,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { compact, partition, union } from 'es-toolkit';
import { useState } from 'react';
import { SelectBox } from '../../../components/form/index.js';
import { useConfirm } from '../../../components/modal/ConfirmProvider.js';
import { Button, Card, Chips, ListRow } from '../../../components/ui/index.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { useVehicles } from '../../../hooks/useVehicles.js';
import { formatTravellingHeight, getVehicleIcon } from '../../vehicles/describeVehicle.js';

const NO_VEHICLE = 'none';

const listVehicleOptions = (vehicles) => [
  ...vehicles.map(({ id, reg }) => ({ value: id, label: reg })),
  { value: NO_VEHICLE, label: 'None' },
];

function VehiclePickers({ selectedVehicles, onChange }) {
  const navigation = useNavigation();
  const { vehicles, findVehicle } = useVehicles();
  const [trucks, trailers] = partition(union(vehicles, selectedVehicles), isTruck);
  const [[truck], [trailer]] = partition(selectedVehicles, isTruck);
  return (
    <>
      <SelectBox
        label="Truck"
        options={listVehicleOptions(trucks)}
        value={truck?.id ?? NO_VEHICLE}
        onChange={(id) => onChange(compact([findVehicle(id), trailer]))}
      />
      <SelectBox
        label="Trailer"
        options={listVehicleOptions(trailers)}
        value={trailer?.id ?? NO_VEHICLE}
        onChange={(id) => onChange(compact([truck, findVehicle(id)]))}
      />
      <Button
        label="Add vehicle"
        icon="add"
        variant="text"
        onPress={() => navigation.navigate('VehicleForm')}
      />
    </>
  );
}

/** Shows and changes what the draft covers: its `vehicles` and its kind. */
export function DraftVehicles({ draft, vehicles, onEdit }) {
  const confirm = useConfirm();
  const { region } = useSettings().settings;
  const [isPicking, setIsPicking] = useState(vehicles.length === 0);

  async function changeVehicles(nextVehicles) {
    const getNextDraft = (stored) => changeDraftVehicles(stored, vehicles, nextVehicles);
    const clearedCount = draft.items.length - getNextDraft(draft).items.length;
    const isConfirmed =
      clearedCount === 0 ||
      (await confirm({
        title: 'Change vehicle?',
        message: `This clears ${formatCount(clearedCount, 'answer')}, with any notes and photos.`,
        confirmLabel: 'Change vehicle',
        isDestructive: true,
      }));
    // The dropdown shows the picked option even when `value` is unchanged, so a refusal closes it.
    if (isConfirmed) await onEdit(getNextDraft);
    else setIsPicking(false);
  }

  return (
    <Card>
      {isPicking || vehicles.length === 0 ? (
        <VehiclePickers selectedVehicles={vehicles} onChange={changeVehicles} />
      ) : (
        <ListRow
          icon={getVehicleIcon(vehicles[0])}
          title={formatRegistrations(vehicles)}
          subtitle={formatTravellingHeight(vehicles, region)}
          trailing={<Button label="Change" variant="text" onPress={() => setIsPicking(true)} />}
        />
      )}
      <Chips
        label="Kind of check"
        options={toOptions(INSPECTION_KIND_LABELS)}
        value={draft.kind}
        onChange={(kind) => onEdit(() => ({ kind }))}
      />
    </Card>
  );
}

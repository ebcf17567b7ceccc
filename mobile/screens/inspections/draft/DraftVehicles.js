import {
  changeDraftVehicles,
  dropsSemiTrailer,
  formatCount,
  formatRegistrations,
  INSPECTION_KIND_LABELS,
  isTruck,
  toOptions,
  toVehicleOptions,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { compact, partition, union } from 'es-toolkit';
import { useState } from 'react';
import { SelectBox } from '../../../components/form/index.js';
import { Banner, Button, Card, Chips, ListRow } from '../../../components/ui/index.js';
import { showToast } from '../../../hooks/toast.js';
import { useAction } from '../../../hooks/useAction.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { useVehicles } from '../../../hooks/useVehicles.js';
import { formatTravellingHeight, getVehicleIcon } from '../../vehicles/describeVehicle.js';

const NO_VEHICLE = 'none';

const listVehicleOptions = (vehicles) => [
  ...toVehicleOptions(vehicles),
  { value: NO_VEHICLE, label: 'None' },
];

function VehiclePickers({ selectedVehicles, onChange }) {
  const navigation = useNavigation();
  const { vehicles, findVehicle } = useVehicles();
  const [trucks, trailers] = partition(union(vehicles, selectedVehicles), isTruck);
  const [[truck], [trailer]] = partition(selectedVehicles, isTruck);

  function selectTruck(id) {
    const nextTruck = findVehicle(id);
    onChange(dropsSemiTrailer(truck, nextTruck) ? [nextTruck] : compact([nextTruck, trailer]));
  }

  return (
    <>
      <SelectBox
        label="Truck"
        options={listVehicleOptions(trucks)}
        value={truck?.id ?? NO_VEHICLE}
        onChange={selectTruck}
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

// This is not a dialog, because iOS cannot present one while the dropdown's own is closing.
function ChangeConfirmation({ clearedCount, onConfirm, onCancel }) {
  return (
    <>
      <Banner
        tone="warning"
        message={`This clears ${formatCount(clearedCount, 'answer')}, with any notes and photos.`}
      />
      <Button label="Change vehicle" variant="danger" onPress={onConfirm} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </>
  );
}

function VehicleEditor({ draft, vehicles, onEdit }) {
  const { makeCurrent } = useVehicles();
  const [pendingVehicles, setPendingVehicles] = useState();

  const countClearedItems = (nextVehicles) =>
    draft.items.length - changeDraftVehicles(draft, vehicles, nextVehicles).items.length;

  const { run: applyChange } = useAction(async (nextVehicles) => {
    await onEdit((stored) => changeDraftVehicles(stored, vehicles, nextVehicles));
    setPendingVehicles(undefined);
    // A pre-trip is for the vehicle that the driver is about to drive.
    const pickedVehicle = nextVehicles.find(({ id }) => !draft.vehicleIds.includes(id));
    if (draft.kind !== 'pre' || !pickedVehicle) return;
    await makeCurrent(pickedVehicle);
    showToast(`Swapped to ${pickedVehicle.reg}`);
  });

  const requestChange = (nextVehicles) =>
    countClearedItems(nextVehicles) > 0
      ? setPendingVehicles(nextVehicles)
      : applyChange(nextVehicles);

  if (!pendingVehicles)
    return <VehiclePickers selectedVehicles={vehicles} onChange={requestChange} />;
  return (
    <ChangeConfirmation
      clearedCount={countClearedItems(pendingVehicles)}
      onConfirm={() => applyChange(pendingVehicles)}
      onCancel={() => setPendingVehicles(undefined)}
    />
  );
}

/** Shows and changes what the draft covers: its `vehicles` and its kind. */
export function DraftVehicles({ draft, vehicles, onEdit }) {
  const { region } = useSettings().settings;
  const [isEditing, setIsEditing] = useState(vehicles.length === 0);
  return (
    <Card>
      {isEditing || vehicles.length === 0 ? (
        <VehicleEditor draft={draft} vehicles={vehicles} onEdit={onEdit} />
      ) : (
        <ListRow
          icon={getVehicleIcon(vehicles[0])}
          title={formatRegistrations(vehicles)}
          subtitle={formatTravellingHeight(vehicles, region)}
          trailing={<Button label="Change" variant="text" onPress={() => setIsEditing(true)} />}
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

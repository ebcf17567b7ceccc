import { Dialog } from '../../components/modal/Dialog.js';
import { AppText, Button } from '../../components/ui/index.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { getVehicleIcon } from './describeVehicle.js';

export function HandBackDialog({ onClose }) {
  const { currentVehicles, handBack } = useVehicles();

  async function handBackAndClose(vehicle) {
    await handBack(vehicle);
    onClose();
  }

  return (
    <Dialog title="Hand back a vehicle" onClose={onClose}>
      <AppText>It leaves your Home screen. Any defects stay open until they are repaired.</AppText>
      {currentVehicles.map((vehicle) => (
        <Button
          key={vehicle.id}
          label={`Hand back ${vehicle.reg}`}
          icon={getVehicleIcon(vehicle)}
          variant="secondary"
          onPress={() => handBackAndClose(vehicle)}
        />
      ))}
    </Dialog>
  );
}

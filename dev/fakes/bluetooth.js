import { asyncNoop } from 'es-toolkit';
import { createFakeDongle } from './dongle/index.js';
import { createTruck, createVan } from './dongle/vehicles.js';

/** Set `status` to any result of the real adapter's `getStatus`, and change `dongles` at will. */
export function createFakeBluetooth() {
  const dongles = {
    truck: createFakeDongle({ id: 'truck', name: 'Demo truck OBD', vehicle: createTruck() }),
    van: createFakeDongle({ id: 'van', name: 'Demo van OBD', vehicle: createVan() }),
    clone: createFakeDongle({
      id: 'clone',
      name: 'Demo OBD without J1939',
      vehicle: createTruck(),
      hasJ1939: false,
    }),
  };
  // A dongle takes one connection, and does not advertise during it.
  const listAvailableDongles = () =>
    Object.values(dongles).filter(
      (dongle) => bluetooth.status === 'ready' && dongle.isInRange && !dongle.isConnected,
    );

  const bluetooth = {
    status: 'ready',
    dongles,
    hasNativeModule: () => bluetooth.status !== 'needs_development_build',
    requestPermission: asyncNoop,
    getStatus: async () => bluetooth.status,

    startScan({ onDevice }) {
      const timer = setTimeout(() => {
        for (const { id, name } of listAvailableDongles()) onDevice({ id, name });
      });
      return () => clearTimeout(timer);
    },

    async connect(deviceId, listeners) {
      const dongle = listAvailableDongles().find(({ id }) => id === deviceId);
      return dongle ? { connection: dongle.connect(listeners) } : { error: 'not_found' };
    },
  };
  return bluetooth;
}

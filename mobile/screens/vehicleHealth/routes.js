import { PairDongleScreen } from './PairDongleScreen.js';
import { SnapshotHistoryScreen } from './SnapshotHistoryScreen.js';
import { SnapshotScreen } from './SnapshotScreen.js';
import { VehicleHealthScreen } from './VehicleHealthScreen.js';

export const vehicleHealthRoutes = [
  { name: 'VehicleHealth', component: VehicleHealthScreen, title: 'Vehicle Health' },
  { name: 'PairDongle', component: PairDongleScreen, title: 'Pair a dongle', tier: 'pro' },
  { name: 'SnapshotHistory', component: SnapshotHistoryScreen, title: 'Health history' },
  { name: 'Snapshot', component: SnapshotScreen, title: 'Snapshot' },
];

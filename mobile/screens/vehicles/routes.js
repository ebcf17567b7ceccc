import { SwapVehicleScreen } from './SwapVehicleScreen.js';
import { VehicleFormScreen } from './VehicleFormScreen.js';
import { VehicleScreen } from './VehicleScreen.js';
import { VehiclesScreen } from './VehiclesScreen.js';

export const vehicleRoutes = [
  { name: 'Vehicles', component: VehiclesScreen, title: 'Vehicles' },
  { name: 'Vehicle', component: VehicleScreen, title: 'Vehicle' },
  { name: 'VehicleForm', component: VehicleFormScreen, title: 'Vehicle details' },
  { name: 'SwapVehicle', component: SwapVehicleScreen, title: 'Swap vehicle' },
];

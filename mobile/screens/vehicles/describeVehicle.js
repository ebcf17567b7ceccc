import {
  formatVehicleHeight,
  getTravellingHeight,
  isTruck,
  VEHICLE_TYPE_LABELS,
} from '@haulworthy/domain';

export const getVehicleIcon = (vehicle) => (isTruck(vehicle) ? 'truck' : 'trailer');

export function formatTravellingHeight(vehicles, region) {
  const heightM = getTravellingHeight(vehicles);
  return heightM ? formatVehicleHeight(heightM, region) : 'Height not set';
}

export const formatTypeAndHeight = (vehicle, region) =>
  `${VEHICLE_TYPE_LABELS[region][vehicle.type]} · ${formatTravellingHeight([vehicle], region)}`;

import { formatPosition, UserError } from '@haulworthy/domain';
import { useAdapters } from '../context/adapters.js';
import { useSharing } from './useSharing.js';
import { useVehicles } from './useVehicles.js';

function describeLocation(position, town) {
  if (position) {
    const mapUrl = `https://www.openstreetmap.org/?mlat=${position.lat.toFixed(5)}&mlon=${position.lng.toFixed(5)}`;
    return `My position: ${formatPosition(position)}\n${mapUrl}`;
  }
  if (town) return `I am near ${town.name}, ${town.areaName}. My phone has no exact position.`;
  throw new UserError('Turn on location, or choose a town, to share where you are.');
}

/** Returns a function that shares the phone's position now, or `town` when it has none. */
export function usePositionSharing(town) {
  const { location } = useAdapters();
  const { shareText } = useSharing();
  const { currentTruck } = useVehicles();
  return async function sharePosition() {
    const { position } = await location.getPosition();
    const lines = [describeLocation(position, town), currentTruck && `Truck: ${currentTruck.reg}`];
    await shareText(lines.filter(Boolean).join('\n'));
  };
}

import { formatDistanceAndDirection } from '@haulworthy/domain';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useNearestTown } from './useNearestTown.js';

const IN_TOWN_KM = 8;

function formatLocation(town, position) {
  const name = `${town.name}, ${town.areaCode}`;
  return town.distanceKm <= IN_TOWN_KM
    ? name
    : `${formatDistanceAndDirection(town, position, 'mi')} of ${name}`;
}

export function useDutyLocations() {
  const { location } = useAdapters();
  const { records } = useDatabase();
  const findNearestTown = useNearestTown();

  /** Stores the town in which `entry` has just begun, if the phone knows it without asking. */
  async function locateEntry({ id, start }) {
    const { position } = await location.getPosition({ asksPermission: false });
    const town = position && (await findNearestTown(position));
    if (!town) return;
    await records.save('dutyLocations', {
      entryId: id,
      at: start,
      location: formatLocation(town, position),
    });
  }

  return { locateEntry };
}

import { formatPlaceText } from '@haulworthy/domain';
import { usePlaceFile } from '../../hooks/usePlaceFile.js';
import { AppText } from '../ui/index.js';

const MAX_TOWN_DISTANCE_KM = 15;

function NearestTown({ position }) {
  const town = usePlaceFile().data?.findNearestTown(position);
  if (!town || town.distanceKm > MAX_TOWN_DISTANCE_KM) return null;
  return (
    <AppText variant="caption" color="muted">
      Close to {town.name}
    </AppText>
  );
}

/** The address of `place`, or else its nearest town. */
export function PlaceAddress({ place }) {
  if (!place.address) return <NearestTown position={place} />;
  return (
    <AppText variant="caption" color="muted">
      {formatPlaceText(place.address)}
    </AppText>
  );
}

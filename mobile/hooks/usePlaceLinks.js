import { toDialString } from '@haulworthy/domain';
import { Platform } from 'react-native';
import { useLinks } from './useLinks.js';

function getDirectionsUrl({ lat, lng }) {
  const coordinates = `${lat.toFixed(5)},${lng.toFixed(5)}`;
  // On Android, geo: offers every installed map app, truck navigation included.
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`
    : `geo:${coordinates}?q=${coordinates}`;
}

export function usePlaceLinks() {
  const { openUrl } = useLinks();
  return {
    callNumber: (phoneText) => openUrl(`tel:${toDialString(phoneText)}`),
    openDirections: (position) => openUrl(getDirectionsUrl(position)),
  };
}

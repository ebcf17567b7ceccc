import { formatDateTime } from './time.js';

const hasPosition = ({ lat, lng }) => Number.isFinite(lat) && Number.isFinite(lng);

export const formatPosition = (record) =>
  hasPosition(record)
    ? `${record.lat.toFixed(5)}, ${record.lng.toFixed(5)}`
    : 'Location unavailable';

/** A photo from the library was taken at an unknown time and position, and its stamp says so. */
export function formatPhotoStamp(photo, settings) {
  const time = formatDateTime(photo.at, settings);
  if (photo.source === 'library') return `Added from library ${time}`;
  return hasPosition(photo) ? `${time} · ${formatPosition(photo)}` : time;
}

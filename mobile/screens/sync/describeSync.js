import { formatCount } from '@haulworthy/domain';

/** Returns the `label`, `message`, `icon` and `tone` for a result of `useSync`. */
export function describeSync({
  pendingEntries,
  rejectedEntries,
  unreadableValueCount,
  hasUnpulledRecords,
  downloadCount,
  isNoSignal,
  errorMessage,
}) {
  const isDownloading = hasUnpulledRecords || downloadCount > 0;
  if (rejectedEntries.length > 0 || unreadableValueCount > 0) {
    return {
      label: 'Check sync',
      message: 'Something below needs your attention.',
      icon: 'alert-circle',
      tone: 'danger',
    };
  }
  if (isNoSignal) {
    return {
      label: 'No signal',
      message: isDownloading
        ? 'Some records or vault files are not on this phone yet. They arrive when the signal is back.'
        : 'Everything is saved on this phone, and syncs by itself when the signal is back.',
      icon: 'cloud-offline-outline',
      tone: 'warning',
    };
  }
  if (errorMessage)
    return { label: 'Sync failed', message: errorMessage, icon: 'warning', tone: 'warning' };
  if (isDownloading) {
    const subject = hasUnpulledRecords ? 'your records' : formatCount(downloadCount, 'vault file');
    return {
      label: 'Downloading',
      message: `Bringing ${subject} to this phone. Keep the app open where there is signal.`,
      icon: 'cloud-download-outline',
      tone: 'primary',
    };
  }
  if (pendingEntries.length > 0) {
    return {
      label: 'Syncing',
      message: `Sending ${formatCount(pendingEntries.length, 'record')}.`,
      icon: 'cloud-upload-outline',
      tone: 'primary',
    };
  }
  return {
    label: 'Up to date',
    message: 'All your records are backed up.',
    icon: 'cloud-done-outline',
    tone: 'success',
  };
}

import { useAdapters } from '../context/adapters.js';
import { showToast } from './toast.js';

export function useLinks() {
  const { links } = useAdapters();
  const reportFailure = () => showToast('No app on this phone can open that.', 'danger');
  return {
    openUrl: (url) => links.openUrl(url).catch(reportFailure),
    openSettings: () => links.openSettings().catch(reportFailure),
  };
}

import { formatInspectionName, formatRegistrations, toPlainDate } from '@haulworthy/domain';
import { listInspectionImageIds, renderInspectionDocument } from '../templates/inspection.js';
import { useSettings } from './useSettings.js';
import { useSharing } from './useSharing.js';

/** `defects` is the result of `listReportDefects`. `getApiPath(fileId)` locates another user's files. */
export function useInspectionSharing() {
  const { settings } = useSettings();
  const { readImages, sharePdf } = useSharing();

  async function shareInspection({ inspection, defects, getApiPath }) {
    const images = await readImages(listInspectionImageIds(inspection, defects), getApiPath);
    const name = [
      formatInspectionName(inspection),
      formatRegistrations(inspection.vehicles),
      toPlainDate(inspection.at, settings.timeZone),
    ].join(' ');
    await sharePdf(name, renderInspectionDocument({ inspection, defects, images, settings }));
  }

  return { shareInspection };
}

import { toDateTime } from '@haulworthy/domain';
import JSZip from 'jszip';
import { useAdapters } from '../context/adapters.js';
import { useAuth } from '../context/auth.js';
import { useDatabase } from '../context/database.js';
import { renderDetentionClaim } from '../templates/detentionClaim.js';
import { useSettings } from './useSettings.js';
import { toFileName, useSharing } from './useSharing.js';
import { useVehicles } from './useVehicles.js';

export function useClaimSharing(session, job) {
  const { sharing } = useAdapters();
  const { email } = useAuth().user;
  const { files } = useDatabase();
  const { settings } = useSettings();
  const { readImages, sharePdf } = useSharing();
  const vehicle = useVehicles().findVehicle(job?.vehicleId);
  const subject = job?.ref ?? session.facility;

  async function shareClaim() {
    const images = await readImages(session.photos.map((photo) => photo.fileId));
    const document = renderDetentionClaim({ session, job, vehicle, settings, email, images });
    await sharePdf(`Detention claim ${subject}`, document);
  }

  async function sharePhotos() {
    const zip = new JSZip();
    for (const [index, { at, fileId }] of session.photos.entries()) {
      const time = toDateTime(at, session.timeZone).toFormat('yyyy-LL-dd-HHmm');
      zip.file(`${time}-${index + 1}.jpg`, await files.readBytes(fileId));
    }
    await sharing.shareFile({
      fileName: toFileName(`Detention photos ${subject}`, 'zip'),
      mimeType: 'application/zip',
      content: await zip.generateAsync({ type: 'uint8array' }),
    });
  }

  return { shareClaim, sharePhotos };
}

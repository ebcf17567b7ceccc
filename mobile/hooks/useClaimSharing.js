import { listPhotoFileIds, toDateTime } from '@haulworthy/domain';
import { useAuth } from '../context/auth.js';
import { useDatabase } from '../context/database.js';
import { renderDetentionClaim } from '../templates/detentionClaim.js';
import { useSettings } from './useSettings.js';
import { useSharing } from './useSharing.js';
import { useVehicles } from './useVehicles.js';

export function useClaimSharing(session, job) {
  const { email } = useAuth().user;
  const { files } = useDatabase();
  const { settings } = useSettings();
  const { readImages, sharePdf, shareZip } = useSharing();
  const vehicle = useVehicles().findVehicle(job?.vehicleId);
  const subject = job?.ref ?? session.facility;

  async function shareClaim() {
    const images = await readImages(listPhotoFileIds(session.photos));
    const document = renderDetentionClaim({ session, job, vehicle, settings, email, images });
    await sharePdf(`Detention claim ${subject}`, document);
  }

  async function* generatePhotoEntries() {
    for (const [index, { at, fileId }] of session.photos.entries()) {
      const time = toDateTime(at, session.timeZone).toFormat('yyyy-LL-dd-HHmm');
      yield { path: `${time}-${index + 1}.jpg`, bytes: await files.readBytes(fileId) };
    }
  }

  const sharePhotos = () => shareZip(`Detention photos ${subject}`, generatePhotoEntries());

  return { shareClaim, sharePhotos };
}

import { addDraftPhoto } from '@haulworthy/domain';
import { useEffect, useEffectEvent } from 'react';
import { useDatabase } from '../context/database.js';
import { showToast } from './toast.js';
import { useLocalValue } from './useLocalValue.js';
import { usePhotos } from './usePhotos.js';

/** Returns `[target, setTarget]`: the `{ draftId, code }` that the camera was last opened for. */
export const usePhotoRecoveryTarget = () => useLocalValue('photoRecoveryTarget');

/** At start, adds to its defect the photo that was being taken when Android killed the app. */
export function usePhotoRecovery() {
  const { records } = useDatabase();
  const { recoverPhoto } = usePhotos();
  const [target] = usePhotoRecoveryTarget();

  const recoverDraftPhoto = useEffectEvent(async () => {
    if (!records.list('inspectionDrafts').some(({ id }) => id === target?.draftId)) return;
    const { photo } = await recoverPhoto();
    if (!photo) return;
    await records.update('inspectionDrafts', target.draftId, (draft) =>
      addDraftPhoto(draft, target.code, photo),
    );
    showToast('Your photo is in your unfinished inspection.');
  });

  useEffect(() => {
    recoverDraftPhoto().catch(() =>
      showToast('Your last photo was not saved. Take it again.', 'danger'),
    );
  }, []);
}

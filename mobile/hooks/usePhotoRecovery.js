import { addDraftPhoto } from '@haulworthy/domain';
import { useEffect, useEffectEvent } from 'react';
import { useDatabase } from '../context/database.js';
import { showToast } from './toast.js';
import { useLocalValue } from './useLocalValue.js';
import { usePhotos } from './usePhotos.js';

/** Returns `[request, setRequest]`: `{ target, stampsPosition }` while a picker is open. */
export const usePhotoRequest = () => useLocalValue('photoRequest');

const getPhotoFields = (record, { field, itemCode }, photo) =>
  itemCode
    ? addDraftPhoto(record, itemCode, photo)
    : { [field]: [...(record[field] ?? []), photo] };

const reportLostPhoto = () => showToast('Your last photo was not saved. Take it again.', 'danger');

/**
 * At start, adds to its record the photo that was being taken when Android killed the app. A target
 * is `{ collectionName, id, label }` with `field`, an array of photos, or a draft's `itemCode`.
 */
export function usePhotoRecovery() {
  const { records } = useDatabase();
  const { recoverPhoto } = usePhotos();
  const [request, setRequest] = usePhotoRequest();

  async function addPhoto(target, photo) {
    const { collectionName, id, label } = target;
    const isLoaded = records.list(collectionName).some((record) => record.id === id);
    if (!isLoaded) await records.loadRange(collectionName, {});
    await records.update(collectionName, id, (record) => getPhotoFields(record, target, photo));
    showToast(`Your photo is in ${label}.`);
  }

  const finishRequest = useEffectEvent(async () => {
    if (!request) return;
    await setRequest(undefined);
    const { photo } = await recoverPhoto(request);
    if (!photo) return;
    if (request.target) await addPhoto(request.target, photo);
    else reportLostPhoto();
  });

  useEffect(() => {
    finishRequest().catch(reportLostPhoto);
  }, []);
}

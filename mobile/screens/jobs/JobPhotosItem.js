import { formatCount } from '@haulworthy/domain';
import { useState } from 'react';
import { AddPhotoButtons } from '../../components/media/AddPhotoButtons.js';
import { PhotoGrid } from '../../components/media/PhotoGrid.js';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Dialog } from '../../components/modal/Dialog.js';
import { TimelineItem } from '../../components/TimelineItem.js';
import { useJobs } from '../../hooks/useJobs.js';

/** The timeline step for the photos in `job[field]`. */
export function JobPhotosItem({ job, field, title }) {
  const confirm = useConfirm();
  const { updateJob } = useJobs();
  const [isAdding, setIsAdding] = useState(false);
  const photos = job[field] ?? [];
  const updatePhotos = (getPhotos) =>
    updateJob(job, (storedJob) => ({ [field]: getPhotos(storedJob[field] ?? []) }));

  async function addPhoto(photo) {
    await updatePhotos((storedPhotos) => [...storedPhotos, photo]);
    setIsAdding(false);
  }

  async function removePhoto({ fileId }) {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: 'This cannot be undone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      await updatePhotos((storedPhotos) => storedPhotos.filter((photo) => photo.fileId !== fileId));
  }

  return (
    <TimelineItem
      icon="document-text-outline"
      tone={photos.length > 0 ? 'primary' : 'muted'}
      title={title}
      subtitle={
        photos.length > 0 ? `${formatCount(photos.length, 'photo')} · Add another` : 'Add a photo'
      }
      onPress={() => setIsAdding(true)}
    >
      <PhotoGrid photos={photos} onRemove={removePhoto} />
      {isAdding && (
        <Dialog title={title} onClose={() => setIsAdding(false)}>
          <AddPhotoButtons onAdd={addPhoto} />
        </Dialog>
      )}
    </TimelineItem>
  );
}

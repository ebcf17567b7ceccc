import { AddPhotoButtons } from '../../components/media/AddPhotoButtons.js';
import { PhotoGrid } from '../../components/media/PhotoGrid.js';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Card, EmptyState, MissingRecordScreen, Screen } from '../../components/ui/index.js';
import { useJob, useJobs } from '../../hooks/useJobs.js';

const PHOTO_FIELDS_BY_ROUTE = {
  RateConfirmation: 'rateConfirmationPhotos',
  DeliveryNote: 'deliveryNotePhotos',
};

export function JobPhotosScreen({ route }) {
  const field = PHOTO_FIELDS_BY_ROUTE[route.name];
  const confirm = useConfirm();
  const { updateJob } = useJobs();
  const { job, query } = useJob(route.params.jobId);
  if (!job) return <MissingRecordScreen subject="job" query={query} />;

  const updatePhotos = (getPhotos) =>
    updateJob(job, (storedJob) => ({ [field]: getPhotos(storedJob[field] ?? []) }));

  async function removePhoto({ fileId }) {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: 'This cannot be undone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      await updatePhotos((photos) => photos.filter((photo) => photo.fileId !== fileId));
  }

  return (
    <Screen
      footer={
        <AddPhotoButtons
          recoveryTarget={{ collectionName: 'jobs', id: job.id, field, label: 'your job' }}
          onAdd={(photo) => updatePhotos((photos) => [...photos, photo])}
        />
      }
    >
      {job[field]?.length > 0 ? (
        <Card>
          <PhotoGrid photos={job[field]} onRemove={removePhoto} />
        </Card>
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="No photos yet"
          message="Photograph each page, so that you have it if the broker asks."
        />
      )}
    </Screen>
  );
}

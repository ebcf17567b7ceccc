import { isDetentionOpen } from './detention.js';
import { isJobUnpaid } from './jobProfit.js';
import { costProfileSchema, detentionSessionSchema, jobSchema } from './schemas.js';

const listPhotoIds = (photos = []) => photos.map((photo) => photo.fileId);

export const jobCollections = [
  {
    name: 'jobs',
    label: 'Jobs',
    schema: jobSchema,
    partitionField: 'createdAt',
    isOpen: (job) => job.state !== 'closed' || isJobUnpaid(job),
    getFileIds: (job) => [
      ...listPhotoIds(job.rateConfirmationPhotos),
      ...listPhotoIds(job.deliveryNotePhotos),
    ],
  },
  {
    name: 'detentionSessions',
    label: 'Detention',
    schema: detentionSessionSchema,
    partitionField: 'arriveAt',
    isOpen: isDetentionOpen,
    getFileIds: (session) => listPhotoIds(session.photos),
  },
  { name: 'costProfiles', label: 'Running costs', schema: costProfileSchema },
];

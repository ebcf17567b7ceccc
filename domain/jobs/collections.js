import { listPhotoFileIds } from '../values/photos.js';
import { costProfileSchema, detentionSessionSchema, jobSchema } from './schemas.js';

export const jobCollections = [
  {
    name: 'jobs',
    label: 'Jobs',
    schema: jobSchema,
    partitionField: 'createdAt',
    // An unpaid job is not open: a driver who never marks jobs paid would load all of them.
    isOpen: (job) => job.state !== 'closed',
    getFileIds: (job) => [
      ...listPhotoFileIds(job.rateConfirmationPhotos),
      ...listPhotoFileIds(job.deliveryNotePhotos),
    ],
  },
  {
    name: 'detentionSessions',
    label: 'Detention',
    schema: detentionSessionSchema,
    partitionField: 'arriveAt',
    isOpen: (session) => !session.departAt,
    getFileIds: (session) => listPhotoFileIds(session.photos),
  },
  { name: 'costProfiles', label: 'Running costs', schema: costProfileSchema },
];

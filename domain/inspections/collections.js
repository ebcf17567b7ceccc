import { listPhotoFileIds } from '../values/photos.js';
import {
  defectSchema,
  draftSchema,
  inspectionSchema,
  repairReviewSchema,
  repairSchema,
} from './schemas.js';

const listItemFileIds = ({ items }) => items.flatMap(({ photos }) => listPhotoFileIds(photos));
const listSignatureFileIds = ({ signatureFileId }) => [signatureFileId];

export const inspectionCollections = [
  {
    // Drafts are a separate collection, so that deleting one can never delete a signed report.
    name: 'inspectionDrafts',
    label: 'Unfinished inspections',
    schema: draftSchema,
    // Each signed report leaves a tombstone here, so the collection grows daily.
    partitionField: 'createdAt',
    startupMonthCount: 1,
    isOpen: () => true,
    getFileIds: listItemFileIds,
  },
  {
    name: 'inspections',
    label: 'Inspection reports',
    schema: inspectionSchema,
    partitionField: 'at',
    getFileIds: (inspection) => [inspection.signatureFileId, ...listItemFileIds(inspection)],
    findEditError: () => 'A signed report cannot be changed.',
  },
  {
    name: 'defects',
    label: 'Defects',
    schema: defectSchema,
    isPermanent: true,
    getFileIds: ({ photos }) => listPhotoFileIds(photos),
    findEditError: () => 'A reported defect cannot be changed.',
  },
  {
    name: 'repairs',
    label: 'Repairs',
    schema: repairSchema,
    isPermanent: true,
    getFileIds: listSignatureFileIds,
    findEditError: () => 'A signed repair cannot be changed.',
  },
  {
    name: 'repairReviews',
    label: 'Repair reviews',
    schema: repairReviewSchema,
    isPermanent: true,
    getFileIds: listSignatureFileIds,
    findEditError: () => 'A signed review cannot be changed.',
  },
];

import { number, object } from 'yup';
import { MAX_FILE_BYTES } from '../sync/limits.js';
import { defineChoice, defineDate, defineId, definePhotos, defineText } from '../values/fields.js';
import { TYPES_BY_CODE } from './types.js';

const MAX_PAGE_COUNT = 20;

const fileSchema = object({
  fileId: defineId('File').required(),
  name: defineText('File name', 255).required(),
  mimeType: defineText('File type', 255).required(),
  byteCount: number().label('File size').integer().min(1).max(MAX_FILE_BYTES).required(),
});

export const documentSchema = object({
  type: defineChoice('Type', [...TYPES_BY_CODE.keys()]).required('Choose a type.'),
  title: defineText('Name', 80),
  expiry: defineDate('Expiry date'),
  vehicleId: defineId('Vehicle'),
  pages: definePhotos('Pages', MAX_PAGE_COUNT)
    .required()
    .test('hasCopy', 'Add a photo or a file.', (pages, { parent }) =>
      Boolean(parent.file || pages?.length),
    ),
  file: fileSchema
    .noUnknown()
    .nullable()
    .default(undefined)
    .test(
      'isOnlyCopy',
      'Keep the photos or the file, not both.',
      (file, { parent }) => !(file && parent.pages?.length),
    ),
});

/** True for photographed pages and for an image file. */
export const hasDocumentImages = ({ file }) => !file || file.mimeType.startsWith('image/');

export const listDocumentFileIds = ({ pages, file }) =>
  [...pages, file].filter(Boolean).map(({ fileId }) => fileId);

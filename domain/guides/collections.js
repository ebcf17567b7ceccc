import { guideProgressSchema } from './progress.js';

export const guideCollections = [
  { name: 'guideProgress', label: 'Guide progress', schema: guideProgressSchema },
];

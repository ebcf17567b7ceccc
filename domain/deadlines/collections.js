import { deadlineSchema } from './schema.js';

export const deadlineCollections = [
  { name: 'deadlines', label: 'Deadlines', schema: deadlineSchema },
];

import { removeUnreferencedFiles, removeUserFiles } from '../services/files.js';
import { sendResetCode } from '../services/passwordReset.js';

export const accountTasks = [
  { name: 'sendResetCode', run: sendResetCode },
  { name: 'removeUserFiles', run: removeUserFiles },
  { name: 'removeUnreferencedFiles', run: removeUnreferencedFiles, schedule: '30 3 * * *' },
];

import { readPushReceipts, sendPush } from '../services/push.js';

export const pushTasks = [
  { name: 'sendPush', run: sendPush },
  { name: 'readPushReceipts', run: readPushReceipts, schedule: '*/15 * * * *' },
];

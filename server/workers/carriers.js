import { checkWatchedCarriers } from '../services/carrierSnapshots.js';

export const carrierTasks = [
  { name: 'checkWatchedCarriers', run: checkWatchedCarriers, schedule: '7,37 * * * *' },
];

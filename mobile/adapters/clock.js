import { DateTime } from 'luxon';

export const clock = {
  getNow: () => new Date().toISOString(),
  getTimeZone: () => DateTime.local().zoneName,
};

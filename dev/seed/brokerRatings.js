import { buildJob } from './jobRecords.js';

/**
 * Stores a closed job and its rating for each of `ratings`, and returns the jobs. A rating is
 * `{ mc, daysToPay }`, where null days mean "not paid". `user` is a result of `createUser`.
 */
export async function rateBrokers(user, ratings, closedAt = new Date().toISOString()) {
  const jobs = await user.pushRecords(
    'jobs',
    ratings.map(({ mc }) => buildJob({ brokerMc: mc, closedAt })),
  );
  await user.pushRecords(
    'brokerRatings',
    ratings.map(({ mc, daysToPay }, index) => ({
      id: jobs[index].id,
      mc,
      jobCreatedAt: closedAt,
      paid: daysToPay !== null,
      daysToPay,
      at: closedAt,
    })),
  );
  return jobs;
}

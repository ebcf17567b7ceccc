/**
 * Stores a closed job and its rating for each of `ratings`, and returns the jobs. A rating is
 * `{ mc, daysToPay }`, where null days mean "not paid". `user` is a result of `createUser`.
 */
export async function rateBrokers(user, ratings, closedAt = new Date().toISOString()) {
  const job = { pickup: 'Dallas, TX', drop: 'Tulsa, OK', currency: 'USD', state: 'closed' };
  const jobs = await user.pushRecords(
    'jobs',
    ratings.map(({ mc }) => ({ ...job, brokerMc: mc, createdAt: closedAt, closedAt })),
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

import {
  DAY_MS,
  DEFAULT_REMIND_DAYS,
  OPERATOR_LICENCE_SOURCE_KEY,
  SINGLETON_ID,
  toInstant,
  toOperatorLicenceDeadline,
} from '@haulworthy/domain';
import { createUser, readBody } from '../../backend/apiUser.js';
import { getDateInDays, SAMPLE_CARRIER_DOT_NUMBER } from '../../backend/fmcsa/firms.js';
import { rateBrokers } from '../brokerRatings.js';

// The days that each broker took to pay each rater; null is a job that it never paid.
const DAYS_TO_PAY_BY_RATER = [
  { 900101: 19, 900102: 41, 900103: 28, 900104: 68, 900105: 12 },
  { 900101: 24, 900102: 52, 900103: 33, 900104: null },
  { 900101: 27, 900102: 45, 900103: 30, 900104: 57 },
  { 900101: 36, 900102: 38, 900104: 49 },
];

/** Leaves two alerts in the history: a cancellation notice, and its withdrawal. */
async function seedCarrierWatch(backend, driver) {
  const dotNumber = SAMPLE_CARRIER_DOT_NUMBER;
  readBody(await driver.http.put('/carrier-watch', { number: dotNumber, alertsOn: true }));
  for (const cancellationDate of [getDateInDays(22), null]) {
    backend.fmcsaServer.putFirm({ dotNumber, cancellationDate });
    await backend.runTask('checkWatchedCarriers');
    await backend.query("update carrier_alerts set created_at = created_at - interval '91 hours'");
  }
}

async function seedRater(backend, daysToPayByMc, now) {
  const ratings = Object.entries(daysToPayByMc).map(([mc, daysToPay]) => ({ mc, daysToPay }));
  const closedAt = toInstant(Date.parse(now) - 80 * DAY_MS);
  await rateBrokers(await createUser(backend, { region: 'US' }), ratings, closedAt);
}

async function seedOperatorLicence(driver) {
  const licence = { id: SINGLETON_ID, number: 'OD9900417', continuationDate: getDateInDays(410) };
  await driver.pushRecords('operatorLicences', [licence]);
  await driver.pushRecords('deadlines', [
    {
      ...toOperatorLicenceDeadline(licence),
      sourceKey: OPERATOR_LICENCE_SOURCE_KEY,
      remindDays: DEFAULT_REMIND_DAYS,
    },
  ]);
}

export async function seedFeature({ backend, now, ukDriver, usDriver }) {
  await Promise.all([
    seedCarrierWatch(backend, usDriver),
    ...DAYS_TO_PAY_BY_RATER.map((daysToPayByMc) => seedRater(backend, daysToPayByMc, now)),
    seedOperatorLicence(ukDriver),
  ]);
}

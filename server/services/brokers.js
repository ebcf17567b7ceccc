import { calculatePayScore } from '@haulworthy/domain';
import { groupBy } from 'es-toolkit';
import { HttpError } from '../httpError.js';
import { findBroker, listCountedRatings, upsertBroker } from '../repositories/brokers.js';
import { lookUpSnapshot } from './carrierSnapshots.js';
import { createOutageError, isFresh, runLookup } from './fmcsaLookups.js';

/** Returns the pay score of each of `mcNumbers`, in the same order. */
export async function listPayScores(database, mcNumbers) {
  const ratingsByMc = groupBy(await listCountedRatings(database, mcNumbers), ({ mc }) => mc);
  return mcNumbers.map((mc) => calculatePayScore(ratingsByMc[mc] ?? []));
}

/** Returns the MC number of the firm's broker authority, or else its first MC number. */
function findMcNumber({ authorities, dockets }) {
  const brokerDockets = authorities
    .filter(({ type }) => type === 'broker')
    .map(({ docket }) => docket);
  return [...brokerDockets, ...dockets].find((docket) => docket.startsWith('MC'))?.slice(2);
}

/** Stores FMCSA's record of `number`, and returns the firm's MC number, or undefined if unknown. */
async function refreshBroker(dependencies, number) {
  const snapshot = await lookUpSnapshot(dependencies, number);
  if (!snapshot) return undefined;
  const mc = number.kind === 'mc' ? number.digits : findMcNumber(snapshot);
  if (!mc) return undefined;
  const { dotNumber } = snapshot;
  const sharedContacts = await dependencies.fmcsaClient.listSharedContacts(dotNumber);
  await upsertBroker(dependencies.pool, { mc, dotNumber, sharedContacts });
  return mc;
}

const runBrokerLookup = (dependencies, userId, number) =>
  runLookup(dependencies, userId, (lookupDependencies) =>
    refreshBroker(lookupDependencies, number),
  );

/** An MC number that FMCSA does not list has no snapshot, but can have a pay score. */
async function getStoredBroker(database, mc) {
  const [broker, [payScore]] = await Promise.all([
    findBroker(database, mc),
    listPayScores(database, [mc]),
  ]);
  return { mc, ...broker, isStale: Boolean(broker) && !isFresh(broker), payScore };
}

async function lookUpByMcNumber(dependencies, userId, number) {
  const broker = await findBroker(dependencies.pool, number.digits);
  if (!isFresh(broker)) {
    const { isOutage } = await runBrokerLookup(dependencies, userId, number);
    if (isOutage && !broker) throw createOutageError();
  }
  return getStoredBroker(dependencies.pool, number.digits);
}

async function lookUpByDotNumber(dependencies, userId, number) {
  const { result: mc, isOutage } = await runBrokerLookup(dependencies, userId, number);
  if (isOutage) throw createOutageError();
  if (!mc) throw new HttpError(404, `FMCSA lists no MC number for USDOT ${number.digits}.`);
  return getStoredBroker(dependencies.pool, mc);
}

/** Returns the `broker` object of the HTTP API. `number` is a result of `parseFmcsaNumber`. */
export const lookUpBroker = (dependencies, userId, number) =>
  number.kind === 'mc'
    ? lookUpByMcNumber(dependencies, userId, number)
    : lookUpByDotNumber(dependencies, userId, number);

import { selectCurrentAuthorities } from '@haulworthy/domain';
import { orderBy, partition, pick, union, unionBy } from 'es-toolkit';
import { CENSUS_DOCKET_COLUMNS } from './datasets.js';
import { parseDate, parseDocket } from './formats.js';
import { addLegacyHistory, readLegacyAuthorities } from './legacy.js';
import { readMotusAuthorities } from './motus.js';
import { readAuthorityRegistration, readCensusRegistration } from './registration.js';

// The census's own status of a docket stays "A" after a revocation, so it is not read.
const listCensusDockets = (row) =>
  CENSUS_DOCKET_COLUMNS.filter((column) => row[column] && row[`${column}prefix`]).map((column) =>
    parseDocket(row[`${column}prefix`] + row[column]),
  );

/** Returns the dockets that the census lists in one firm's `rows`. */
export const listDockets = (rows) => rows.census.flatMap(listCensusDockets);

const isInForce = (row) => row.status?.toUpperCase() === 'ACTIVE' && !row.rescind_date;

function readOrders({ rows, qcMobileFirm, today }) {
  const [activeRows, liftedRows] = partition(rows.outOfServiceOrders, isInForce);
  const liftedOrderDates = liftedRows.map((row) => parseDate(row.oos_date));
  const orders = unionBy(
    activeRows.map((row) => ({ date: parseDate(row.oos_date), reason: row.oos_reason })),
    qcMobileFirm?.outOfServiceOrders.filter(({ date }) => !liftedOrderDates.includes(date)) ?? [],
    ({ date }) => date,
  ).map((order) => ({ ...order, asOf: today }));
  return { outOfServiceOrders: orderBy(orders, ['date'], ['desc']), liftedOrderDates };
}

function readRegistration({ rows, qcMobileFirm, today }) {
  const [censusRow] = rows.census;
  if (!censusRow) return qcMobileFirm?.registration ?? readAuthorityRegistration(rows, today);
  const registration = readCensusRegistration(censusRow, today);
  if (registration.safetyRating || !qcMobileFirm) return registration;
  return {
    ...registration,
    ...pick(qcMobileFirm.registration, ['safetyRating', 'safetyRatingDate']),
  };
}

/**
 * Combines one firm's dataset `rows` with its optional `qcMobileFirm`. Returns undefined when no
 * source knows the firm.
 */
export function buildSnapshot({ dotNumber, rows, qcMobileFirm, today }) {
  const registration = readRegistration({ rows, qcMobileFirm, today });
  if (!registration) return undefined;

  const authorities = selectCurrentAuthorities([
    ...readMotusAuthorities(rows, today),
    ...(qcMobileFirm?.authorities ?? []),
    ...readLegacyAuthorities(rows),
  ]).map((authority) => addLegacyHistory(authority, rows));
  return {
    dotNumber,
    asOf: today,
    registration,
    dockets: union(
      authorities.map(({ docket }) => docket),
      listDockets(rows),
    ),
    authorities,
    ...readOrders({ rows, qcMobileFirm, today }),
    contactChanges: [],
  };
}

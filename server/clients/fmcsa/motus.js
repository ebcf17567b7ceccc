// Motus is FMCSA's registration system. Its datasets update daily, but lack many firms.
import { countDaysBetween } from '@haulworthy/domain';
import { groupBy, mapValues, sortBy } from 'es-toolkit';
import { buildCoverages } from './coverages.js';
import {
  findLatestDate,
  parseAuthorityType,
  parseDate,
  parseDocket,
  parseFlag,
} from './formats.js';
import { addFilings, hasFilingSince } from './motusFilings.js';

// For this long after a suspension takes effect, the carrier dataset may still say "Active".
const STATUS_DELAY_DAYS = 3;

const getDocket = (row) => parseDocket(row.docket_number);
const getType = (row) => parseAuthorityType(getDocket(row), row.op_auth_type);
const getStatus = (row) => row.op_auth_status?.toLowerCase();

function readHistory(historyRows, status) {
  const findDate = (predicate) =>
    findLatestDate(historyRows.filter(predicate), 'status_change_date');
  return {
    grantDate: findDate((row) => /^granted\b/i.test(row.reason)),
    reinstatementDate: findDate((row) => /^reinstated\b/i.test(row.reason)),
    endDate: status === 'inactive' ? findDate((row) => getStatus(row) === status) : undefined,
  };
}

/** A notice stays in the dataset after the firm has answered it with a new filing. */
function findSuspensionDate({ type, coverages, reinstatementDate }, docketRows, today) {
  const isAnswered = (notice) =>
    reinstatementDate >= notice.date ||
    (coverages.every(({ isOnFile, cancellationDate }) => isOnFile && !cancellationDate) &&
      coverages.some(({ kind }) => hasFilingSince(docketRows, kind, notice)));
  const notices = docketRows.motusSuspensions
    .filter((row) => getType(row) === type)
    .map((row) => ({
      sinceDate: parseDate(row.order1_serve_date),
      date: parseDate(row.order1_effective_date),
    }))
    .filter(
      (notice) => countDaysBetween(notice.date, today) <= STATUS_DELAY_DAYS && !isAnswered(notice),
    );
  return sortBy(notices, ['date'])[0]?.date;
}

/** `carrierRows` share a docket and a type. They can be duplicates, or differ in the cargo covered. */
function readAuthority(carrierRows, rows, today) {
  const [row] = sortBy(carrierRows, [
    (candidate) => getStatus(candidate) !== 'active',
    (candidate) => getStatus(candidate) !== 'pending',
    getStatus,
    'op_auth_type',
  ]);
  const [docket, type, status] = [getDocket(row), getType(row), getStatus(row)];
  const docketRows = mapValues(rows, (list) => list.filter((item) => getDocket(item) === docket));
  const historyRows = docketRows.motusHistory.filter((item) => getType(item) === type);
  const coverages = buildCoverages(type, {
    liabilityDollars: row.bipd_file,
    requiredDollars: row.min_cov_amount,
    isCargoRequired: parseFlag(row.cargo_req),
    hasCargo: parseFlag(row.cargo_file),
    hasBond: parseFlag(row.bond_file),
  }).map((coverage) => addFilings(coverage, docketRows, today));
  const authority = {
    docket,
    type,
    status,
    source: 'motus',
    asOf: today,
    coverages,
    ...readHistory(historyRows, status),
  };
  if (status !== 'active') return authority;
  return { ...authority, suspensionDate: findSuspensionDate(authority, docketRows, today) };
}

/** `rows` are one firm's rows, by dataset name. */
export function readMotusAuthorities(rows, today) {
  const completeRows = rows.motusCarriers.filter((row) => getDocket(row) && getStatus(row));
  const groups = groupBy(completeRows, (row) => `${getDocket(row)}/${getType(row)}`);
  return Object.values(groups).map((carrierRows) => readAuthority(carrierRows, rows, today));
}

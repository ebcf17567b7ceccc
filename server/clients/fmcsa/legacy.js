// The datasets of the Licensing & Insurance system, which froze when Motus replaced it.
import { buildCoverages, COVERAGE_KINDS } from './coverages.js';
import {
  convertThousands,
  findLatestDate,
  parseAuthorityType,
  parseDocket,
  parseFlag,
  parseStatusCodes,
} from './formats.js';

export const LEGACY_FREEZE_DATE = '2026-05-14';
// The prefixes of the columns that describe each authority of a row.
const COLUMN_PREFIXES = { carrier: ['common', 'contract'], broker: ['broker'] };

function readCoverages(row, type, insuranceRows) {
  const findInsurer = (kind) =>
    insuranceRows.find(
      (policy) =>
        policy.prefix_docket_number === row.docket_number &&
        COVERAGE_KINDS[policy.ins_type_code] === kind,
    )?.name_company;
  return buildCoverages(type, {
    liabilityDollars: convertThousands(row.bipd_file),
    requiredDollars: convertThousands(row.min_cov_amount),
    isCargoRequired: parseFlag(row.cargo_req),
    hasCargo: parseFlag(row.cargo_file),
    hasBond: parseFlag(row.bond_file),
  }).map((coverage) => ({ ...coverage, insurer: findInsurer(coverage.kind) }));
}

function readAuthorities(row, insuranceRows) {
  const docket = parseDocket(row.docket_number);
  return Object.entries(COLUMN_PREFIXES).flatMap(([description, prefixes]) => {
    const readColumns = (suffix) => prefixes.map((prefix) => row[`${prefix}_${suffix}`]);
    const grantedStatus = parseStatusCodes(readColumns('stat'));
    const isPending = grantedStatus !== 'active' && readColumns('app_pend').includes('Y');
    const status = isPending ? 'pending' : grantedStatus;
    if (!status) return [];
    const type = parseAuthorityType(docket, description);
    return {
      docket,
      type,
      status,
      source: 'legacy',
      asOf: LEGACY_FREEZE_DATE,
      isRevocationPending: readColumns('rev_pend').includes('Y'),
      coverages: readCoverages(row, type, insuranceRows),
    };
  });
}

/** `rows` are one firm's rows, by dataset name. */
export const readLegacyAuthorities = (rows) =>
  rows.legacyCarriers.flatMap((row) => readAuthorities(row, rows.legacyInsurance));

/** Fills in the dates of `authority`, of any source, that only the legacy history has. */
export function addLegacyHistory(authority, { legacyHistory }) {
  const { docket, type } = authority;
  const findDate = (action) =>
    findLatestDate(
      legacyHistory.filter(
        (row) =>
          parseDocket(row.docket_number) === docket &&
          parseAuthorityType(docket, row.mod_col_1) === type &&
          row.original_action_desc === action,
      ),
      'orig_served_date',
    );
  return {
    ...authority,
    grantDate: authority.grantDate ?? findDate('GRANTED'),
    reinstatementDate: authority.reinstatementDate ?? findDate('REINSTATED'),
  };
}

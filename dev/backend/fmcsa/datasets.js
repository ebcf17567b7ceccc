// Socrata's side of the stand-in: a firm's rows, each in its dataset's own spelling.
import { compact, pickBy } from 'es-toolkit';

const CONDITION_PATTERN = /(\w+) in \(((?:'(?:[^']|'')*'|[\d,])+)\)/g;
const LITERAL_PATTERN = /'((?:[^']|'')*)'|\d+/g;
const DEFAULT_LIMIT = 1000;
const CENSUS_ID = 'az4n-8mr2';

const isBroker = (firm) => firm.type === 'broker';
const toFlag = (value) => (value ? 'Y' : 'N');
const toCompactDate = (date) => date?.replaceAll('-', '');
const toLegacyDate = (date) => date.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1');
const toThousands = (dollars) => String(dollars / 1000).padStart(5, '0');
const toLegacyDocket = (firm) => `MC${firm.mc.padStart(6, '0')}`;
const getLiabilityDollars = (firm) => (isBroker(firm) ? 0 : firm.coverageDollars);
const getRequiredDollars = (firm) => (isBroker(firm) ? 0 : 750_000);

/** Returns A, I or N for the firm's authority of `type`. */
export function getAuthorityCode(firm, type) {
  if (firm.type !== type) return 'N';
  return firm.isAuthorized ? 'A' : 'I';
}

const createMotusRow = (firm, columns) =>
  firm.system === 'motus' && {
    docket_number: `MC-${firm.mc}`,
    usdot_number: firm.dotNumber,
    ...columns,
  };

const createAuthorityRow = (firm, columns) =>
  createMotusRow(firm, {
    op_auth_type: `${isBroker(firm) ? 'Broker' : 'Motor Carrier'} of Property (Except Household Goods)`,
    ...columns,
  });

const createPolicyRow = (firm, columns) =>
  firm.coverageDollars > 0 &&
  createMotusRow(firm, {
    ins_form_code: isBroker(firm) ? 'BMC-84' : 'BMC-91X',
    ins_type_code: isBroker(firm) ? '3' : '1',
    max_cov_amount: firm.coverageDollars.toFixed(2),
    policy_no: `P-${firm.dotNumber}`,
    effective_date: toCompactDate(firm.grantDate),
    insurance_company_name: firm.insurer,
    ...columns,
  });

const createLegacyRow = (firm, columns) =>
  firm.system === 'legacy' && {
    docket_number: toLegacyDocket(firm),
    dot_number: firm.dotNumber.padStart(8, '0'),
    ...columns,
  };

const ROW_FACTORIES = {
  [CENSUS_ID]: (firm) => [
    {
      dot_number: firm.dotNumber,
      legal_name: firm.name,
      status_code: firm.isRegistered ? 'A' : 'I',
      add_date: toCompactDate(firm.grantDate),
      phone: firm.phone,
      email_address: firm.email.toUpperCase(),
      phy_street: firm.street,
      phy_city: firm.city,
      phy_state: firm.state,
      phy_zip: firm.zip,
      docket1prefix: 'MC',
      docket1: firm.mc,
      docket1_status_code: 'A',
      safety_rating: firm.safetyRating,
      safety_rating_date: firm.safetyRating && '20230814',
      prior_revoke_dot_number: firm.priorRevokedDotNumber,
    },
  ],
  'p2mt-9ige': ({ dotNumber, outOfServiceDate, rescindDate }) => [
    outOfServiceDate && {
      dot_number: dotNumber,
      oos_date: outOfServiceDate,
      oos_reason: 'Unpaid fine',
      status: rescindDate ? 'INACTIVE' : 'ACTIVE',
      rescind_date: rescindDate,
    },
  ],
  'inys-ebih': (firm) => [
    createAuthorityRow(firm, {
      legal_name: firm.name,
      op_auth_status: firm.isAuthorized ? 'Active' : 'Inactive',
      min_cov_amount: getRequiredDollars(firm).toFixed(18),
      bipd_file: getLiabilityDollars(firm).toFixed(18),
      bond_file: toFlag(isBroker(firm) && firm.coverageDollars),
    }),
  ],
  'c5y8-a4uz': (firm) => [
    createPolicyRow(firm),
    firm.cancellationDate &&
      !isBroker(firm) &&
      createPolicyRow(firm, {
        ins_form_code: 'BMC-35',
        effective_date: toCompactDate(firm.cancellationDate),
      }),
  ],
  '3uet-3z4i': (firm) => [
    firm.cancellationDate &&
      isBroker(firm) &&
      createPolicyRow(firm, {
        filing_status_reason: 'CANCEL',
        cancl_effective_date: toCompactDate(firm.cancellationDate),
      }),
  ],
  'yu5v-wbh6': (firm) =>
    Object.entries({ GRANTED: firm.grantDate, REINSTATED: firm.reinstatementDate }).map(
      ([reason, date]) =>
        date &&
        createAuthorityRow(firm, {
          op_auth_status: 'Active',
          reason,
          status_change_date: toCompactDate(date),
        }),
    ),
  'wb4f-neki': (firm) => [
    firm.suspensionDate &&
      createAuthorityRow(firm, { order1_effective_date: toCompactDate(firm.suspensionDate) }),
  ],
  '6eyk-hxee': (firm) => [
    createLegacyRow(firm, {
      legal_name: firm.name,
      common_stat: getAuthorityCode(firm, 'carrier'),
      contract_stat: 'N',
      broker_stat: getAuthorityCode(firm, 'broker'),
      min_cov_amount: toThousands(getRequiredDollars(firm)),
      bipd_file: toThousands(getLiabilityDollars(firm)),
      bond_file: toFlag(isBroker(firm) && firm.coverageDollars),
    }),
  ],
  '9mw4-x3tu': (firm) => [
    createLegacyRow(firm, {
      mod_col_1: isBroker(firm) ? 'PROPERTY BROKER' : 'MOTOR PROPERTY COMMON CARRIER',
      original_action_desc: 'GRANTED',
      orig_served_date: toLegacyDate(firm.grantDate),
    }),
  ],
  'ypjt-5ydn': (firm) => [
    firm.system === 'legacy' && {
      prefix_docket_number: toLegacyDocket(firm),
      ins_type_code: isBroker(firm) ? '3' : '1',
      name_company: firm.insurer.toUpperCase(),
    },
  ],
};

export const isDataset = (datasetId) => Object.hasOwn(ROW_FACTORIES, datasetId);

export const listFirmRows = (datasetId, firm) =>
  compact(ROW_FACTORIES[datasetId](firm)).map((row) => pickBy(row, Boolean));

/** Answers a query of `column in (...)` conditions. Returns undefined for one that Socrata refuses. */
export function runQuery(datasetId, rows, { $where = '', $limit = DEFAULT_LIMIT, $offset = 0 }) {
  let matches = rows;
  for (const [, column, list] of $where.matchAll(CONDITION_PATTERN)) {
    const isNumeric = datasetId === CENSUS_ID && column === 'dot_number';
    if (!isNumeric && !list.startsWith("'")) return undefined;
    const values = new Set(
      [...list.matchAll(LITERAL_PATTERN)].map(
        ([number, text]) => text?.replaceAll("''", "'") ?? number,
      ),
    );
    matches = matches.filter((row) => values.has(row[column]));
  }
  const isWellFormed = /^( AND )*$/.test($where.replace(CONDITION_PATTERN, ''));
  return isWellFormed ? matches.slice(Number($offset)).slice(0, Number($limit)) : undefined;
}

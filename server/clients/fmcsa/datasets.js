// FMCSA's open datasets, served by Socrata. Every value is a string, and empty columns are absent.
import { mapValues, uniq, zipObject } from 'es-toolkit';
import { stripZeros } from './formats.js';
import { createJsonClient, FmcsaError } from './http.js';
import { parsePhone } from './registration.js';

export const DATASET_IDS = {
  census: 'az4n-8mr2',
  outOfServiceOrders: 'p2mt-9ige',
  motusCarriers: 'inys-ebih',
  motusInsurance: 'c5y8-a4uz',
  motusInsuranceHistory: '3uet-3z4i',
  motusHistory: 'yu5v-wbh6',
  motusSuspensions: 'wb4f-neki',
  legacyCarriers: '6eyk-hxee',
  legacyHistory: '9mw4-x3tu',
  legacyInsurance: 'ypjt-5ydn',
};
export const CENSUS_DOCKET_COLUMNS = ['docket1', 'docket2', 'docket3'];

const PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 50;
// Thousands of firms can share the address of one filing agent.
const SHARED_CONTACT_LIMIT = 4;

const getDotNumber = (row) => stripZeros(row.usdot_number ?? row.dot_number ?? '');

const formatLiteral = (value) =>
  typeof value === 'number' ? value : `'${value.replaceAll("'", "''")}'`;

/** `filter` maps each column to its accepted values: numbers for a numeric column, else strings. */
const formatWhere = (filter) =>
  Object.entries(filter)
    .map(([column, values]) => `${column} in (${uniq(values).map(formatLiteral).join(',')})`)
    .join(' AND ');

export function createDatasetsClient({ datasetsUrl, appToken, timeoutMs, retryDelayMs }, signal) {
  const getJson = createJsonClient({
    serviceName: "FMCSA's dataset service",
    baseUrl: datasetsUrl,
    headers: appToken && { 'X-App-Token': appToken },
    timeoutMs,
    retryDelayMs,
    signal,
  });

  async function fetchPage(name, filter, { limit = PAGE_SIZE, offset = 0 }) {
    const params = { $where: formatWhere(filter), $order: ':id', $limit: limit, $offset: offset };
    const rows = await getJson(`/resource/${DATASET_IDS[name]}.json`, params);
    if (!Array.isArray(rows)) throw new FmcsaError(`The dataset ${name} did not return an array.`);
    return rows;
  }

  async function fetchRows(name, filter) {
    const rows = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
      const page = await fetchPage(name, filter, { offset: rows.length });
      rows.push(...page);
      if (page.length < PAGE_SIZE) return rows;
    }
    throw new FmcsaError(`The dataset ${name} returned more than ${MAX_PAGE_COUNT} pages.`);
  }

  /** Returns `{ dotNumber, rows }` for each of `dotNumbers`, with its rows by dataset name. */
  async function fetchFirms(dotNumbers) {
    const motusFilter = { usdot_number: dotNumbers };
    const legacyFilter = { dot_number: dotNumbers.map((dotNumber) => dotNumber.padStart(8, '0')) };
    const filters = {
      census: { dot_number: dotNumbers.map(Number) },
      outOfServiceOrders: { dot_number: dotNumbers },
      motusCarriers: motusFilter,
      motusInsurance: motusFilter,
      motusInsuranceHistory: motusFilter,
      motusHistory: motusFilter,
      motusSuspensions: motusFilter,
      legacyCarriers: legacyFilter,
      legacyHistory: legacyFilter,
    };
    const names = Object.keys(filters);
    const rows = zipObject(
      names,
      await Promise.all(names.map((name) => fetchRows(name, filters[name]))),
    );
    // The legacy insurance dataset has no USDOT number, so its readers match rows by docket.
    const legacyDockets = rows.legacyCarriers.map((row) => row.docket_number).filter(Boolean);
    const legacyInsurance =
      legacyDockets.length > 0
        ? await fetchRows('legacyInsurance', { prefix_docket_number: legacyDockets })
        : [];
    return dotNumbers.map((dotNumber) => ({
      dotNumber,
      rows: {
        ...mapValues(rows, (list) => list.filter((row) => getDotNumber(row) === dotNumber)),
        legacyInsurance,
      },
    }));
  }

  /** Returns the USDOT number of the firm that holds `mc`, from the most current dataset with it. */
  async function findDotNumber(mc) {
    const paddedMc = mc.padStart(6, '0');
    const spellings = [mc, paddedMc].flatMap((digits) => [`MC${digits}`, `MC-${digits}`]);
    const queries = [
      ['motusCarriers', { docket_number: spellings }],
      ['legacyCarriers', { docket_number: [`MC${paddedMc}`] }],
      ...CENSUS_DOCKET_COLUMNS.map((column) => [
        'census',
        { [`${column}prefix`]: ['MC'], [column]: [mc] },
      ]),
    ];
    for (const [name, filter] of queries) {
      const rows = (await fetchRows(name, filter)).filter(getDotNumber);
      // A docket that was transferred also has rows of its former holder.
      const row = rows.find((candidate) => candidate.op_auth_status === 'Active') ?? rows[0];
      if (row) return getDotNumber(row);
    }
    return undefined;
  }

  /** Returns `{ field, firms }` for the phone and the address, if other firms registered them too. */
  async function listSharedContacts(dotNumber) {
    const [row = {}] = await fetchRows('census', { dot_number: [Number(dotNumber)] });
    const { phy_street: street, phy_city: city, phy_state: state } = row;
    const phone = parsePhone(row.phone);
    const filters = {
      phone: phone && { phone: [row.phone, phone, `1${phone}`] },
      address: street &&
        city &&
        state && { phy_street: [street], phy_city: [city], phy_state: [state] },
    };

    async function findOtherFirms([field, filter]) {
      const rows = filter ? await fetchPage('census', filter, { limit: SHARED_CONTACT_LIMIT }) : [];
      const firms = rows
        .map((match) => ({ dotNumber: getDotNumber(match), name: match.legal_name }))
        .filter((firm) => firm.dotNumber !== dotNumber);
      return { field, firms };
    }

    const contacts = await Promise.all(Object.entries(filters).map(findOtherFirms));
    return contacts.filter(({ firms }) => firms.length > 0);
  }

  return { fetchFirms, findDotNumber, listSharedContacts };
}

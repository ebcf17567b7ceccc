// A snapshot is what FMCSA holds on one USDOT number. docs/api/carriers.md lists its fields.
import { groupBy, pick, sortBy, union, unionBy, uniqBy } from 'es-toolkit';
import { countDaysBetween } from '../values/time.js';
import { formatUsPhone } from './values.js';

// A source of a higher rank is more current. The census holds registrations, but no authorities.
const SOURCE_RANKS = { legacy: 0, qcMobile: 1, motus: 2, census: 3 };

const MISSING_ORDER_RETENTION_DAYS = 3;
const CONTACT_FIELDS = ['name', 'phone', 'email', 'address'];

const getRank = ({ source }) => SOURCE_RANKS[source];

export const isActiveAuthority = ({ status }) => status === 'active';

const formatContact = (registration, field) =>
  field === 'phone' && registration.phone ? formatUsPhone(registration.phone) : registration[field];

/** Keeps, for each docket, the `authorities` of its best source. The first of each type wins. */
export function selectCurrentAuthorities(authorities) {
  const selected = Object.values(groupBy(authorities, ({ docket }) => docket)).flatMap((group) => {
    const bestRank = Math.max(...group.map(getRank));
    const candidates = group.filter((authority) => getRank(authority) === bestRank);
    return uniqBy(candidates, ({ type }) => type);
  });
  return sortBy(selected, ['docket', ({ type }) => type !== 'carrier']);
}

/** Sources spell names and addresses differently, so only values of one source are compared. */
export function listContactChanges(previous, current) {
  if (previous.source !== current.source) return [];
  return CONTACT_FIELDS.filter((field) => current[field] && current[field] !== previous[field]).map(
    (field) => ({
      label: `Registered ${field}`,
      from: formatContact(previous, field) ?? 'None',
      to: formatContact(current, field),
    }),
  );
}

function mergeRegistrations(stored, fetched) {
  if (getRank(fetched) < getRank(stored)) return stored;
  if (fetched.safetyRating) return fetched;
  return { ...fetched, ...pick(stored, ['safetyRating', 'safetyRatingDate']) };
}

/** A coverage that is on file with no insurer lacks its rows, so its cancellation still stands. */
function keepCancellations(stored, authority) {
  const storedAuthority = stored.authorities.find(
    ({ docket, type }) => docket === authority.docket && type === authority.type,
  );
  const coverages = authority.coverages.map((coverage) => {
    if (!coverage.isOnFile || coverage.insurer || coverage.cancellationDate) return coverage;
    const { cancellationDate } =
      storedAuthority?.coverages.find(({ kind }) => kind === coverage.kind) ?? {};
    return cancellationDate >= authority.asOf ? { ...coverage, cancellationDate } : coverage;
  });
  return { ...authority, coverages };
}

/** FMCSA marks a lifted order, so one that is only missing stays for a few days. */
function mergeOrders(stored, fetched) {
  const keptOrders = stored.outOfServiceOrders.filter(
    ({ date, asOf }) =>
      !fetched.liftedOrderDates.includes(date) &&
      countDaysBetween(asOf, fetched.asOf) <= MISSING_ORDER_RETENTION_DAYS,
  );
  return unionBy(fetched.outOfServiceOrders, keptOrders, ({ date }) => date);
}

/**
 * Returns the snapshot to store after a fetch. A missing row says nothing about a firm, so what
 * `fetched` lacks, or has only from a worse source, stays as it is in `stored`, with its date.
 */
export function mergeCarrierSnapshots(stored, fetched) {
  if (!stored) return fetched;
  const registration = mergeRegistrations(stored.registration, fetched.registration);
  const authorities = fetched.authorities.map((authority) => keepCancellations(stored, authority));
  const contactChanges = listContactChanges(stored.registration, registration).map((change) => ({
    ...change,
    previousDate: stored.registration.asOf,
    date: registration.asOf,
  }));
  return {
    ...fetched,
    registration,
    dockets: union(fetched.dockets, stored.dockets),
    authorities: selectCurrentAuthorities([...authorities, ...stored.authorities]),
    outOfServiceOrders: mergeOrders(stored, fetched),
    contactChanges: unionBy(contactChanges, stored.contactChanges, ({ label }) => label),
  };
}

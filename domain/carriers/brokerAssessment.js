import { sortBy } from 'es-toolkit';
import { formatCount } from '../values/text.js';
import { toDateTime } from '../values/time.js';
import { listBrokerSignals } from './brokerSignals.js';
import { describeAuthority, describeCoverage } from './facts.js';
import { isActiveAuthority } from './snapshots.js';
import { toFmcsaDate } from './values.js';

/** Returns the authority under which the firm arranges loads. A freight forwarder's serves too. */
function findBrokerAuthority({ mc, snapshot }) {
  const isRequested = ({ docket }) => docket === `MC${mc}`;
  const candidates = (snapshot?.authorities ?? [])
    .filter(({ type }) => type !== 'carrier')
    .filter((authority) => isActiveAuthority(authority) || isRequested(authority));
  return sortBy(candidates, [
    (authority) => !isActiveAuthority(authority),
    (authority) => !isRequested(authority),
  ])[0];
}

function formatAge(date, today) {
  const { years, months, days } = toDateTime(today, 'UTC').diff(toDateTime(date, 'UTC'), [
    'years',
    'months',
    'days',
  ]);
  if (years > 0) return formatCount(years, 'year');
  return months > 0 ? formatCount(months, 'month') : formatCount(days, 'day');
}

function listBrokerFacts(authority, today) {
  if (!authority) return [];
  const fact = describeAuthority(authority);
  const hasAge = fact.tone === 'success' && authority.grantDate;
  return [
    hasAge
      ? { ...fact, value: `${fact.value}, ${formatAge(authority.grantDate, today)} old` }
      : fact,
    ...authority.coverages.map((coverage) => describeCoverage(coverage, authority)),
  ];
}

function getVerdict(signals) {
  const highCount = signals.filter(({ severity }) => severity === 'high').length;
  if (highCount > 0) {
    return { verdict: 'unsound', tone: 'danger', title: formatCount(highCount, 'serious warning') };
  }
  if (signals.some(({ code }) => code === 'unlisted')) {
    return { verdict: 'unknown', tone: 'warning', title: 'Could not be confirmed' };
  }
  if (signals.length > 0) {
    const title = `${formatCount(signals.length, 'thing')} to check`;
    return { verdict: 'caution', tone: 'warning', title };
  }
  return { verdict: 'sound', tone: 'success', title: 'No warning signs found' };
}

/**
 * Assesses `broker`, a response of `GET /brokers/:number`. The optional `offer` is cast by
 * `brokerOfferSchema`. Returns `{ verdict, tone, title, signals, facts }`; `verdict` is sound,
 * caution, unsound or unknown. Users see `title`, because the data proves neither fraud nor safety.
 */
export function assessBroker(broker, { now, offer = {} }) {
  const today = toFmcsaDate(now);
  const authority = findBrokerAuthority(broker);
  const signals = sortBy(listBrokerSignals(broker, { authority, offer, today }), [
    ({ severity }) => severity !== 'high',
  ]);
  return { ...getVerdict(signals), signals, facts: listBrokerFacts(authority, today) };
}

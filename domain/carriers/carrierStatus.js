import { sortBy, uniqBy } from 'es-toolkit';
import { COVERAGE_LABELS, listCarrierFacts, listDecisiveAuthorities } from './facts.js';
import { isActiveAuthority, listContactChanges } from './snapshots.js';
import { formatFmcsaDate } from './values.js';

/** Returns `{ tone, title, message }`: the one thing that the firm of `snapshot` must know. */
export function summarizeCarrier(snapshot) {
  const [worstFact] = sortBy(
    listCarrierFacts(snapshot).filter(({ problem }) => problem),
    [({ tone }) => tone !== 'danger', ({ key }) => key !== 'outOfService'],
  );
  if (worstFact) return { tone: worstFact.tone, ...worstFact.problem };

  const authority = listDecisiveAuthorities(snapshot).find(isActiveAuthority);
  if (authority?.type !== 'carrier') {
    return {
      tone: 'primary',
      title: 'No carrier authority listed',
      message:
        "That does not mean you lack one. FMCSA's data leaves out many firms, and private and in-state carriers need none.",
    };
  }
  if (authority.source !== 'motus' || authority.asOf < snapshot.asOf) {
    return {
      tone: 'primary',
      title: `Active as of ${formatFmcsaDate(authority.asOf)}`,
      message:
        "FMCSA's daily data does not list your authority, so a change to it may not show here.",
    };
  }
  return { tone: 'success', title: 'Authority is active', message: 'FMCSA lists nothing to fix.' };
}

/** Returns `{ label, from, to }` for each change that matters between two snapshots of a firm. */
export function listCarrierChanges(previous, current) {
  const previousValues = new Map(listCarrierFacts(previous).map(({ key, value }) => [key, value]));
  const factChanges = listCarrierFacts(current)
    .map(({ key, label, value }) => ({
      label,
      from: previousValues.get(key) ?? 'Not listed',
      to: value,
    }))
    .filter(({ from, to }) => from !== to);
  return [...factChanges, ...listContactChanges(previous.registration, current.registration)];
}

export const formatCarrierChange = ({ label, from, to }) =>
  `${label} changed from “${from}” to “${to}”.`;

/** Returns `{ key, type, title, dueDate }` for each pending cancellation or suspension. */
export function listCarrierDeadlines({ authorities }) {
  const deadlines = authorities.flatMap(({ docket, coverages, suspensionDate }) => [
    ...coverages.map(({ kind, cancellationDate }) => ({
      key: `${docket}/${kind}`,
      type: 'insurance',
      title: `${COVERAGE_LABELS[kind]} cancels`,
      dueDate: cancellationDate,
    })),
    {
      key: `${docket}/suspension`,
      type: 'DOT',
      title: 'Authority suspension',
      dueDate: suspensionDate,
    },
  ]);
  return uniqBy(
    deadlines.filter(({ dueDate }) => dueDate),
    ({ key }) => key,
  );
}

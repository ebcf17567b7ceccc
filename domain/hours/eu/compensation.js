// Article 8(6b) and 8(7): what a reduced weekly rest lacks of 45 h is added, in one block, to a
// rest of at least 9 h, before the end of the third week after it.
import { sortBy } from 'es-toolkit';
import { MINUTE_MS, toInstant } from '../../values/time.js';
import { UTC_CALENDAR } from '../calendar.js';
import { formatRested, formatWorked } from '../findings.js';
import { listOverlapping } from '../spans.js';
import {
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from './restLengths.js';
import { countFailedPairs, satisfiesWeekPair } from './weekPairs.js';

const DUE_WEEK_COUNT = 3;
// How many weeks on each side of a rest decide where it is counted.
const CONTEXT_WEEK_COUNT = 2;

function listNearbyCredits({ credits, surplusCredits }, credit) {
  const { start } = UTC_CALENDAR.getWeek(credit.firstWeek - CONTEXT_WEEK_COUNT);
  const { end } = UTC_CALENDAR.getWeek(credit.lastWeek + CONTEXT_WEEK_COUNT);
  return listOverlapping(credits, start, end).filter((other) => !surplusCredits.has(other));
}

/** True if more pairs of weeks fail when `replacements` stand in for `credit`. */
function addsFailure(ledger, credit, replacements) {
  const credits = listNearbyCredits(ledger, credit);
  const countFailures = (candidates) =>
    countFailedPairs(
      ledger.log,
      candidates,
      credit.firstWeek - CONTEXT_WEEK_COUNT,
      credit.lastWeek + CONTEXT_WEEK_COUNT,
    );
  const failureCount = countFailures(
    credits.flatMap((other) => (other === credit ? replacements : other)),
  );
  return failureCount > 0 && failureCount > countFailures(credits);
}

/**
 * True if the weeks around `credit` pass without it, with every rest counted where it starts, or
 * every rest where it ends. Mixing the two would make each weekend across Sunday look spare.
 */
function isSurplus(ledger, credit) {
  const others = listNearbyCredits(ledger, credit).filter((other) => other !== credit);
  return ['firstWeek', 'lastWeek'].some((side) =>
    [credit[side] - 1, credit[side]].every((week) =>
      satisfiesWeekPair(others.filter((other) => other[side] === week || other[side] === week + 1)),
    ),
  );
}

const getDue = (weekIndex) => UTC_CALENDAR.getWeek(weekIndex + DUE_WEEK_COUNT).end;

/** `latestDue` is later than `due` for a rest that could be counted in the later of two weeks. */
const createDebt = (credit) => ({
  credit,
  due: getDue(credit.firstWeek),
  latestDue: getDue(credit.lastWeek),
  owedMs: REGULAR_WEEKLY_REST_MS - credit.restMs,
  isConsecutive: false,
});

/** After reduced rests in two weeks in a row, abroad, both are due with the next weekly rest. */
function markConsecutiveDebts({ log, credits, surplusCredits }, debts) {
  for (const [index, second] of debts.slice(1).entries()) {
    const first = debts[index];
    const between = listOverlapping(credits, first.credit.start, second.credit.end);
    if (between.some((credit) => credit.isRegular)) continue;
    const next = listOverlapping(credits, second.credit.end, second.due).find(
      (credit) => !surplusCredits.has(credit) && !credit.rest.isOngoing,
    );
    for (const debt of [first, second]) {
      debt.isConsecutive = true;
      if (!next || !log.getRulesAt(second.credit.end).isInternational) continue;
      debt.due = Math.min(debt.due, next.rest.end);
      debt.latestDue = Math.min(debt.latestDue, next.rest.end);
    }
  }
}

function listDebts(ledger) {
  const { log, credits, surplusCredits } = ledger;
  const reducedCredits = credits.filter(
    ({ restMs, rest }) =>
      restMs < REGULAR_WEEKLY_REST_MS && !rest.isOngoing && log.getFamilyAt(rest.end) === 'eu',
  );
  for (const credit of sortBy(reducedCredits, [
    ({ rest }) => Number(!rest.isRegularWeekly),
    'restMs',
  ])) {
    // The time beyond 45 h is a second weekly rest only where a pair of weeks needs one.
    const isUnneeded =
      isSurplus(ledger, credit) ||
      (credit.rest.isRegularWeekly && !addsFailure(ledger, credit, []));
    if (isUnneeded) surplusCredits.add(credit);
  }
  const debts = reducedCredits.filter((credit) => !surplusCredits.has(credit)).map(createDebt);
  markConsecutiveDebts(ledger, debts);
  return debts;
}

/** Returns how much of `rest` is not needed as a daily or weekly rest, or for an earlier debt. */
function getSpareMs(ledger, rest) {
  const credits = listOverlapping(ledger.credits, rest.start, rest.end).filter(
    (credit) => !ledger.surplusCredits.has(credit),
  );
  if (credits.some((credit) => !credit.isRegular) && !(rest.isOngoing && rest.isRegularWeekly))
    return 0;
  const neededMs = credits.length > 0 ? REGULAR_WEEKLY_REST_MS : REDUCED_DAILY_REST_MS;
  return rest.restMs - neededMs - (ledger.paidByRest.get(rest) ?? 0);
}

/** Pays `debt` from a later rest if one can, and returns whether it is paid. */
function payFromRest(ledger, { credit, due, owedMs }) {
  const latestStart = due - owedMs;
  const rests = listOverlapping(ledger.rests, credit.end, latestStart + 1);
  const findPayer = () => rests.find((rest) => getSpareMs(ledger, rest) >= owedMs);

  let payer = findPayer();
  if (!payer) {
    const spareCredit = listOverlapping(ledger.credits, credit.end, latestStart + 1).find(
      (other) => other.isRegular && !ledger.surplusCredits.has(other) && isSurplus(ledger, other),
    );
    if (spareCredit) ledger.surplusCredits.add(spareCredit);
    payer = spareCredit && findPayer();
  }
  if (payer) ledger.paidByRest.set(payer, (ledger.paidByRest.get(payer) ?? 0) + owedMs);
  return Boolean(payer);
}

/** A later reduced rest can give up its time beyond 24 h, and then owes that time itself. */
function moveToLaterDebt(debts, { credit, due, owedMs }) {
  const maxOwedMs = REGULAR_WEEKLY_REST_MS - REDUCED_WEEKLY_REST_MS;
  const laterDebt = debts.find(
    (other) =>
      other.credit.start >= credit.end &&
      other.credit.start + owedMs <= due &&
      other.owedMs + owedMs <= maxOwedMs,
  );
  if (laterDebt) laterDebt.owedMs += owedMs;
  return Boolean(laterDebt);
}

function payDebt(ledger, debts, debt) {
  if (payFromRest(ledger, debt)) return true;
  const { credit, latestDue } = debt;
  const laterCredit = { ...credit, firstWeek: credit.lastWeek };
  if (latestDue > debt.due && !addsFailure(ledger, credit, [laterCredit])) {
    debt.due = latestDue;
    if (payFromRest(ledger, debt)) return true;
  }
  return debt.due <= ledger.log.now && moveToLaterDebt(debts, debt);
}

const createFinding = ({ credit, due, owedMs, isConsecutive }) => ({
  rule: 'eu_weekly_rest_compensation',
  at: due,
  start: credit.start,
  end: due,
  excessMs: owedMs,
  officialBand: isConsecutive ? 'VSI' : null,
  explanation: `A weekly rest that counted as ${formatRested(REGULAR_WEEKLY_REST_MS - owedMs)} left ${formatWorked(owedMs)} to pay back. It had to be added in time, in one block, to a rest of at least 9 h.`,
});

export function checkCompensation(log, rests, credits) {
  const ledger = { log, rests, credits, surplusCredits: new Set(), paidByRest: new Map() };
  const debts = listDebts(ledger);
  const lastRest = rests.at(-1);
  const findings = [];
  const compensation = [];
  for (const debt of debts) {
    if (payDebt(ledger, debts, debt)) continue;
    const mayBePaying = lastRest.isOngoing && lastRest.start + debt.owedMs <= debt.due;
    if (debt.due <= log.now && !mayBePaying) findings.push(createFinding(debt));
    else
      compensation.push({
        minutes: Math.ceil(debt.owedMs / MINUTE_MS),
        dueAt: toInstant(debt.due),
      });
  }
  return { findings, allowances: { compensation } };
}

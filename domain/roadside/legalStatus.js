// docs/rules/legal-status.md states each rule.
import { compact, sortBy } from 'es-toolkit';
import { describePairedDriveTime } from '../hours/log/descriptions.js';
import { formatDuration } from '../values/time.js';
import { checkPaperwork } from './paperworkChecks.js';
import { checkVehicle } from './vehicleChecks.js';

const STATUSES_BY_SEVERITY = ['failing', 'unconfirmed', 'legal'];

const NO_TRUCK_CHECK = {
  id: 'truck',
  status: 'unconfirmed',
  title: 'No truck chosen',
  detail: 'Choose the one you are driving.',
  fix: { kind: 'chooseTruck' },
};

function checkRemainingHours({ currentEntry, needsSetup, remainingTimes }) {
  const { driveMinutes, isUnconfirmed, limits } = remainingTimes;
  const check = { id: 'hours', fix: { kind: 'openHours' } };
  const pairedTime = describePairedDriveTime(remainingTimes);
  if (driveMinutes === 0 && pairedTime) {
    const detail = `You may drive for ${pairedTime}.`;
    return { ...check, status: 'unconfirmed', title: 'Sleeper pair not finished', detail };
  }
  // Unlogged time is computed as rest, so a limit that is reached is reached whatever that time was.
  if (driveMinutes === 0) {
    const detail = `${limits[0].label}: limit reached.`;
    return { ...check, status: 'failing', title: 'No driving time left', detail };
  }
  const unconfirmedCheck = { ...check, status: 'unconfirmed', title: 'Hours not confirmed' };
  if (!currentEntry) return { ...unconfirmedCheck, detail: 'Log what you are doing now.' };
  if (isUnconfirmed && needsSetup) {
    return { ...unconfirmedCheck, detail: 'Add your recent days.', fix: { kind: 'setUpHours' } };
  }
  if (isUnconfirmed) return { ...unconfirmedCheck, detail: 'Fill in the unlogged time.' };
  return { ...check, status: 'legal', title: `You may drive for ${formatDuration(driveMinutes)}` };
}

/**
 * Answers "Am I legal to drive today?" from `{ settings, now, truck, trailer, inspections, defects,
 * hours, deadlines, documents, isEmployed }`, where `hours` is the result of `summarizeHours`.
 *
 * Returns `checks`, worst first, and the `status` of the worst: failing, unconfirmed or legal. A
 * check is `{ id, status, title, detail, fix }`, and `fix` is a `kind` with the ids that it needs.
 */
export function checkLegalStatus(input) {
  const { truck, trailer, hours } = input;
  const checks = sortBy(
    [
      ...(truck ? [] : [NO_TRUCK_CHECK]),
      ...compact([truck, trailer]).flatMap((vehicle) => checkVehicle(vehicle, input)),
      checkRemainingHours(hours),
      ...checkPaperwork(input),
    ],
    [({ status }) => STATUSES_BY_SEVERITY.indexOf(status)],
  );
  return { status: checks[0].status, checks };
}

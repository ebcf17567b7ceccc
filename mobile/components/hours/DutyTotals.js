import { formatDuration } from '@haulworthy/domain';
import { DetailRow, Stack } from '../ui/index.js';

/** `period` completes the labels, as in "Driving today". EU working time leaves out availability. */
export function DutyTotals({ totals, ruleSet, period }) {
  const { driveMinutes, otherMinutes, onDutyMinutes } = totals;
  const [dutyLabel, dutyMinutes] =
    ruleSet === 'eu_561' ? ['All work', driveMinutes + otherMinutes] : ['On duty', onDutyMinutes];
  return (
    <Stack gap="sm">
      <DetailRow label={`Driving ${period}`} value={formatDuration(driveMinutes)} />
      <DetailRow label={`${dutyLabel} ${period}`} value={formatDuration(dutyMinutes)} />
    </Stack>
  );
}

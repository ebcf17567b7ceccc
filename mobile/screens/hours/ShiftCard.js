import { listShiftEntries, RULE_SETS, SHORT_HAUL_LABELS, toOptions } from '@haulworthy/domain';
import { SelectBox } from '../../components/form/index.js';
import { Card, CheckRow } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDutyActions } from '../../hooks/useDutyActions.js';
import { useDutyEntries } from '../../hooks/useDutyEntries.js';
import { useHours } from '../../hooks/useHours.js';

const SHORT_HAUL_OPTIONS = toOptions({ none: 'Not used', ...SHORT_HAUL_LABELS });

/** The exceptions that a driver declares for one shift. */
export function ShiftCard() {
  const { remainingTimes, rules } = useHours();
  const { entries } = useDutyEntries();
  const { declareForShift } = useDutyActions();
  const { run: declareException } = useAction((name, value) =>
    declareForShift(remainingTimes.shiftStart, name, value),
  );
  const shiftEntries = listShiftEntries(entries, remainingTimes.shiftStart);
  const getDeclaredValue = (name) =>
    shiftEntries.map((entry) => entry.details?.[name]).find(Boolean);
  const { family } = RULE_SETS[rules.ruleSet];
  if (family === 'gb' || shiftEntries.length === 0) return null;
  return (
    <Card title="This shift">
      {family === 'eu' ? (
        <CheckRow
          label="Multi-manning"
          hint="A second driver is aboard from the end of the first hour."
          isChecked={getDeclaredValue('multiManning')}
          onChange={(isChecked) => declareException('multiManning', isChecked)}
        />
      ) : (
        <>
          <CheckRow
            label="Adverse conditions"
            hint="Weather or traffic that you could not have known of adds up to 2 h."
            isChecked={getDeclaredValue('adverse')}
            onChange={(isChecked) => declareException('adverse', isChecked)}
          />
          <SelectBox
            label="Short-haul exception"
            hint="Only if you end the shift where you began. The 16-hour day needs that on your last 5 shifts too."
            options={SHORT_HAUL_OPTIONS}
            value={getDeclaredValue('shortHaul') ?? 'none'}
            onChange={(value) =>
              declareException('shortHaul', value === 'none' ? undefined : value)
            }
          />
        </>
      )}
    </Card>
  );
}

import { formatCount } from '@haulworthy/domain';
import { union, xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { Field } from '../../components/form/index.js';
import { Chip, Row } from '../../components/ui/index.js';

const OFFERED_DAY_COUNTS = [90, 60, 30, 14, 7, 3, 1, 0];

const sortDescending = (dayCounts) => [...dayCounts].sort((first, second) => second - first);

const formatDayCount = (dayCount) => (dayCount === 0 ? 'On the day' : formatCount(dayCount, 'day'));

export const formatRemindDays = (remindDays) =>
  sortDescending(remindDays).map(formatDayCount).join(' · ') || 'Never';

export function RemindDaysField() {
  const { field, fieldState } = useController({ name: 'remindDays' });
  return (
    <Field
      label="Remind me before"
      hint={field.value.length > 0 ? 'Reminders come in the morning.' : 'You will get no reminder.'}
      error={fieldState.error?.message}
    >
      <Row wrap>
        {sortDescending(union(OFFERED_DAY_COUNTS, field.value)).map((dayCount) => (
          <Chip
            key={dayCount}
            role="checkbox"
            label={formatDayCount(dayCount)}
            isSelected={field.value.includes(dayCount)}
            onPress={() => field.onChange(sortDescending(xor(field.value, [dayCount])))}
          />
        ))}
      </Row>
    </Field>
  );
}

import { countDaysBetween, formatCount } from '@haulworthy/domain';
import { union, xor } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '../../components/form/index.js';
import { Banner, Chip, Row } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';

const OFFERED_DAY_COUNTS = [90, 60, 30, 14, 7, 3, 1, 0];

const sortDescending = (dayCounts) => [...dayCounts].sort((first, second) => second - first);

const formatDayCount = (dayCount) => (dayCount === 0 ? 'On the day' : formatCount(dayCount, 'day'));

export const formatRemindDays = (remindDays) =>
  sortDescending(remindDays).map(formatDayCount).join(' · ') || 'Never';

export function RemindDaysField() {
  const { field, fieldState } = useController({ name: 'remindDays' });
  const dueDate = useWatch({ name: 'dueDate' });
  const today = useToday();
  const daysUntilDue = dueDate ? countDaysBetween(today, dueDate) : Infinity;
  const hasFutureReminder = field.value.some((dayCount) => dayCount <= daysUntilDue);
  return (
    <Field
      label="Remind me before"
      hint={hasFutureReminder ? 'Reminders come in the morning.' : 'You will get no reminder.'}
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
      {!hasFutureReminder && field.value.length > 0 && daysUntilDue >= 0 && (
        <Banner tone="warning" message="These days have passed. Choose one nearer the date." />
      )}
    </Field>
  );
}

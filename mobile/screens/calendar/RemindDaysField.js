import { formatCount } from '@haulworthy/domain';
import { union, xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { Field } from '../../components/form/index.js';
import { Chip, Row } from '../../components/ui/index.js';

const OFFERED_DAY_COUNTS = [90, 60, 30, 14, 7, 3, 1, 0];

const sortDescending = (dayCounts) => [...dayCounts].sort((first, second) => second - first);

export function formatRemindDays(remindDays) {
  const earlierDays = sortDescending(remindDays).filter((dayCount) => dayCount > 0);
  if (earlierDays.length === 0) return remindDays.length > 0 ? 'On the day' : 'None';
  const text = `${earlierDays.join(', ')} ${earlierDays[0] === 1 ? 'day' : 'days'} before`;
  return remindDays.includes(0) ? `${text} and on the day` : text;
}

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
            label={dayCount === 0 ? 'On the day' : formatCount(dayCount, 'day')}
            isSelected={field.value.includes(dayCount)}
            onPress={() => field.onChange(sortDescending(xor(field.value, [dayCount])))}
          />
        ))}
      </Row>
    </Field>
  );
}

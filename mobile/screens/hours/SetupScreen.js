import {
  createSetupFormSchema,
  formatClockDuration,
  formatDateTime,
  formatDay,
  listOpeningDates,
  listRuleSetOptions,
} from '@haulworthy/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  ChoiceField,
  DateTimeField,
  FormScreen,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { AppText, Card, Row, Stack } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useDutyLog } from '../../hooks/useHours.js';
import { useHoursRules } from '../../hooks/useHoursRules.js';

const COUNT_OPTIONS = [0, 1, 2, 3].map((value) => ({ value, label: String(value) }));

const formatHoursInput = (minutes) => (minutes ? formatClockDuration(minutes) : '');

function createDefaultValues(ruleSet, dates, balance = { days: [] }) {
  return {
    ruleSet,
    dailyRestEnd: balance.dailyRestEnd ?? null,
    weeklyRestEnd: balance.weeklyRestEnd ?? null,
    weeklyRestMinutes: formatHoursInput(balance.weeklyRestMinutes),
    reducedRestCount: balance.reducedRestCount ?? 0,
    days: dates.map((date) => {
      const day = balance.days.find((candidate) => candidate.date === date);
      return {
        date,
        driveMinutes: formatHoursInput(day?.driveMinutes),
        otherMinutes: formatHoursInput(day?.otherMinutes),
      };
    }),
  };
}

function HoursField(props) {
  return <TextField keyboardType="numbers-and-punctuation" placeholder="0:00" {...props} />;
}

function DayFields({ index, dayLabel }) {
  const renderField = (name, label) => (
    <Stack fill>
      <HoursField
        name={`days.${index}.${name}`}
        label={label}
        aria-label={`${label}, ${dayLabel}`}
      />
    </Stack>
  );
  return (
    <Stack gap="xs">
      <AppText color="muted">{dayLabel}</AppText>
      <Row gap="md" style={styles.dayRow}>
        {renderField('driveMinutes', 'Driving')}
        {renderField('otherMinutes', 'Other work')}
      </Row>
    </Stack>
  );
}

export function SetupScreen() {
  const { clock } = useAdapters();
  const { entries, openingBalance, settings } = useDutyLog();
  const { rules, saveSetup } = useHoursRules();
  const [now] = useState(clock.getNow);
  const logStart = openingBalance?.logStart ?? entries[0]?.start ?? now;
  const dates = listOpeningDates(settings, { logStart, now: openingBalance ? logStart : now });
  const form = useSchemaForm(
    createSetupFormSchema(logStart),
    createDefaultValues(rules.ruleSet, dates, openingBalance),
  );
  const ruleSet = useWatch({ control: form.control, name: 'ruleSet' });
  const isUs = settings.region === 'US';
  return (
    <FormScreen form={form} onSubmit={(answers) => saveSetup(answers, logStart)}>
      <Card>
        <ChoiceField
          name="ruleSet"
          label="Which rules do you drive under?"
          options={listRuleSetOptions(settings.region)}
        />
      </Card>
      <Card title="Your last rests">
        <AppText color="muted">
          As they stood when your log began, on {formatDateTime(logStart, settings)}.
        </AppText>
        <DateTimeField
          name="dailyRestEnd"
          label={isUs ? '10-hour rest ended' : 'Daily rest ended'}
          hint="Leave empty only if you were fully rested and your shift had not started."
          isClearable
        />
        {ruleSet !== 'gb_domestic' && (
          <DateTimeField
            name="weeklyRestEnd"
            label={isUs ? '34-hour restart ended' : 'Weekly rest ended'}
            hint={
              isUs
                ? 'Leave empty if you had none that week.'
                : 'Leave empty only if you have not worked since.'
            }
            isClearable
          />
        )}
        {ruleSet === 'eu_561' && (
          <>
            <HoursField
              name="weeklyRestMinutes"
              label="Length of that weekly rest"
              placeholder="45:00"
              unit="hours"
            />
            <ChoiceField
              name="reducedRestCount"
              label="Reduced daily rests since then"
              options={COUNT_OPTIONS}
            />
          </>
        )}
      </Card>
      <Card title="Your recent days">
        <AppText color="muted">
          Hours of the shifts that you had finished by then. Leave days off empty.
        </AppText>
        {dates.map((date, index) => (
          <DayFields key={date} index={index} dayLabel={formatDay(date, settings)} />
        ))}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ dayRow: { alignItems: 'flex-start' } });

import {
  defineDate,
  formatDate,
  formatTime,
  formatTimeZone,
  listRuleSetOptions,
  RULE_SETS,
  ruleChangeSchema,
  toInstant,
  HOUR_MS,
  toPlainDate,
} from '@haulworthy/domain';
import { range, sortBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import {
  CheckField,
  ChoiceField,
  DateField,
  FormScreen,
  SelectField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Card, ListRow } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useHoursRules } from '../../hooks/useHoursRules.js';
import { useSettings } from '../../hooks/useSettings.js';

const formSchema = ruleChangeSchema
  .omit(['effectiveFrom', 'timeZone'])
  .shape({ date: defineDate('Applies from').required() });
const DAY_START_OPTIONS = range(24).map((hour) => ({
  value: hour,
  label: formatTime(toInstant(hour * HOUR_MS), { region: 'US', timeZone: 'UTC' }),
}));

function RuleHistory({ ruleChanges }) {
  const { settings } = useSettings();
  return (
    <Card title="Rules on record">
      {sortBy(ruleChanges, ['effectiveFrom'])
        .reverse()
        .map(({ id, ruleSet, timeZone, effectiveFrom }) => (
          <ListRow
            key={id}
            title={RULE_SETS[ruleSet].label}
            subtitle={`From ${formatDate(effectiveFrom, settings)} · ${formatTimeZone(timeZone)}`}
          />
        ))}
    </Card>
  );
}

export function RulesScreen({ navigation }) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  const { rules, ruleChanges, changeRules } = useHoursRules();
  const form = useSchemaForm(formSchema, {
    ruleSet: rules.ruleSet,
    dayStartHour: rules.dayStartHour ?? 0,
    hasNightWorkAgreement: rules.hasNightWorkAgreement ?? false,
    isInternational: rules.isInternational ?? false,
    agreedPeriodStart: rules.agreedPeriodStart ?? null,
    date: toPlainDate(clock.getNow(), settings.timeZone),
  });
  const { family } = RULE_SETS[useWatch({ control: form.control, name: 'ruleSet' })];
  return (
    <FormScreen form={form} onSubmit={changeRules}>
      <Card>
        <ChoiceField
          name="ruleSet"
          label="Rule set"
          options={listRuleSetOptions(settings.region)}
        />
        {family === 'us' && (
          <SelectField
            name="dayStartHour"
            label="Day starts at"
            hint="Your carrier sets this."
            options={DAY_START_OPTIONS}
          />
        )}
        {family === 'eu' && (
          <>
            <CheckField
              name="hasNightWorkAgreement"
              label="Night work agreement"
              hint="Lifts the 10-hour limit on night shifts."
            />
            <CheckField
              name="isInternational"
              label="International work"
              hint="Allows two reduced weekly rests in a row, taken abroad."
            />
            <DateField
              name="agreedPeriodStart"
              label="Agreed 26-week period began"
              hint="For the 48-hour average. Leave empty for the usual 17 weeks."
              isClearable
            />
          </>
        )}
        <DateField
          name="date"
          label="Applies from"
          hint="Your past hours keep the rules they had."
        />
      </Card>
      <Card>
        <ListRow
          icon="globe-outline"
          title="Time zone"
          subtitle={formatTimeZone(settings.timeZone)}
          onPress={() => navigation.navigate('Preferences')}
        />
        <ListRow
          icon="time-outline"
          title="Hours before your log began"
          onPress={() => navigation.navigate('HoursSetup')}
        />
      </Card>
      {ruleChanges.length > 0 && <RuleHistory ruleChanges={ruleChanges} />}
    </FormScreen>
  );
}

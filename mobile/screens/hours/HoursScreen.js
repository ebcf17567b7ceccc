import { HOURS_DISCLAIMER, listQualifierOptions, RULE_SETS } from '@haulworthy/domain';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import { AppText, Button, Card, Chip, ListRow, Row, Screen } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDutyActions } from '../../hooks/useDutyActions.js';
import { useDutyEntries } from '../../hooks/useDutyEntries.js';
import { useHoursRules } from '../../hooks/useHoursRules.js';
import { CurrentStatus } from './CurrentStatus.js';
import { LimitsCard } from './LimitsCard.js';
import { LiveDriveTime } from './LiveDriveTime.js';
import { LogProblems } from './LogProblems.js';
import { RecentInfringements } from './RecentInfringements.js';
import { RestCard } from './RestCard.js';
import { ShiftCard } from './ShiftCard.js';
import { StatusButtons } from './StatusButtons.js';
import { TodayCard } from './TodayCard.js';

function QualifierChips({ ruleSet }) {
  const { currentEntry = {} } = useDutyEntries();
  const { run } = useAction(useDutyActions().changeStatus);
  const { status, statusQualifier } = currentEntry;
  const options = listQualifierOptions(ruleSet, status);
  // Adverse conditions are declared for the whole shift, in ShiftCard.
  if (status === 'drive' || options.length === 0) return null;
  return (
    <Row wrap>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          isSelected={value === statusQualifier}
          onPress={() =>
            run({ status, statusQualifier: value === statusQualifier ? undefined : value })
          }
        />
      ))}
    </Row>
  );
}

export function HoursScreen({ navigation }) {
  const { ruleSet } = useHoursRules().rules;
  return (
    <Screen footer={<StatusButtons />}>
      <Card>
        <LiveDriveTime />
        <CurrentStatus />
        <QualifierChips ruleSet={ruleSet} />
        <Button
          label="I changed at…"
          icon="time-outline"
          variant="secondary"
          onPress={() => navigation.navigate('BackdateStatus')}
        />
      </Card>
      <LogProblems />
      <NotificationPermissionBanner subject="driving-limit alerts" isTimeCritical />
      <RestCard />
      <LimitsCard />
      <TodayCard />
      <RecentInfringements />
      <ShiftCard />
      <Card>
        <ListRow
          icon="calendar-outline"
          title="History"
          onPress={() => navigation.navigate('HoursHistory')}
        />
        <ListRow
          icon="share-outline"
          title="Share log"
          onPress={() => navigation.navigate('ShareHours')}
        />
        <ListRow
          icon="options-outline"
          title="Rules"
          subtitle={RULE_SETS[ruleSet].label}
          onPress={() => navigation.navigate('HoursRules')}
        />
      </Card>
      <AppText variant="caption" color="muted" align="center">
        {HOURS_DISCLAIMER}
      </AppText>
    </Screen>
  );
}

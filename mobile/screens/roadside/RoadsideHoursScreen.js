import { formatDate, HOURS_DISCLAIMER } from '@haulworthy/domain';
import { DayGraphCard } from '../../components/hours/DayGraphCard.js';
import { DutyTotals } from '../../components/hours/DutyTotals.js';
import { AppText, Card, ListScreen, QueryState } from '../../components/ui/index.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useRoadsideRecords } from '../../hooks/useRoadsideRecords.js';
import { useSettings } from '../../hooks/useSettings.js';

export function RoadsideHoursScreen({ navigation }) {
  const { settings } = useSettings();
  const { from, to } = useRoadsideRecords();
  const { days = [], totals, query } = useDutyDays({ from, to });

  const header = totals && (
    <Card title={`${formatDate(from, settings)} to ${formatDate(to, settings)}`}>
      <DutyTotals totals={totals} ruleSet={days.at(-1).ruleSet} period="in these days" />
      <AppText variant="caption" color="muted">
        {HOURS_DISCLAIMER}
      </AppText>
    </Card>
  );
  const renderDay = (day) => (
    <DayGraphCard
      day={day}
      onPress={() => navigation.navigate('RoadsideDay', { date: day.date })}
    />
  );
  return (
    <ListScreen
      items={[...days].reverse()}
      keyExtractor={({ date }) => date}
      header={header}
      renderItem={renderDay}
      empty={<QueryState query={query} />}
    />
  );
}

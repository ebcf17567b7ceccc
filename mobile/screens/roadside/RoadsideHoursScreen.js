import { formatDate, formatDay, HOURS_DISCLAIMER } from '@haulworthy/domain';
import { DayGraph } from '../../components/hours/DayGraph.js';
import { AppText, Card, ListScreen, QueryState } from '../../components/ui/index.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useRoadsideRecords } from '../../hooks/useRoadsideRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { Totals } from '../hours/Totals.js';

export function RoadsideHoursScreen({ navigation }) {
  const { settings } = useSettings();
  const { from, to } = useRoadsideRecords();
  const { days = [], totals, query } = useDutyDays({ from, to });

  const header = totals && (
    <Card title={`${formatDate(from, settings)} to ${formatDate(to, settings)}`}>
      <Totals totals={totals} ruleSet={days.at(-1).ruleSet} period="in these days" />
      <AppText variant="caption" color="muted">
        {HOURS_DISCLAIMER}
      </AppText>
    </Card>
  );
  const renderDay = (day) => (
    <Card
      title={formatDay(day.date, settings)}
      onPress={() => navigation.navigate('RoadsideDay', { date: day.date })}
    >
      {day.entries.length > 0 ? (
        <DayGraph day={day} />
      ) : (
        <AppText color="muted">Nothing logged</AppText>
      )}
    </Card>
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

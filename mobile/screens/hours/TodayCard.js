import { useNavigation } from '@react-navigation/native';
import { DayGraph } from '../../components/hours/DayGraph.js';
import { Card } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { Totals } from './Totals.js';

export function TodayCard() {
  const navigation = useNavigation();
  const { today, weekTotals } = useHours();
  return (
    <Card title="Today’s log" onPress={() => navigation.navigate('DutyDay', { date: today.date })}>
      <DayGraph day={today} />
      <Totals totals={today.totals} ruleSet={today.ruleSet} period="today" />
      <Totals totals={weekTotals} ruleSet={today.ruleSet} period="this week" />
    </Card>
  );
}

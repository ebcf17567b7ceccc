import { useNavigation } from '@react-navigation/native';
import { DayGraph } from '../../components/hours/DayGraph.js';
import { DutyTotals } from '../../components/hours/DutyTotals.js';
import { Card } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';

export function TodayCard() {
  const navigation = useNavigation();
  const { today, weekTotals } = useHours();
  return (
    <Card title="Today’s log" onPress={() => navigation.navigate('DutyDay', { date: today.date })}>
      <DayGraph day={today} />
      <DutyTotals totals={today.totals} ruleSet={today.ruleSet} period="today" />
      <DutyTotals totals={weekTotals} ruleSet={today.ruleSet} period="this week" />
    </Card>
  );
}

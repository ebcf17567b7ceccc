import { formatDay } from '@haulworthy/domain';
import { useSettings } from '../../hooks/useSettings.js';
import { AppText, Card } from '../ui/index.js';
import { DayGraph } from './DayGraph.js';

/** One day in a list of days. `children` go below the graph. */
export function DayGraphCard({ day, onPress, children }) {
  const { settings } = useSettings();
  return (
    <Card title={formatDay(day.date, settings)} onPress={onPress}>
      {day.entries.length > 0 ? (
        <DayGraph day={day} />
      ) : (
        <AppText color="muted">Nothing logged</AppText>
      )}
      {children}
    </Card>
  );
}

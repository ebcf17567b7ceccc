import { formatCount, formatDate, formatDuration, toDateTime } from '@haulworthy/domain';
import { useState } from 'react';
import { DayGraphCard } from '../../components/hours/DayGraphCard.js';
import { DutyTotals } from '../../components/hours/DutyTotals.js';
import {
  BadgeList,
  Button,
  Card,
  PeriodStepper,
  QueryState,
  Screen,
} from '../../components/ui/index.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useHoursSelector } from '../../hooks/useHours.js';
import { useSettings } from '../../hooks/useSettings.js';

function DayCard({ day, onPress }) {
  const { entries, infringements, corrections, unloggedMinutes, isUs } = day;
  const badges = [
    infringements.length > 0 && {
      tone: 'danger',
      label: formatCount(infringements.length, isUs ? 'violation' : 'infringement'),
    },
    unloggedMinutes >= 1 && {
      tone: 'warning',
      label: `${formatDuration(unloggedMinutes)} not logged`,
    },
    isUs && entries.length > 0 && !day.isCertified && { tone: 'warning', label: 'Not signed' },
    corrections.length > 0 && { icon: 'create-outline', label: 'Corrected' },
  ];
  return (
    <DayGraphCard day={day} onPress={onPress}>
      <BadgeList badges={badges} />
    </DayGraphCard>
  );
}

export function HistoryScreen({ navigation }) {
  const { settings } = useSettings();
  const today = useHoursSelector((hours) => hours.today.date);
  const [weekOffset, setWeekOffset] = useState(0);
  const monday = toDateTime(today, 'UTC').startOf('week').plus({ weeks: weekOffset });
  const week = { from: monday.toISODate(), to: monday.endOf('week').toISODate() };
  const { days = [], totals, query } = useDutyDays(week);
  const shareWeek = () => navigation.navigate('ShareHours', { ...week, to: days.at(-1)?.date });
  return (
    <Screen footer={<Button label="Share this week" icon="share-outline" onPress={shareWeek} />}>
      <Card>
        <PeriodStepper
          title={`Week of ${formatDate(week.from, settings)}`}
          unit="week"
          offset={weekOffset}
          onChange={setWeekOffset}
        />
        {days.length > 0 && (
          <DutyTotals totals={totals} ruleSet={days.at(-1).ruleSet} period="in the week" />
        )}
      </Card>
      <QueryState query={query} />
      {[...days].reverse().map((day) => (
        <DayCard
          key={day.date}
          day={day}
          onPress={() => navigation.navigate('DutyDay', { date: day.date })}
        />
      ))}
    </Screen>
  );
}

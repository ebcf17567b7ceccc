import { formatDateTime, formatDay, formatDuration } from '@haulworthy/domain';
import { CorrectionsCard } from '../../components/hours/CorrectionsCard.js';
import { DayGraph } from '../../components/hours/DayGraph.js';
import { DutyTotals } from '../../components/hours/DutyTotals.js';
import { AppText, Banner, Button, Card, QueryScreen, Screen } from '../../components/ui/index.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useSettings } from '../../hooks/useSettings.js';
import { EntryRow } from './EntryRow.js';
import { InfringementsCard } from './InfringementsCard.js';

function CertificationBanner({ day: { sheet, isCertified }, format, onPress }) {
  if (isCertified) {
    return (
      <Banner
        tone="success"
        title="Signed"
        message={formatDateTime(sheet.signedAt, format)}
        onPress={onPress}
      />
    );
  }
  const message = sheet
    ? 'It changed after you signed it.'
    : 'Add your miles and sign when the day’s work is done.';
  return (
    <Banner
      tone="warning"
      icon="create-outline"
      title="Sign this log"
      message={message}
      onPress={onPress}
    />
  );
}

export function DayScreen({ navigation, route }) {
  const { date } = route.params;
  const { region } = useSettings().settings;
  const { days: [day] = [], query } = useDutyDays({ from: date, to: date });
  if (!day) return <QueryScreen query={query} />;

  const format = { region, timeZone: day.timeZone };
  const addEntry = () => navigation.navigate('DutyEntry', { start: day.start, end: day.start });
  return (
    <Screen footer={<Button label="Add entry" icon="add" onPress={addEntry} />}>
      <Card title={formatDay(date, format)}>
        <DayGraph day={day} />
        <DutyTotals totals={day.totals} ruleSet={day.ruleSet} period="this day" />
      </Card>
      {day.unloggedMinutes >= 1 && (
        <Banner tone="warning" title={`${formatDuration(day.unloggedMinutes)} not logged`} />
      )}
      {day.isUs && (
        <CertificationBanner
          day={day}
          format={format}
          onPress={() => navigation.navigate('DailySheet', { date })}
        />
      )}
      {day.infringements.length > 0 && (
        <InfringementsCard infringements={day.infringements} format={format} />
      )}
      <Card title="Entries">
        {day.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} day={day} format={format} />
        ))}
        {day.entries.length === 0 && (
          <AppText color="muted">Nothing logged. Add what you did that day.</AppText>
        )}
      </Card>
      {day.corrections.length > 0 && <CorrectionsCard day={day} format={format} />}
    </Screen>
  );
}

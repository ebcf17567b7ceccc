import {
  formatDateTime,
  formatInfringementGrade,
  formatInfringementHeading,
  overlapsSpan,
} from '@haulworthy/domain';
import { getInfringementTone } from '../../components/hours/InfringementRow.js';
import {
  AppText,
  Banner,
  Card,
  DetailRow,
  EmptyState,
  ListScreen,
  QueryState,
  Screen,
} from '../../components/ui/index.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useDutyEntries } from '../../hooks/useDutyEntries.js';
import { useSettings } from '../../hooks/useSettings.js';
import { EntryRow } from './EntryRow.js';

export function InfringementScreen({ route }) {
  const { id, date } = route.params;
  const { region } = useSettings().settings;
  const { entries } = useDutyEntries();
  const { days: [day] = [], query } = useDutyDays({ from: date, to: date });
  const infringement = day?.infringements.find((candidate) => candidate.id === id);
  if (!infringement) {
    return (
      <Screen>
        <QueryState query={query} />
        {query.isSuccess && (
          <EmptyState
            icon="create-outline"
            title="Your log has changed"
            message="Go back to see how it stands now."
          />
        )}
      </Screen>
    );
  }

  const format = { region, timeZone: day.timeZone };
  const header = (
    <>
      <Banner
        tone={getInfringementTone(infringement)}
        title={formatInfringementHeading(infringement)}
        message={formatInfringementGrade(infringement)}
      />
      <Card>
        <AppText>{infringement.explanation}</AppText>
        {infringement.isUnconfirmed && (
          <AppText color="warning">
            Some of this time is not logged, and was counted as rest.
          </AppText>
        )}
        <DetailRow label="From" value={formatDateTime(infringement.at, format)} />
        <AppText variant="caption" color="muted">
          {infringement.citation}
        </AppText>
      </Card>
      <AppText variant="heading" role="heading">
        Entries behind it
      </AppText>
      <AppText variant="caption" color="muted">
        Tap one to correct it, or to note why you could not stop.
      </AppText>
    </>
  );
  return (
    <ListScreen
      header={header}
      items={entries.filter((entry) =>
        overlapsSpan(entry, { start: infringement.from, end: infringement.to }),
      )}
      renderItem={(entry) => (
        <Card>
          <EntryRow entry={entry} format={format} />
        </Card>
      )}
    />
  );
}

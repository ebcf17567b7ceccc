import {
  formatDay,
  formatDuration,
  formatDutyRemarks,
  formatDutyStatus,
  formatEntryTimes,
} from '@haulworthy/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { InfringementRow } from '../../components/hours/InfringementRow.js';
import { STATUS_ICONS } from '../../components/hours/statusIcons.js';
import { Dialog } from '../../components/modal/Dialog.js';
import { Badge, Card, EmptyState, ListRow } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useFleetDriverRecords } from '../../hooks/useFleetDashboard.js';
import { useSettings } from '../../hooks/useSettings.js';

const formatEntryDetails = (entry, day, region) =>
  compact([
    formatEntryTimes(entry, day, { region, timeZone: day.timeZone }),
    formatDutyRemarks(entry),
    entry.editedReason && `Corrected: ${entry.editedReason}`,
  ]).join('\n');

function DayCard({ day, region, onPress }) {
  const format = { region, timeZone: day.timeZone };
  const { driveMinutes, onDutyMinutes } = day.totals;
  return (
    <Card>
      <ListRow
        title={formatDay(day.date, format)}
        subtitle={
          onDutyMinutes > 0
            ? `Drove ${formatDuration(driveMinutes)} · On duty ${formatDuration(onDutyMinutes)}`
            : 'No work logged'
        }
        onPress={day.entries.length > 0 ? onPress : undefined}
      >
        {day.unloggedMinutes >= 1 && (
          <Badge tone="warning" label={`${formatDuration(day.unloggedMinutes)} not logged`} />
        )}
      </ListRow>
      {day.infringements.map((infringement) => (
        <InfringementRow key={infringement.id} infringement={infringement} format={format} />
      ))}
    </Card>
  );
}

export function DriverHoursScreen({ route }) {
  const { region } = useSettings().settings;
  const [openDay, setOpenDay] = useState();
  return (
    <>
      <PagedListScreen
        {...useFleetDriverRecords(route.params.driverId, 'hours')}
        renderItem={(day) => <DayCard day={day} region={region} onPress={() => setOpenDay(day)} />}
        empty={<EmptyState icon="time-outline" title="No hours yet" />}
      />
      {openDay && (
        <Dialog
          title={formatDay(openDay.date, { region, timeZone: openDay.timeZone })}
          onClose={() => setOpenDay(undefined)}
        >
          {openDay.entries.map((entry) => (
            <ListRow
              key={entry.id}
              icon={STATUS_ICONS[entry.status]}
              title={formatDutyStatus(entry)}
              subtitle={formatEntryDetails(entry, openDay, region)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

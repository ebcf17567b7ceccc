import { formatDay, formatDuration } from '@haulworthy/domain';
import { InfringementRow } from '../../components/hours/InfringementRow.js';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import {
  AppText,
  Banner,
  Card,
  DetailRow,
  ListRow,
  QueryState,
  Screen,
  Stack,
} from '../../components/ui/index.js';
import { useFleetActions, useFleetDriver } from '../../hooks/useFleetDashboard.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { DeadlineRow } from '../calendar/DeadlineRow.js';
import { formatMembershipDates } from './describeDriver.js';
import { DriverState } from './DriverList.js';

const RECORD_LINKS = [
  { route: 'FleetDriverReports', icon: 'clipboard-outline', title: 'Reports' },
  { route: 'FleetDriverHours', icon: 'time-outline', title: 'Hours' },
  { route: 'FleetDriverJobs', icon: 'briefcase-outline', title: 'Jobs' },
];

function ComplianceCards({ driver }) {
  const { settings, terms } = useSettings();
  const { region } = settings;
  const today = useToday();
  const { uninspectedDates, infringements, deadlines, limits, timeZone } = driver;
  const format = { region, timeZone };
  return (
    <>
      {uninspectedDates.length > 0 && (
        <Banner
          tone="danger"
          title="No pre-trip before driving"
          message={uninspectedDates.map((date) => formatDay(date, format)).join(' · ')}
        />
      )}
      {infringements.length > 0 && (
        <Card title={`Recent ${terms.infringement}s`}>
          {infringements.map((infringement) => (
            <InfringementRow key={infringement.id} infringement={infringement} format={format} />
          ))}
        </Card>
      )}
      {deadlines.length > 0 && (
        <Card title="Deadlines">
          {deadlines.map((deadline) => (
            <DeadlineRow key={deadline.id} deadline={deadline} region={region} today={today} />
          ))}
        </Card>
      )}
      {limits.length > 0 && !driver.isStale && (
        <Card title="Time left">
          {limits.map(({ rule, label, remainingMinutes }) => (
            <DetailRow key={rule} label={label} value={formatDuration(remainingMinutes)} />
          ))}
        </Card>
      )}
    </>
  );
}

export function DriverScreen({ navigation, route }) {
  const { driverId } = route.params;
  const { settings } = useSettings();
  const { removeDriver } = useFleetActions();
  const query = useFleetDriver(driverId);
  const driver = query.data?.driver;

  async function removeAndLeave() {
    await removeDriver(driverId);
    navigation.goBack();
  }

  return (
    <Screen>
      <QueryState query={query} />
      {driver && (
        <>
          <Card>
            <Stack gap="xs">
              <AppText variant="title" role="heading">
                {driver.name}
              </AppText>
              {!driver.endedAt && <DriverState driver={driver} query={query} />}
            </Stack>
            <AppText variant="caption" color="muted" selectable>
              {`${driver.email}\n${formatMembershipDates(driver, settings)}`}
            </AppText>
          </Card>
          <Card>
            {RECORD_LINKS.map(({ route: routeName, ...link }) => (
              <ListRow
                key={routeName}
                {...link}
                onPress={() => navigation.navigate(routeName, { driverId })}
              />
            ))}
          </Card>
        </>
      )}
      {driver && !driver.endedAt && (
        <>
          <ComplianceCards driver={driver} />
          <ConfirmButton
            label="Remove from fleet"
            variant="danger"
            confirmation={{
              title: `Remove ${driver.name}?`,
              message:
                'You will see nothing newer. Their hours and jobs so far stay under Former drivers, and their inspections for the legal retention period.',
              confirmLabel: 'Remove',
              isDestructive: true,
            }}
            onConfirm={removeAndLeave}
          />
        </>
      )}
    </Screen>
  );
}

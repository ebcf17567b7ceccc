import { formatDuration, formatZonedDayTime, listTripSteps, MINUTE_MS } from '@haulworthy/domain';
import { STATUS_ICONS } from '../../components/hours/statusIcons.js';
import { TimelineItem } from '../../components/TimelineItem.js';
import { Badge, Card, Stack } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

const NO_BREAK_SPACE = '\u00a0';
// A rest that the rules require has their label.
const STEP_LABELS = {
  deadhead: 'Drive to pickup',
  wait: 'Off duty before pickup',
  dockWait: 'Wait at pickup',
  loading: 'Load',
  loaded: 'Drive',
};

function formatStep({ kind, label = STEP_LABELS[kind], requiredMinutes, start, end }) {
  const minutes = (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  const isRestUnderWay = minutes < requiredMinutes;
  const duration = `${formatDuration(minutes)}${isRestUnderWay ? ' more' : ''}`;
  return `${label} · ${duration.replaceAll(' ', NO_BREAK_SPACE)}`;
}

export function TripCard({ offer, plan }) {
  const { region } = useSettings().settings;
  const steps = listTripSteps(plan);
  const firstLoadedIndex = steps.findIndex(({ kind }) => kind === 'loaded');
  const getTimeZone = (index) =>
    index <= firstLoadedIndex ? offer.pickupTimeZone : offer.dropTimeZone;
  return (
    <Card title="Trip plan">
      {plan.isUnconfirmed && <Badge tone="warning" label="Unconfirmed hours" />}
      <Stack gap="none">
        {steps.map((step, index) => (
          <TimelineItem
            key={step.start}
            icon={STATUS_ICONS[step.status]}
            tone={step.status === 'rest' ? 'muted' : 'primary'}
            title={formatStep(step)}
            subtitle={formatZonedDayTime(step.start, { region, timeZone: getTimeZone(index) })}
          />
        ))}
        <TimelineItem
          isLast
          icon="flag"
          title="Earliest legal arrival"
          subtitle={formatZonedDayTime(plan.arrivalAt, { region, timeZone: offer.dropTimeZone })}
        />
      </Stack>
    </Card>
  );
}

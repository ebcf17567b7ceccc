import {
  formatDuration,
  formatJobBroker,
  formatZonedDateTime,
  JOB_SITE_LABELS,
  toOptions,
} from '@haulworthy/domain';
import { MoneyRow } from '../../components/figures.js';
import { Button, Card, Chips, DetailRow } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useSettings } from '../../hooks/useSettings.js';

/** Without `onEdit` the terms are read-only. */
export function TermsCard({ session, job, onEdit }) {
  const { region } = useSettings().settings;
  const { changeSite } = useDetentionSessions();
  const { appointmentAt, currency, timeZone } = session;
  const { run: selectSite } = useAction(
    (site) => site !== session.site && changeSite(session, job, site),
  );
  return (
    <Card title="Terms">
      {onEdit && job && (
        <Chips
          label="Waiting at"
          options={toOptions(JOB_SITE_LABELS)}
          value={session.site}
          onChange={selectSite}
        />
      )}
      <DetailRow label="Facility" value={session.facility} />
      <DetailRow label="Load" value={job?.ref} />
      <DetailRow label="Broker" value={job && formatJobBroker(job)} />
      <DetailRow
        label="Appointment"
        value={appointmentAt && formatZonedDateTime(appointmentAt, { region, timeZone })}
      />
      <DetailRow label="Free time" value={formatDuration(Math.round(session.freeHours * 60))} />
      <MoneyRow label="Hourly rate" amount={session.ratePerHour} currency={currency} />
      <MoneyRow label="Cap" amount={session.maxClaimAmount} currency={currency} />
      {onEdit && (
        <Button label="Edit terms" icon="create-outline" variant="secondary" onPress={onEdit} />
      )}
    </Card>
  );
}

import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatDutyRemarks,
  formatDutyStatus,
  formatEntryTimes,
  formatUsDutyStatus,
  LOG_CERTIFICATION,
} from '@haulworthy/domain';
import { compact } from 'es-toolkit';
import { CorrectionsCard } from '../../components/hours/CorrectionsCard.js';
import { DayGraph } from '../../components/hours/DayGraph.js';
import { DutyTotals } from '../../components/hours/DutyTotals.js';
import { STATUS_ICONS } from '../../components/hours/statusIcons.js';
import { SignatureImage } from '../../components/media/SignatureImage.js';
import {
  AppText,
  Badge,
  Card,
  DetailRow,
  ListRow,
  QueryState,
  Screen,
} from '../../components/ui/index.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useSettings } from '../../hooks/useSettings.js';

function SheetCard({ sheet, format }) {
  return (
    <Card title="Signed log">
      <DetailRow label="Miles driven" value={sheet.miles} />
      <DetailRow label="Truck and trailer" value={sheet.vehicleNumbers} />
      <DetailRow label="Carrier" value={sheet.carrier} />
      <DetailRow label="Main office" value={sheet.officeAddress} />
      <DetailRow label="Co-driver" value={sheet.coDriver} />
      <DetailRow label="Shipping documents" value={sheet.shipment} />
      <AppText>{LOG_CERTIFICATION}</AppText>
      <SignatureImage
        fileId={sheet.signatureFileId}
        signerName={sheet.driverName}
        caption={formatDateTime(sheet.signedAt, format)}
      />
    </Card>
  );
}

function DayCards({ day }) {
  const format = { region: useSettings().settings.region, timeZone: day.timeZone };
  return (
    <>
      <Card title={formatDay(day.date, format)}>
        <DayGraph day={day} />
        <DutyTotals totals={day.totals} ruleSet={day.ruleSet} period="this day" />
        {day.unloggedMinutes >= 1 && (
          <DetailRow label="Not logged" value={formatDuration(day.unloggedMinutes)} />
        )}
        {day.isUs && !day.isCertified && <Badge icon="create-outline" label="Not signed" />}
      </Card>
      <Card title="Entries">
        {day.entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={STATUS_ICONS[entry.status]}
            iconColor="muted"
            title={day.isUs ? formatUsDutyStatus(entry) : formatDutyStatus(entry)}
            subtitle={compact([
              formatEntryTimes(entry, day, format),
              formatDutyRemarks(entry),
            ]).join('\n')}
          />
        ))}
        {day.entries.length === 0 && <AppText color="muted">Nothing logged</AppText>}
      </Card>
      {day.corrections.length > 0 && <CorrectionsCard day={day} format={format} />}
      {day.isCertified && <SheetCard sheet={day.sheet} format={format} />}
    </>
  );
}

export function RoadsideDayScreen({ route }) {
  const { date } = route.params;
  const { days: [day] = [], query } = useDutyDays({ from: date, to: date });
  return <Screen>{day ? <DayCards day={day} /> : <QueryState query={query} />}</Screen>;
}

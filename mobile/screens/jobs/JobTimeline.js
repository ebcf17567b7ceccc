import {
  calculateLoadProfit,
  formatCount,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatNumber,
  formatZonedDateTime,
  JOB_SITE_LABELS,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { TimelineItem } from '../../components/TimelineItem.js';
import { Card, Stack } from '../../components/ui/index.js';
import { describeSession } from '../detention/describeSession.js';

function PhotosItem({ photos = [], ...props }) {
  const hasPhotos = photos.length > 0;
  return (
    <TimelineItem
      icon="document-text-outline"
      tone={hasPhotos ? 'primary' : 'muted'}
      subtitle={hasPhotos ? formatCount(photos.length, 'photo') : 'Add a photo'}
      {...props}
    />
  );
}

function InspectionItem({ job, inspection, settings }) {
  const navigation = useNavigation();
  const itemProps = { icon: 'clipboard-outline', title: 'Pre-trip inspection' };
  if (inspection) {
    return (
      <TimelineItem
        {...itemProps}
        tone="success"
        subtitle={`Signed ${formatDateTime(inspection.at, settings)}`}
        onPress={() => navigation.navigate('Report', { inspectionId: inspection.id })}
      />
    );
  }
  if (job.state !== 'active')
    return <TimelineItem {...itemProps} tone="muted" subtitle="None recorded" />;
  return (
    <TimelineItem
      {...itemProps}
      tone="warning"
      subtitle="Not done yet"
      onPress={() => navigation.navigate('NewInspection')}
    />
  );
}

function SiteItems({ job, site, sessions, region }) {
  const navigation = useNavigation();
  const appointmentAt = job[`${site}At`];
  return (
    <>
      <TimelineItem
        icon={site === 'pickup' ? 'cube-outline' : 'flag-outline'}
        title={`${JOB_SITE_LABELS[site]}: ${job[site]}`}
        subtitle={
          appointmentAt
            ? formatZonedDateTime(appointmentAt, { region, timeZone: job[`${site}TimeZone`] })
            : 'No appointment'
        }
      />
      {sessions
        .filter((session) => session.site === site)
        .map((session) => (
          <TimelineItem
            key={session.id}
            icon="hourglass-outline"
            title="Detention"
            subtitle={describeSession(session).summary}
            onPress={() => navigation.navigate('DetentionSession', { sessionId: session.id })}
          />
        ))}
    </>
  );
}

function describeCostSheet({ costSheet, currency }) {
  if (!costSheet) return 'Add fuel and tolls to see the profit';
  const fuelCost = formatMoney(calculateLoadProfit(costSheet).fuelCost, currency);
  return `${formatNumber(costSheet.loadedDist)} ${costSheet.distanceUnit} loaded · ${fuelCost} fuel`;
}

const describeHours = ({ onDutyMinutes, driveMinutes }) =>
  onDutyMinutes < 1
    ? 'None logged'
    : `${formatDuration(onDutyMinutes)} on duty · ${formatDuration(driveMinutes)} driving`;

export function JobTimeline({ job, inspection, minutes, sessions, settings }) {
  const navigation = useNavigation();
  const siteProps = { job, sessions, region: settings.region };
  return (
    <Card>
      <Stack gap="none">
        <PhotosItem
          title="Rate confirmation"
          photos={job.rateConfirmationPhotos}
          onPress={() => navigation.navigate('RateConfirmation', { jobId: job.id })}
        />
        {!job.isCancelled && (
          <TimelineItem
            icon="calculator-outline"
            tone={job.costSheet ? 'primary' : 'muted'}
            title="Cost sheet"
            subtitle={describeCostSheet(job)}
            onPress={() => navigation.navigate('CostSheet', { jobId: job.id })}
          />
        )}
        {job.startedAt ? (
          <>
            <TimelineItem
              icon="play"
              title="Started"
              subtitle={formatDateTime(job.startedAt, settings)}
            />
            <InspectionItem job={job} inspection={inspection} settings={settings} />
          </>
        ) : null}
        <SiteItems site="pickup" {...siteProps} />
        {job.startedAt ? (
          <TimelineItem
            icon="time-outline"
            title="Hours worked"
            subtitle={describeHours(minutes)}
            onPress={() => navigation.popTo('Tabs', { screen: 'Hours' })}
          />
        ) : null}
        <SiteItems site="drop" {...siteProps} />
        <PhotosItem
          title="Delivery note"
          photos={job.deliveryNotePhotos}
          onPress={() => navigation.navigate('DeliveryNote', { jobId: job.id })}
        />
        <TimelineItem
          icon="checkmark"
          tone={job.closedAt ? 'success' : 'muted'}
          title={job.isCancelled ? 'Cancelled' : 'Closed'}
          subtitle={job.closedAt ? formatDateTime(job.closedAt, settings) : 'Not yet'}
          isLast
        />
      </Stack>
    </Card>
  );
}

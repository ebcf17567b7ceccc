import {
  calculateFleetJobProfit,
  CURRENCY_SYMBOLS,
  formatDay,
  formatJobRoute,
  formatMoney,
  jobCorrectionSchema,
  joinDetails,
} from '@haulworthy/domain';
import { useState } from 'react';
import { MoneyRow } from '../../components/figures.js';
import { FormDialog, NumberField, useSchemaForm } from '../../components/form/index.js';
import { AppText, Badge, Card, EmptyState, ListRow, Stack } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useFleetActions, useFleetDriverRecords } from '../../hooks/useFleetDashboard.js';
import { useSettings } from '../../hooks/useSettings.js';
import { JobBadges } from '../jobs/JobBadges.js';

function CorrectionDialog({ driverId, job, onClose }) {
  const { correctJob } = useFleetActions();
  const { correctedRate, correctedCosts } = job;
  const { revenue, costs } = calculateFleetJobProfit(job);
  const form = useSchemaForm(jobCorrectionSchema, {
    rate: correctedRate ?? '',
    costs: correctedCosts ?? '',
  });
  const formatHint = (amount) => amount && `Driver’s figure: ${formatMoney(amount, job.currency)}`;
  const unit = CURRENCY_SYMBOLS[job.currency];
  return (
    <FormDialog
      form={form}
      title="Rate and costs"
      onSubmit={(correction) => correctJob(driverId, job.id, correction)}
      onClose={onClose}
    >
      <AppText color="muted">
        The driver does not see what you enter. Leave a field empty to use their figure.
      </AppText>
      <NumberField
        name="rate"
        label={job.isCancelled ? 'Cancellation fee' : 'Rate'}
        unit={unit}
        hint={formatHint(!correctedRate && revenue)}
      />
      <NumberField
        name="costs"
        label="Total costs"
        unit={unit}
        hint={formatHint(!correctedCosts && costs)}
      />
    </FormDialog>
  );
}

function FleetJobCard({ job, onPress }) {
  const { settings } = useSettings();
  const { revenue, costs, profit } = calculateFleetJobProfit(job);
  const details = [formatDay(job.closedAt ?? job.createdAt, settings), job.brokerName, job.ref];
  return (
    <Card>
      <ListRow title={formatJobRoute(job)} subtitle={joinDetails(details)} onPress={onPress} />
      <Stack gap="xs">
        <MoneyRow label="Rate" amount={revenue} currency={job.currency} />
        <MoneyRow label="Costs" amount={costs} currency={job.currency} />
        <MoneyRow label="Profit" amount={costs && profit} currency={job.currency} />
      </Stack>
      <JobBadges job={job}>
        {job.correctedRate || job.correctedCosts ? (
          <Badge label="Your figures" icon="create-outline" />
        ) : null}
      </JobBadges>
    </Card>
  );
}

export function DriverJobsScreen({ route }) {
  const { driverId } = route.params;
  const canCorrect = useEntitlement().hasTier('fleet');
  const [openJob, setOpenJob] = useState();
  return (
    <>
      <PagedListScreen
        {...useFleetDriverRecords(driverId, 'jobs')}
        renderItem={(job) => (
          <FleetJobCard job={job} onPress={canCorrect ? () => setOpenJob(job) : undefined} />
        )}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title="No jobs"
            message="Jobs created as a member appear here, unless the driver marks them private."
          />
        }
      />
      {openJob && (
        <CorrectionDialog driverId={driverId} job={openJob} onClose={() => setOpenJob(undefined)} />
      )}
    </>
  );
}

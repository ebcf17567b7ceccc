import {
  formatCount,
  formatCurrencyTotals,
  formatDate,
  formatJobRoute,
  joinDetails,
  sumByCurrency,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SearchBox } from '../../components/form/SearchBox.js';
import { AppText, Badge, Button, Card, EmptyState, ListRow } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useInvoiceableJobs } from '../../hooks/useInvoices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { FleetGate } from '../fleet/FleetGate.js';

function InvoiceableJobCard({ job, onPress }) {
  const { settings } = useSettings();
  const pricedCharges = job.charges.filter(({ amount }) => amount);
  const claimCount = job.charges.filter(({ source }) => source.kind === 'claim').length;
  const claimLabel = job.isBillable ? formatCount(claimCount, 'detention claim') : 'Detention only';
  return (
    <Card onPress={onPress}>
      <ListRow
        title={formatJobRoute(job)}
        subtitle={job.brokerName}
        trailing={
          <AppText variant="heading">
            {formatCurrencyTotals(sumByCurrency(pricedCharges)) || 'No rate'}
          </AppText>
        }
      >
        <AppText variant="caption" color="muted">
          {joinDetails([job.ref, formatDate(job.closedAt, settings)])}
        </AppText>
        {claimCount > 0 && <Badge tone="primary" icon="hourglass-outline" label={claimLabel} />}
        {job.isBillable && job.paidOn ? <Badge tone="success" label="Marked as paid" /> : null}
      </ListRow>
    </Card>
  );
}

function JobList() {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const { query, items } = useInvoiceableJobs(search);
  const openForm = (params) => navigation.replace('NewInvoice', params);
  return (
    <PagedListScreen
      query={query}
      items={items}
      keyExtractor={({ driverId, id }) => `${driverId}/${id}`}
      renderItem={(job) => (
        <InvoiceableJobCard
          job={job}
          onPress={() => openForm({ driverId: job.driverId, jobId: job.id })}
        />
      )}
      header={<SearchBox placeholder="Customer, load or town" onSearch={setSearch} />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title={search ? 'No job matches' : 'No jobs to invoice'}
          message="Your fleet’s closed jobs wait here until they are on an invoice."
        />
      }
      footer={
        <Button label="Start a blank invoice" variant="secondary" onPress={() => openForm()} />
      }
    />
  );
}

export function InvoiceableJobsScreen() {
  return (
    <FleetGate>
      <JobList />
    </FleetGate>
  );
}

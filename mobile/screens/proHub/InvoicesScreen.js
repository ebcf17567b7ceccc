import { formatInvoiceNumber, formatMoney, joinDetails } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SearchBox } from '../../components/form/SearchBox.js';
import {
  AppText,
  Button,
  Card,
  Chips,
  EmptyState,
  ListRow,
  UpgradeBanner,
} from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useInvoices } from '../../hooks/useInvoices.js';
import { useInvoiceSharing } from '../../hooks/useInvoiceSharing.js';
import { useToday } from '../../hooks/useToday.js';
import { FleetGate } from '../fleet/FleetGate.js';
import { InvoiceBadge } from './InvoiceBadge.js';
import { NewInvoiceButton } from './NewInvoiceButton.js';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'sent', label: 'Unpaid' },
  { value: 'draft', label: 'Drafts' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
];
const NO_MATCH = {
  icon: 'search',
  title: 'No invoice matches',
  message: 'Try another search or filter.',
};
const NO_INVOICES = {
  icon: 'receipt-outline',
  title: 'No invoices yet',
  message: 'Start from a closed job, and its rate and detention are filled in.',
};

function InvoiceCard({ invoice, today }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}>
      <ListRow
        title={invoice.customerName}
        subtitle={joinDetails([formatInvoiceNumber(invoice), invoice.reference])}
        trailing={
          <AppText variant="heading">{formatMoney(invoice.total, invoice.currency)}</AppText>
        }
      >
        <InvoiceBadge invoice={invoice} today={today} />
      </ListRow>
    </Card>
  );
}

function InvoiceList() {
  const [status, setStatus] = useState();
  const [search, setSearch] = useState('');
  const { query, items } = useInvoices({ status, search });
  const { exportInvoices } = useInvoiceSharing();
  const today = useToday();
  const header = (
    <>
      <UpgradeBanner tier="fleet" />
      <SearchBox placeholder="Customer, load or number" onSearch={setSearch} />
      <Chips scrolls label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
    </>
  );
  const footer = (
    <>
      <NewInvoiceButton />
      {items.length > 0 && (
        <Button label="Export all as CSV" variant="text" onPress={exportInvoices} />
      )}
    </>
  );
  return (
    <PagedListScreen
      query={query}
      items={items}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} today={today} />}
      header={header}
      empty={<EmptyState {...(status || search ? NO_MATCH : NO_INVOICES)} />}
      footer={footer}
    />
  );
}

export function InvoicesScreen() {
  return (
    <FleetGate>
      <InvoiceList />
    </FleetGate>
  );
}

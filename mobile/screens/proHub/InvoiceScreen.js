import {
  calculateLineAmount,
  formatDate,
  formatInvoiceNumber,
  formatMoney,
  formatUnitPrice,
  getInvoiceFieldLabel,
  getInvoiceTitle,
  listMissingInvoiceFields,
} from '@haulworthy/domain';
import { FieldRow } from '../../components/form/index.js';
import {
  AppText,
  Banner,
  Button,
  Card,
  DetailRow,
  ListRow,
  QueryScreen,
  QueryState,
  Screen,
  Stack,
  UpgradeBanner,
} from '../../components/ui/index.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useInvoice } from '../../hooks/useInvoices.js';
import { useInvoiceSharing } from '../../hooks/useInvoiceSharing.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { DeleteDraftButton, DraftButtons, PaymentButton, VoidButton } from './InvoiceActions.js';
import { InvoiceBadge } from './InvoiceBadge.js';
import { InvoiceTotals } from './InvoiceTotals.js';

const ACTIONS_BY_STATUS = {
  draft: { MainAction: DraftButtons, CancelAction: DeleteDraftButton },
  sent: { MainAction: PaymentButton, CancelAction: VoidButton },
};
const DETAIL_FIELDS = [
  'reference',
  'termsDays',
  'consignor',
  'consignee',
  'freightDescription',
  'customerAddress',
  'supplierVatNumber',
  'paymentDetails',
  'terms',
];

function SummaryCard({ invoice }) {
  const today = useToday();
  const { shareInvoicePdf, shareInvoiceCsv } = useInvoiceSharing();
  return (
    <Card>
      <Stack gap="xs">
        <AppText color="muted">
          {getInvoiceTitle(invoice)} · {formatInvoiceNumber(invoice)}
        </AppText>
        <AppText variant="display">{formatMoney(invoice.total, invoice.currency)}</AppText>
        <AppText variant="heading">{invoice.customerName}</AppText>
        <InvoiceBadge invoice={invoice} today={today} />
      </Stack>
      <FieldRow>
        <Button label="Share PDF" variant="secondary" onPress={() => shareInvoicePdf(invoice)} />
        <Button label="Share CSV" variant="secondary" onPress={() => shareInvoiceCsv(invoice)} />
      </FieldRow>
    </Card>
  );
}

function ChargesCard({ invoice }) {
  const { lines, currency } = invoice;
  return (
    <Card title="Charges">
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.desc}
          subtitle={line.qty !== 1 && `${line.qty} × ${formatUnitPrice(line.unit, currency)}`}
          trailing={<AppText>{formatMoney(calculateLineAmount(line), currency)}</AppText>}
        />
      ))}
      <InvoiceTotals invoice={invoice} />
    </Card>
  );
}

function DetailsCard({ invoice }) {
  const { settings } = useSettings();
  const formatOptionalDate = (date) => date && formatDate(date, settings);
  return (
    <Card title="Details">
      <DetailRow label="Issued" value={formatOptionalDate(invoice.issuedOn)} />
      <DetailRow label="Date of the work" value={formatOptionalDate(invoice.suppliedOn)} />
      {DETAIL_FIELDS.map((name) => (
        <DetailRow key={name} label={getInvoiceFieldLabel(name)} value={invoice[name]} />
      ))}
    </Card>
  );
}

export function InvoiceScreen({ route }) {
  const { hasTier } = useEntitlement();
  const query = useInvoice(route.params.invoiceId);
  const invoice = query.data;
  if (!invoice) return <QueryScreen query={query} />;
  const { MainAction, CancelAction } =
    (hasTier('fleet') && ACTIONS_BY_STATUS[invoice.status]) || {};
  const missingLabels = listMissingInvoiceFields(invoice).map(getInvoiceFieldLabel);
  return (
    <Screen footer={MainAction && <MainAction invoice={invoice} />}>
      <QueryState query={query} />
      <UpgradeBanner tier="fleet" />
      {missingLabels.length > 0 && (
        <Banner tone="warning" title="Needed before sending" message={missingLabels.join(' · ')} />
      )}
      <SummaryCard invoice={invoice} />
      <ChargesCard invoice={invoice} />
      <DetailsCard invoice={invoice} />
      {CancelAction && <CancelAction invoice={invoice} />}
    </Screen>
  );
}

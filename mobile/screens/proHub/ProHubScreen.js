import { formatCount, formatMoney } from '@haulworthy/domain';
import {
  AppText,
  Badge,
  Card,
  ListRow,
  QueryState,
  Row,
  Screen,
  Stack,
  UpgradeBanner,
} from '../../components/ui/index.js';
import { useFleet } from '../../hooks/useFleet.js';
import { useUnpaidTotals } from '../../hooks/useInvoices.js';
import { NewInvoiceButton } from './NewInvoiceButton.js';

const TOOLS = [
  {
    title: 'Invoices',
    subtitle: 'Send, track and export',
    icon: 'receipt-outline',
    route: 'Invoices',
  },
  {
    title: 'Lane rates',
    subtitle: 'What each lane pays, and its trend',
    icon: 'trending-up',
    route: 'LaneRates',
  },
  {
    title: 'Fuel prices',
    subtitle: 'The cheapest diesel nearby',
    icon: 'water-outline',
    route: 'FuelPrices',
  },
  {
    title: 'Broker pay scores',
    subtitle: 'Who pays, and how fast',
    icon: 'ribbon-outline',
    route: 'PayScores',
  },
  {
    title: 'Truck stop directory',
    subtitle: 'Stops near you or any town',
    icon: 'truck',
    route: 'Services',
    params: { category: 'truck_stop' },
  },
];

function UnpaidTotals() {
  const query = useUnpaidTotals();
  return (
    <Card title="Waiting for payment">
      <QueryState query={query} />
      {query.data?.length === 0 && <AppText color="muted">No unpaid invoices.</AppText>}
      {query.data?.map(({ currency, amount, invoiceCount, overdueCount }) => (
        <Stack key={currency} gap="xs">
          <AppText variant="display">{formatMoney(amount, currency)}</AppText>
          <Row wrap>
            <AppText color="muted">{formatCount(invoiceCount, 'invoice')}</AppText>
            {overdueCount > 0 && <Badge tone="danger" label={`${overdueCount} overdue`} />}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}

export function ProHubScreen({ navigation }) {
  const { fleet } = useFleet();
  return (
    <Screen footer={<NewInvoiceButton />}>
      <UpgradeBanner tier="fleet" />
      {fleet && <UnpaidTotals />}
      <Card>
        {TOOLS.map(({ route, params, ...tool }) => (
          <ListRow
            key={route}
            aria-label={tool.title}
            onPress={() => navigation.navigate(route, params)}
            {...tool}
          />
        ))}
      </Card>
    </Screen>
  );
}

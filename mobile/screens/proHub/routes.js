import { FuelPricesScreen } from './FuelPricesScreen.js';
import { InvoiceableJobsScreen } from './InvoiceableJobsScreen.js';
import { EditInvoiceScreen, NewInvoiceScreen } from './InvoiceFormScreens.js';
import { InvoiceScreen } from './InvoiceScreen.js';
import { InvoicesScreen } from './InvoicesScreen.js';
import { LaneRatesScreen } from './LaneRatesScreen.js';
import { PayScoresScreen } from './PayScoresScreen.js';
import { ProHubScreen } from './ProHubScreen.js';

// The routes without a tier show stored data, which stays readable after Fleet expires.
export const proHubRoutes = [
  { name: 'ProHub', component: ProHubScreen, title: 'Pro Hub' },
  { name: 'Invoices', component: InvoicesScreen, title: 'Invoices' },
  { name: 'Invoice', component: InvoiceScreen, title: 'Invoice' },
  { name: 'LaneRates', component: LaneRatesScreen, title: 'Lane rates' },
  {
    name: 'InvoiceableJobs',
    component: InvoiceableJobsScreen,
    title: 'Choose a job',
    tier: 'fleet',
  },
  { name: 'NewInvoice', component: NewInvoiceScreen, title: 'New invoice', tier: 'fleet' },
  { name: 'EditInvoice', component: EditInvoiceScreen, title: 'Edit draft', tier: 'fleet' },
  { name: 'FuelPrices', component: FuelPricesScreen, title: 'Fuel prices', tier: 'fleet' },
  { name: 'PayScores', component: PayScoresScreen, title: 'Broker pay scores', tier: 'fleet' },
];

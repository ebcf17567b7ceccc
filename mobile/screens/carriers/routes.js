import { BrokerCheckScreen } from './BrokerCheckScreen.js';
import { CarrierCheckScreen } from './CarrierCheckScreen.js';
import { OperatorLicenceFormScreen } from './OperatorLicenceFormScreen.js';

export const carrierRoutes = [
  { name: 'CarrierCheck', component: CarrierCheckScreen, title: 'Carrier Check' },
  { name: 'OperatorLicenceForm', component: OperatorLicenceFormScreen, title: 'Operator licence' },
  { name: 'BrokerCheck', component: BrokerCheckScreen, title: 'Broker Check', tier: 'pro' },
];

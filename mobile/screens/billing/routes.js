import { PaywallScreen } from './PaywallScreen.js';

export const billingRoutes = [{ name: 'Paywall', component: PaywallScreen, title: 'Plans' }];

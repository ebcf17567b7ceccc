import { billingRoutes } from '../screens/billing/routes.js';
import { calculatorRoutes } from '../screens/calculator/routes.js';
import { calendarRoutes } from '../screens/calendar/routes.js';
import { carrierRoutes } from '../screens/carriers/routes.js';
import { detentionRoutes } from '../screens/detention/routes.js';
import { fleetRoutes } from '../screens/fleet/routes.js';
import { guideRoutes } from '../screens/guides/routes.js';
import { hoursRoutes } from '../screens/hours/routes.js';
import { inspectionRoutes } from '../screens/inspections/routes.js';
import { jobRoutes } from '../screens/jobs/routes.js';
import { leaseRoutes } from '../screens/leases/routes.js';
import { loadEvaluationRoutes } from '../screens/loadEvaluation/routes.js';
import { placeRoutes } from '../screens/places/routes.js';
import { proHubRoutes } from '../screens/proHub/routes.js';
import { roadsideRoutes } from '../screens/roadside/routes.js';
import { settingsRoutes } from '../screens/settings/routes.js';
import { syncRoutes } from '../screens/sync/routes.js';
import { vaultRoutes } from '../screens/vault/routes.js';
import { vehicleHealthRoutes } from '../screens/vehicleHealth/routes.js';
import { vehicleRoutes } from '../screens/vehicles/routes.js';
import { MainTabs } from './MainTabs.js';

export const SIGNED_IN_ROUTES = [
  { name: 'Tabs', component: MainTabs, title: 'Home', options: { headerShown: false } },
  ...billingRoutes,
  ...calculatorRoutes,
  ...calendarRoutes,
  ...carrierRoutes,
  ...detentionRoutes,
  ...guideRoutes,
  ...hoursRoutes,
  ...inspectionRoutes,
  ...jobRoutes,
  ...leaseRoutes,
  ...placeRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...vaultRoutes,
  ...vehicleHealthRoutes,
  ...vehicleRoutes,
  ...fleetRoutes,
  ...proHubRoutes,
  ...roadsideRoutes,
  ...loadEvaluationRoutes,
];

import { createAccountRouter } from './account.js';
import { createBrokersRouter } from './brokers.js';
import { createCarriersRouter } from './carriers.js';
import { createConversationsRouter } from './conversations.js';
import { createEntitlementsRouter } from './entitlements.js';
import { createFilesRouter } from './files.js';
import { createFleetDashboardRouter } from './fleetDashboard.js';
import { createFleetsRouter } from './fleets.js';
import { createFleetVehiclesRouter } from './fleetVehicles.js';
import { createFuelPricesRouter } from './fuelPrices.js';
import { createInvoicesRouter } from './invoices.js';
import { createLaneRatesRouter } from './laneRates.js';
import { createLeasesRouter } from './leases.js';
import { createPayScoresRouter } from './payScores.js';
import { createPoisRouter } from './pois.js';
import { createPushTokensRouter } from './pushTokens.js';
import { createStopReportsRouter } from './stopReports.js';
import { createSyncRouter } from './sync.js';

/** The routers for signed-in users. */
export const USER_ROUTER_FACTORIES = [
  createSyncRouter,
  createFilesRouter,
  createAccountRouter,
  createBrokersRouter,
  createCarriersRouter,
  createConversationsRouter,
  createEntitlementsRouter,
  createLeasesRouter,
  createPoisRouter,
  createPushTokensRouter,
  createStopReportsRouter,
  createFleetsRouter,
  createFleetVehiclesRouter,
  createFleetDashboardRouter,
  createInvoicesRouter,
  createLaneRatesRouter,
  createFuelPricesRouter,
  createPayScoresRouter,
];

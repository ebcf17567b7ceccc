// Every route of the server. A row has:
// - `route`: the method and the path pattern.
// - `label`: what tells it from another row of the same route.
// - `statuses`: the status for each role. `others` covers the unnamed roles that are signed in.
// - `build(scenario, caller)`: returns `{ params, query, body, headers }` for one call.
// - `endsScenario`: true if a successful call changes who has which role.
// The roles call in the order of ROLES.
import { ACCOUNT_ROWS } from './routes/accounts.js';
import { COMMUNITY_ROWS } from './routes/community.js';
import { FLEET_ROWS } from './routes/fleets.js';
import { PRO_HUB_ROWS } from './routes/proHub.js';

export const ROUTE_TABLE = [...ACCOUNT_ROWS, ...COMMUNITY_ROWS, ...FLEET_ROWS, ...PRO_HUB_ROWS];

export const formatRowName = ({ route, label }) => (label ? `${route} (${label})` : route);

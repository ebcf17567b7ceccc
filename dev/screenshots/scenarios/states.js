// Opens every tab and tile of a new account, then those that read the server under each failure.
import { API_HEADER } from '@haulworthy/domain';
import { TILE_GROUPS } from '@haulworthy/mobile/screens/home/tiles.js';
import { kebabCase, noop } from 'es-toolkit';
import { createUser } from '../../backend/apiUser.js';

const SERVER_ERROR = {
  status: 500,
  headers: {
    [API_HEADER]: '1',
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': '*',
  },
  json: { message: 'Something went wrong on our side. Try again.' },
};

const TILE_LABELS = TILE_GROUPS.flatMap(({ tiles }) => tiles.map(({ label }) => label));
const ONLINE_TILE_LABELS = [
  'Stop Check',
  'Services',
  'Parts Finder',
  'Carrier Check',
  'Lease & Hire',
  'Fleet Dashboard',
  'Pro Hub',
];

const ROUTE_HANDLERS = {
  loading: noop,
  failed: (route) => route.fulfill(SERVER_ERROR),
  offline: (route) => route.abort(),
};

export async function runScenario({ backend, openPhone }) {
  const user = await createUser(backend, { region: 'US', tier: 'fleet', settings: {} });
  const { page, press, goBack, signIn, capture } = await openPhone();

  async function captureTiles(state, labels) {
    for (const label of labels) {
      await press(label);
      await capture(`state-${state}-${kebabCase(label)}`, { isLoading: state === 'loading' });
      await goBack();
    }
  }

  await signIn(user);
  for (const tab of ['Hours', 'Reports', 'Jobs', 'Home']) {
    await press(`${tab} tab`);
    await capture(`state-empty-${kebabCase(tab)}`);
  }
  await captureTiles('empty', TILE_LABELS);

  for (const [state, handleRoute] of Object.entries(ROUTE_HANDLERS)) {
    await page.route(`${backend.url}/**`, handleRoute);
    // Reloading empties the cache of the previous state.
    await page.reload();
    await page.getByLabel('Home tab').waitFor();
    await capture(`state-${state}-home`, { isLoading: state === 'loading' });
    await captureTiles(state, ONLINE_TILE_LABELS);
  }
}

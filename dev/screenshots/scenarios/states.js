// Opens every tab and tile of a new account under each condition of the network.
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

const ROUTE_HANDLERS = {
  empty: (route) => route.continue(),
  loading: noop,
  failed: (route) => route.fulfill(SERVER_ERROR),
  offline: (route) => route.abort(),
};

export async function runScenario({ backend, openPhone }) {
  const user = await createUser(backend, { region: 'US', tier: 'fleet', settings: {} });
  const { page, press, goBack, signIn, capture } = await openPhone();
  await signIn(user);
  for (const tab of ['Hours', 'Reports', 'Jobs', 'Home']) {
    await press(`${tab} tab`);
    await capture(`state-empty-${kebabCase(tab)}`);
  }

  for (const [state, handleRoute] of Object.entries(ROUTE_HANDLERS)) {
    await page.route(`${backend.url}/**`, handleRoute);
    // Reloading empties the cache of the previous state.
    await page.reload();
    for (const { label } of TILE_GROUPS.flatMap(({ tiles }) => tiles)) {
      await press(label);
      await capture(`state-${state}-${kebabCase(label)}`, { isLoading: state === 'loading' });
      await goBack();
    }
  }
}

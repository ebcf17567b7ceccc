// Opens every tab and tile of a new account, then each screen that reads the server while the
// server is slow, failing or out of reach.
import { API_HEADER } from '@haulworthy/domain';
import { TILE_GROUPS } from '@haulworthy/mobile/screens/home/tiles.js';
import { kebabCase, noop } from 'es-toolkit';
import { createFleetOwner } from '../../backend/fleets.js';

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
  loading: noop,
  failed: (route) => route.fulfill(SERVER_ERROR),
  offline: (route) => route.abort(),
};

const TILE_LABELS = TILE_GROUPS.flatMap(({ tiles }) => tiles.map(({ label }) => label));
const ONLINE_TILE_LABELS = [
  'Stop Check',
  'Services',
  'Carrier Check',
  'Lease & Hire',
  'Fleet Dashboard',
];
const PRO_HUB_LABELS = ['Invoices', 'Lane rates', 'Fuel prices', 'Broker pay scores'];

async function captureScreens({ press, goBack, capture }, state, tileLabels) {
  const options = { isLoading: state === 'loading' };

  async function captureEach(labels) {
    for (const label of labels) {
      await press(label);
      await capture(`state-${state}-${kebabCase(label)}`, options);
      await goBack();
    }
  }

  await captureEach(tileLabels);
  await press('Pro Hub');
  await captureEach(PRO_HUB_LABELS);
}

export async function runScenario({ backend, openPhone, usDriver }) {
  const user = await createFleetOwner(backend, { region: 'US' });

  // Each state gets a new phone, whose query cache is empty and whose place file is current.
  async function openSignedInPhone() {
    const phone = await openPhone();
    await Promise.all([
      phone.page.waitForResponse('**/place-files/US/content'),
      phone.signIn({ email: user.email, base: usDriver.base }),
    ]);
    return phone;
  }

  const onlinePhone = await openSignedInPhone();
  for (const tab of ['Hours', 'Reports', 'Jobs', 'Home']) {
    await onlinePhone.press(`${tab} tab`);
    await onlinePhone.capture(`state-empty-${kebabCase(tab)}`);
  }
  await captureScreens(onlinePhone, 'empty', TILE_LABELS);

  for (const [state, handleRoute] of Object.entries(ROUTE_HANDLERS)) {
    const phone = await openSignedInPhone();
    await phone.page.route(`${backend.url}/**`, handleRoute);
    await captureScreens(phone, state, ONLINE_TILE_LABELS);
  }
}

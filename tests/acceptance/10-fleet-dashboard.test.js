import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import { press } from '../support/actions.js';
import { addDriver } from '../support/fleet.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('the dashboard of a fleet with 40 drivers lists all 40', async () => {
  const owner = await createFleetOwner(backend);
  const names = range(1, 41).map((number) => `Driver ${number}`);
  await Promise.all(names.map((name) => addDriver(backend, owner, name)));
  await launchSignedIn(backend, owner);

  await press('Fleet Dashboard');

  expect(await screen.findByText('40 drivers')).toBeOnTheScreen();
  // The test screen is tall enough to reach the end of the first page, which loads the second.
  for (const name of names) expect(await screen.findByText(name)).toBeOnTheScreen();
});

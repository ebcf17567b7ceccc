import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { fill, goBack, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

async function openSettings(rowName) {
  const user = await createUser(backend);
  const phone = await launchSignedIn(backend, user);
  await press('Settings tab');
  await press(rowName);
  return { user, phone };
}

test('each preference changes on its own and syncs', async () => {
  const { user, phone } = await openSettings('Region and units');
  await selectOption('Home-base time zone', 'Irish time');
  await press('Kilometres');
  await press('Save');
  await screen.findByText('UK and Europe · Irish time · GBP');
  await phone.waitUntilSynced();
  expect(await user.pullRecords('settings')).toMatchObject([
    { timeZone: 'Europe/Dublin', distanceUnit: 'km', consumptionUnit: 'mpg_uk', fuelUnit: 'l' },
  ]);
});

test('the back button asks before it discards typed text', async () => {
  await openSettings('Your details');
  await fill('Company', 'Ruiz Freight');
  await goBack();
  await press('Keep editing');
  expect(screen.getByDisplayValue('Ruiz Freight')).toBeOnTheScreen();
});

test('a save on a full phone says so and keeps the form', async () => {
  const { phone } = await openSettings('Your details');
  await fill('Company', 'Ruiz Freight');
  phone.adapters.storage.isFull = true;
  await press('Save');
  expect(await screen.findByText(/Your phone may be full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ruiz Freight')).toBeOnTheScreen();
});

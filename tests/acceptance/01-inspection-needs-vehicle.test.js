import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { fill, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('a new account adds a vehicle before it gets the checklist', async () => {
  await launchSignedIn(backend, await createUser(backend));
  await press('Start walkaround');
  expect(await screen.findByText('Add a vehicle first')).toBeOnTheScreen();

  await press('Add vehicle');
  await press('Rigid');
  await fill('Registration', ' ab12 cde ');
  await fill('Travelling height', '3,9');
  await press('Save');
  expect(await screen.findByText('0 of 27 checked')).toBeOnTheScreen();
  expect(screen.getByText('AB12 CDE')).toBeOnTheScreen();
});

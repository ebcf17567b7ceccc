import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { tapStatus } from '../support/hoursActions.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('11 h 1 min of driving in a US shift lists the 11-hour infringement', async () => {
  const user = await createUser(backend, { region: 'US' });
  const phone = await launchSignedIn(backend, user, { now: '2027-01-04T12:00:00Z' });
  await press('Hours tab');
  for (const [status, minutes] of [
    ['Drive', 6 * 60],
    ['Rest', 30],
    ['Drive', 5 * 60 + 1],
  ]) {
    await tapStatus(status);
    await phone.advanceMinutes(minutes);
  }

  await press(/Minor: 11-hour driving limit/);
  expect(await screen.findByText(/You drove 11 h 1 min/)).toBeOnTheScreen();
  expect(screen.getByText('49 CFR 395.3(a)(3)(i)')).toBeOnTheScreen();
});

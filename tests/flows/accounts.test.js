import { screen } from '@testing-library/react-native';
import { createUser, TEST_PASSWORD } from '../../dev/backend/apiUser.js';
import { fill, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { createPhone, launchSignedIn } from '../support/phone.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

async function launchSignedOut() {
  const phone = await createPhone(backend);
  await phone.launchApp();
  return phone;
}

async function submitRegistration(email) {
  await press('Create account');
  await press('United States');
  await fill('Your name', 'Dana Ruiz');
  await fill('Email', email);
  await fill('Password', TEST_PASSWORD);
  await press('Create account');
}

test('a new account opens with the settings of its region', async () => {
  await launchSignedOut();
  await submitRegistration(' Dana@Example.com ');
  await press('Settings tab');
  expect(await screen.findByText('United States · Central time · USD')).toBeOnTheScreen();
});

test('a sign-up without signal says so and keeps the form', async () => {
  const phone = await launchSignedOut();
  phone.goOffline();
  await submitRegistration('offline@example.com');
  expect(await screen.findByText('No signal — try again')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('offline@example.com')).toBeOnTheScreen();
});

test('the emailed code sets a new password and signs in', async () => {
  const { email } = await createUser(backend);
  await launchSignedOut();
  await press('Sign in');
  await press('Forgot your password?');
  await fill('Email', email);
  await press('Send code');
  const mail = await waitUntil(
    async () => (await backend.call('mailServer.listMessages', email))[0],
  );
  await fill('Code', /\d{8}/.exec(mail.text)[0]);
  await fill('New password', 'a-brand-new-password');
  await press('Set password');
  expect(await screen.findByLabelText('Home tab')).toBeOnTheScreen();
});

test('a cold start without signal opens Home', async () => {
  const phone = await launchSignedIn(backend, await createUser(backend));
  phone.goOffline();
  await phone.restartApp();
  expect(await screen.findByLabelText('Sync: No signal')).toBeOnTheScreen();
});

test('a revoked token returns the user to Sign in', async () => {
  const user = await createUser(backend);
  const phone = await launchSignedIn(backend, user);
  await backend.query('delete from auth_tokens where user_id = $1', [user.id]);
  await phone.returnToForeground();
  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  expect(phone.adapters.secureStore.values.size).toBe(0);
});

test('signing out lasts across a restart', async () => {
  const phone = await launchSignedIn(backend, await createUser(backend));
  await press('Settings tab');
  await press('Sign out');
  await press('Sign out');
  await screen.findByText('Create account');
  await phone.restartApp();
  expect(screen.getByText('Create account')).toBeOnTheScreen();
});

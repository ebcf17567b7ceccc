import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { billing as productionBilling } from '../../mobile/adapters/billing.js';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

const MINUTES_PER_DAY = 24 * 60;

async function launchAsFreeUser() {
  const user = await createUser(backend);
  const phone = await launchSignedIn(backend, user);
  return { user, phone, billing: phone.adapters.billing };
}

async function purchasePro() {
  await press('Broker Check');
  await press('Subscribe to Pro');
}

const getEntitlements = async (user) => (await user.http.get('/account')).data.user.entitlements;

const queryLockedTiles = () => screen.queryAllByHintText('Needs Pro');

const waitUntilUnlocked = () => waitFor(() => expect(queryLockedTiles().length).toBe(0));

test('a purchase of Fleet is stored by the server and unlocks the Pro tiles', async () => {
  const { user } = await launchAsFreeUser();
  await press('Broker Check');
  await press('Annual');
  await press('Fleet');
  await press('Subscribe to Fleet');
  await screen.findByText('Fleet is active');
  await screen.findByLabelText('Broker Check');
  expect(queryLockedTiles()).toHaveLength(0);
  expect(await getEntitlements(user)).toMatchObject([{ tier: 'fleet', period: 'year' }]);
});

test.each([
  ['cancel', 'Purchase cancelled. Your plan has not changed.'],
  ['fail', 'The purchase did not go through. Your plan has not changed.'],
])('the purchase outcome "%s" changes nothing and shows a toast', async (outcome, message) => {
  const { user, billing } = await launchAsFreeUser();
  billing.purchaseOutcome = outcome;
  await purchasePro();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await getEntitlements(user)).toEqual([]);
});

test('a purchase that missed the server is granted on reconnect', async () => {
  const { user, phone } = await launchAsFreeUser();
  phone.goOffline();
  await purchasePro();
  await screen.findByText(/^Payment received/);
  await screen.findAllByHintText('Needs Pro');
  await phone.goOnline();
  await waitUntilUnlocked();
  expect(await getEntitlements(user)).toMatchObject([{ tier: 'pro' }]);
});

test('Restore purchases grants what the store account holds', async () => {
  const { billing } = await launchAsFreeUser();
  await press('Settings tab');
  billing.grantEntitlement('pro', 'year');
  await press('Restore purchases');
  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
});

test('an expired store subscription is not restored', async () => {
  const { billing } = await launchAsFreeUser();
  await press('Settings tab');
  billing.grantEntitlement('pro', 'year');
  billing.expireEntitlement();
  await press('Restore purchases');
  expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
});

test('without signal a tier survives a restart, and locks when it expires', async () => {
  const { phone } = await launchAsFreeUser();
  await purchasePro();
  await screen.findByText('Pro is active');
  phone.goOffline();
  await phone.restartApp();
  await screen.findByLabelText('Broker Check');
  await phone.advanceMinutes(27 * MINUTES_PER_DAY);
  expect(queryLockedTiles()).toHaveLength(0);
  await phone.advanceMinutes(5 * MINUTES_PER_DAY);
  expect(queryLockedTiles()).not.toHaveLength(0);
});

test('a renewal in the store reaches the server without a press', async () => {
  const { user, phone, billing } = await launchAsFreeUser();
  await purchasePro();
  await screen.findByText('Pro is active');
  await phone.advanceMinutes(32 * MINUTES_PER_DAY);
  await screen.findAllByHintText('Needs Pro');
  const { expiresAt } = billing.grantEntitlement('pro', 'month');
  await phone.advanceMinutes(1);
  await waitUntilUnlocked();
  expect(await getEntitlements(user)).toMatchObject([{ expiresAt }]);
});

test('a subscription that is bound to another account is not upgraded', async () => {
  const { billing } = await launchAsFreeUser();
  const otherUser = await createUser(backend);
  await press('Broker Check');
  const { receipt } = billing.grantEntitlement('pro', 'month');
  await otherUser.http.post('/entitlements', { receipt });
  await press('Fleet');
  await press('Subscribe to Fleet');
  await screen.findByText('This subscription belongs to another Haulworthy account.');
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'pro' });
});

test('a Fleet user is not sold Pro', async () => {
  await launchSignedIn(backend, await createUser(backend, { tier: 'fleet' }));
  await press('Settings tab');
  await press('Fleet plan');
  await press('Pro');
  expect(await screen.findByRole('button', { name: 'Included in Fleet' })).toBeDisabled();
});

test('prices load on a retry after the store did not answer', async () => {
  const { billing } = await launchAsFreeUser();
  billing.isReachable = false;
  await press('Broker Check');
  await screen.findByText('The store did not answer. Check your signal.');
  billing.isReachable = true;
  await press('Try again');
  expect(await screen.findByText('£9.99 a month')).toBeOnTheScreen();
});

test('the production adapter says that purchases are unavailable and offers none', async () => {
  const { billing } = await launchAsFreeUser();
  Object.assign(billing, productionBilling);
  await press('Broker Check');
  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});

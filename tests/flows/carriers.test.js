import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { getDateInDays } from '../../dev/backend/fmcsa/firms.js';
import { rateBrokers } from '../../dev/seed/brokerRatings.js';
import { fill, goBack, pickDate, press } from '../support/actions.js';
import { createDotNumber, createWatcher, expireSnapshot } from '../support/carriers.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { createPhone, launchSignedIn } from '../support/phone.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

afterEach(() => backend.call('fmcsaServer.setFault'));

async function watchNewCarrier(fields) {
  const dotNumber = createDotNumber();
  await backend.call('fmcsaServer.putFirm', { dotNumber, ...fields });
  return { dotNumber, user: await createWatcher(backend, dotNumber) };
}

const waitForRecord = (user, collectionName) =>
  waitUntil(async () => (await user.pullRecords(collectionName))[0]);

async function checkBroker(number) {
  await launchSignedIn(backend, await createUser(backend, { region: 'US', tier: 'pro' }));
  await press('Broker Check');
  await fill('MC number', number);
  await press('Check broker');
}

test('a pending cancellation is a deadline until it is withdrawn', async () => {
  const cancellationDate = getDateInDays(20);
  const { dotNumber, user } = await watchNewCarrier({ cancellationDate });
  const phone = await launchSignedIn(backend, user);
  expect(await waitForRecord(user, 'deadlines')).toMatchObject({
    type: 'insurance',
    dueDate: cancellationDate,
  });

  await backend.call('fmcsaServer.putFirm', { dotNumber, cancellationDate: null });
  await backend.runTask('checkWatchedCarriers');
  await phone.returnToForeground();
  await waitUntil(async () => (await user.pullRecords('deadlines')).length === 0);
});

test('going back asks before it discards a typed USDOT number', async () => {
  await launchSignedIn(backend, await createUser(backend, { region: 'US' }));
  await press('Carrier Check');
  await fill('USDOT number', '1234567');
  await goBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an FMCSA outage leaves the record on screen with its date', async () => {
  const { dotNumber, user } = await watchNewCarrier();
  await expireSnapshot(backend, dotNumber);
  await backend.call('fmcsaServer.setFault', 'maintenancePage');
  await launchSignedIn(backend, user);
  await press('Carrier Check');
  expect(await screen.findByText('No fresh answer from FMCSA')).toBeOnTheScreen();
  expect(screen.getByText('Authority is active')).toBeOnTheScreen();
  expect(screen.getByText(/^Checked \w{3} \d+, \d{4}/)).toBeOnTheScreen();
});

test('the record shows after a restart without signal', async () => {
  const phone = await launchSignedIn(backend, (await watchNewCarrier()).user);
  await press('Carrier Check');
  await screen.findByText('Authority is active');
  await phone.waitUntilSynced();
  phone.goOffline();
  await phone.restartApp();
  await press('Carrier Check');
  expect(await screen.findByText('No signal — try again')).toBeOnTheScreen();
  expect(screen.getByText('$1,000,000 on file')).toBeOnTheScreen();
});

test('a phone that gets no push token signs in, and is told about it', async () => {
  const phone = await createPhone(backend);
  phone.adapters.pushTokens.error = new Error('ERR_NOTIFICATIONS_NETWORK_ERROR');
  await phone.launchApp();
  await phone.signIn((await watchNewCarrier()).user);
  await press('Carrier Check');
  expect(await screen.findByText('Alerts may not reach this phone')).toBeOnTheScreen();
});

test('a sign-out without signal ends the push token when signal returns', async () => {
  const user = await createUser(backend);
  const phone = await launchSignedIn(backend, user);
  const countTokens = async () =>
    (await backend.query('select token from push_tokens where user_id = $1', [user.id])).length;
  await waitUntil(countTokens);
  phone.goOffline();
  await press('Settings tab');
  await press('Sign out');
  await press('Sign out');
  await screen.findByText('Create account');
  await phone.restartApp();
  await phone.goOnline();
  await waitUntil(() => phone.adapters.secureStore.values.size === 0);
  expect(await countTokens()).toBe(0);
});

test('removing the number returns to the form', async () => {
  await launchSignedIn(backend, (await watchNewCarrier()).user);
  await press('Carrier Check');
  await press('Remove this number');
  await press('Remove');
  expect(await screen.findByText('Check my record')).toBeOnTheScreen();
});

test("a UK user's continuation date becomes a deadline", async () => {
  const user = await createUser(backend);
  await launchSignedIn(backend, user);
  await press('Carrier Check');
  await screen.findByText('Live checks and change alerts cover the US only.');
  await press('Add licence');
  await fill('Licence number', 'ob 1234567');
  await pickDate('Continuation date', '2031-05-31');
  await press('Save');
  expect(await screen.findByText('OB1234567')).toBeOnTheScreen();
  expect(await waitForRecord(user, 'operatorLicences')).toMatchObject({
    number: 'OB1234567',
    continuationDate: '2031-05-31',
  });
  expect(await waitForRecord(user, 'deadlines')).toMatchObject({ dueDate: '2031-05-31' });
});

test('Broker Check shows the warning signs and the pay score', async () => {
  for (const daysToPay of [30, 40, 50])
    await rateBrokers(await createUser(backend), [{ mc: '900104', daysToPay }]);
  await checkBroker('MC#0900104');
  expect(await screen.findByText('Bond is being canceled')).toBeOnTheScreen();
  expect(screen.getByText('80 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('3 ratings from 3 drivers')).toBeOnTheScreen();
});

test('an offer from a look-alike email domain is a serious warning', async () => {
  await checkBroker('mc 900101');
  await screen.findByText('No warning signs found');
  await press('Compare an offer');
  await fill('Their phone', '+1 214-555-0101');
  await fill('Their email', 'loads@redbud-inc.example');
  await press('Compare');
  expect(await screen.findByText('1 serious warning')).toBeOnTheScreen();
  expect(screen.getByText('Email does not match')).toBeOnTheScreen();
});

test('a paid job offers a rating with its days to pay, also without signal', async () => {
  const user = await createUser(backend, { region: 'US' });
  const closedAt = `${getDateInDays(-21)}T18:00:00.000Z`;
  const [job] = await user.pushRecords('jobs', [
    {
      pickup: 'Dallas',
      drop: 'Tulsa',
      currency: 'USD',
      brokerMc: '900102',
      state: 'closed',
      createdAt: closedAt,
      closedAt,
      paidOn: getDateInDays(-2),
    },
  ]);
  const phone = await launchSignedIn(backend, user);
  await press('Jobs tab');
  await press(/Dallas/);
  phone.goOffline();
  await press('Rate broker');
  await press('Save rating');
  expect(await screen.findByText('Your rating: paid in 19 days.')).toBeOnTheScreen();
  await phone.goOnline();
  expect(await waitForRecord(user, 'brokerRatings')).toMatchObject({ id: job.id, daysToPay: 19 });
});

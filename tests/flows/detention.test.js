import { act, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { fill, findControl, goBack, pickDate, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import {
  launchDriver,
  NOW,
  PHONE_OPTIONS,
  readSharedClaim,
  startDetention,
} from '../support/jobs.js';
import { launchSignedIn } from '../support/phone.js';
import { readZipEntries } from '../support/zip.js';

const backend = setUpFlowBackend();
const job = buildJob({
  startedAt: NOW,
  rate: '900.00',
  ref: '=L-1',
  brokerName: '<b>"Smith" & Sons</b>',
});

const launchProDriver = (options) =>
  launchDriver(backend, { tier: 'pro', jobs: [job], ...options });

async function openRunningSession() {
  const { phone } = await launchProDriver({
    detentionSessions: [buildDetentionSession(job, { arriveAt: NOW })],
  });
  await press(/Waiting at/);
  return phone;
}

async function correctStop(time, reason) {
  await press('I forgot to stop the clock');
  await pickDate('Departure time', time);
  await fill('Reason', reason);
  await press('Save');
}

test('one tap on Home stores the time and the position', async () => {
  const { user } = await launchProDriver();
  await press('Start detention');
  await waitFor(async () =>
    expect(await user.pullRecords('detentionSessions')).toMatchObject([
      { arriveAt: NOW, lat: 52.3702, lng: -1.2651 },
    ]),
  );
});

test('the clock starts without waiting for a position', async () => {
  const { phone } = await launchProDriver();
  phone.adapters.location.result = new Promise(() => {});
  await startDetention();
  expect(await screen.findByText('Location unavailable')).toBeOnTheScreen();
});

test('a double tap does not stop the clock that it started', async () => {
  const { phone } = await launchProDriver();
  await press('Start detention');
  await press('Stop detention');
  await phone.advanceMinutes(5);
  expect(await screen.findByText('0:05:00')).toBeOnTheScreen();
});

test('the clock survives a restart without signal', async () => {
  const { phone } = await launchProDriver();
  phone.goOffline();
  await startDetention();
  await phone.advanceMinutes(75);
  await phone.restartApp();
  expect(await screen.findByText('1:15:00')).toBeOnTheScreen();
});

test('a job does not close while its clock runs', async () => {
  await openRunningSession();
  await goBack();
  for (const name of ['Dallas, TX to Tulsa, OK', 'Close job', 'Yes, close it']) await press(name);
  expect(await screen.findByText('Stop the detention clock first.')).toBeOnTheScreen();
});

test('a notification 30 minutes before free time ends leads to a ready notice', async () => {
  const phone = await openRunningSession();
  const { notifications, sharing } = phone.adapters;
  const findNotification = () =>
    notifications.listPending().find(({ id }) => id.startsWith('detention/'));
  await waitFor(() => expect(findNotification()).toMatchObject({ at: '2027-01-05T15:30:00.000Z' }));
  const notification = findNotification();
  await phone.advanceMinutes(90);
  await act(async () => notifications.tap(notification));
  await press('Send notice');
  expect(sharing.sharedItems[0].text).toMatch(
    /Free time ends on Jan 5, 2027, 10:00 AM Central time/,
  );
});

test('stopping the clock cancels its notification', async () => {
  const { notifications } = (await openRunningSession()).adapters;
  await waitFor(() => expect(notifications.listPending()).toHaveLength(1));
  await press('Stop detention');
  await waitFor(() => expect(notifications.listPending()).toEqual([]));
});

test.each([
  ['before the start', '07:00', 'Phone was off', 'The clock cannot stop before it started.'],
  ['in the future', '23:00', 'Phone was off', 'That time is in the future.'],
  ['without a reason', '08:00', '', 'Say why the clock was not stopped on time.'],
])('a corrected stop %s is refused', async (_description, time, reason, expectedMessage) => {
  await openRunningSession();
  await correctStop(time, reason);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the claim marks a corrected stop as entered by hand', async () => {
  const phone = await openRunningSession();
  await phone.advanceMinutes(600);
  await correctStop('11:30', 'Phone was off');
  expect(await readSharedClaim(backend, phone)).toMatch(
    /\$75\.00.*11:30 AM \(entered by hand\).*Reason: Phone was off/,
  );
});

test('names and notes stay text in the PDF', async () => {
  const phone = await openRunningSession();
  await press('Add a note');
  await fill('Note', 'Door <14> & "15"');
  await press('Save');
  await findControl('Remove note');
  await press('Stop detention');
  expect(await readSharedClaim(backend, phone)).toMatch(
    /<b>"Smith" & Sons<\/b>.*=L-1.*Door <14> & "15"/,
  );
});

test('the photos are shared as a ZIP, named by their time', async () => {
  const { sharedItems } = (await openRunningSession()).adapters.sharing;
  await press('Take photo');
  await press('Share the photos');
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  expect(Object.keys(readZipEntries(sharedItems[0]))).toEqual(['2027-01-05-0800-1.jpg']);
});

test('a paid claim shows beside the profit of its job', async () => {
  const phone = await openRunningSession();
  await phone.advanceMinutes(210);
  await press('Stop detention');
  await press('Paid');
  await goBack();
  await press('Dallas, TX to Tulsa, OK');
  expect(await screen.findByLabelText('Detention paid on top: $75.00')).toBeOnTheScreen();
});

test('a free driver gets the paywall, and no clock starts', async () => {
  await launchDriver(backend, { jobs: [job] });
  await press('Start detention');
  await findControl('Restore purchases');
  await goBack();
  expect(await findControl('Start detention')).toBeOnTheScreen();
});

test('after Pro expires, a clock can be stopped and its claim shared, but not edited', async () => {
  const user = await createUser(backend, { region: 'US' });
  await backend.grantTier(user.id, 'pro', '2027-01-05T15:00:00.000Z');
  await user.pushRecords('jobs', [job]);
  await user.pushRecords('detentionSessions', [buildDetentionSession(job, { arriveAt: NOW })]);
  const phone = await launchSignedIn(backend, user, PHONE_OPTIONS);
  await phone.advanceMinutes(210);
  await press(/Waiting at/);
  await press('Stop detention');
  expect(screen.queryByText('Edit terms')).toBeNull();
  expect(await readSharedClaim(backend, phone)).toContain('Amount due: $75.00');
});

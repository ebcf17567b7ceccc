import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { buildInspection } from '../../dev/seed/inspectionRecords.js';
import { buildDetentionSession, buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { fill, findControl, goBack, pickDate, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import {
  fillAll,
  launchDriver,
  NOW,
  PHONE_OPTIONS,
  readSharedClaim,
  SAMPLE_LOAD_INPUTS,
  setHourlyRate,
  startDetention,
} from '../support/jobs.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();
const ROUTE = 'Dallas, TX to Tulsa, OK';
const PRICED_FIELDS = { rate: '2000.00', costSheet: SAMPLE_COST_SHEET };

async function closeJob() {
  await press('Close job');
  await press('Yes, close it');
}

async function startJob(pickup, drop) {
  await fillAll({ Pickup: pickup, Drop: drop });
  await press('Start job');
  await findControl('Close job');
}

async function openActiveJob(fields, options) {
  const context = await launchDriver(backend, {
    jobs: [buildJob({ startedAt: NOW, ...fields })],
    ...options,
  });
  await press(ROUTE);
  return context;
}

test('a whole job runs without signal and reaches a second phone', async () => {
  const { user, phone } = await launchDriver(backend, { tier: 'pro' });
  phone.goOffline();
  await press('Load Calculator');
  await fillAll(SAMPLE_LOAD_INPUTS);
  await press('Save to job');
  await startJob('Dallas, TX', 'Tulsa, OK');
  await startDetention();
  await setHourlyRate('50');
  await press('Take photo');
  await findControl('View photo 1');
  await phone.advanceMinutes(210);
  await press('Stop detention');
  await press('Share claim PDF');
  await press('Mark as sent');
  await screen.findByRole('radio', { name: 'Sent', checked: true });
  await goBack();
  await closeJob();
  await screen.findByLabelText('Profit: $1,580.77');
  expect(await user.pullRecords('jobs')).toEqual([]);
  await phone.goOnline();
  await phone.waitUntilSynced();
  await phone.killApp();

  const secondPhone = await launchSignedIn(backend, user, PHONE_OPTIONS);
  await press('Jobs tab');
  await screen.findByText('$2,075.00 owed to you');
  await press(ROUTE);
  expect(await screen.findByLabelText('Profit: $1,580.77')).toBeOnTheScreen();
  await press('3 h 30 min · $75.00 · Sent');
  expect(await readSharedClaim(backend, secondPhone)).toMatch(/Amount due: \$75\.00.*Photo 1/);
});

describe('after two offline phones each start a job', () => {
  async function startOnTwoPhones() {
    const { user, phone } = await launchDriver(backend);
    phone.goOffline();
    await press('Start a job');
    await startJob('Waco', 'Austin');
    await user.pushRecords('jobs', [buildJob({ startedAt: '2027-01-05T13:00:00.000Z' })]);
    await phone.goOnline();
    await phone.waitUntilSynced();
  }

  test('both survive and one is active', async () => {
    await startOnTwoPhones();
    await goBack();
    await press('Jobs tab');
    expect(await findControl('Waco to Austin')).toHaveTextContent(/Active/);
    expect(await findControl(ROUTE)).toHaveTextContent(/Planned/);
  });

  test('closing the active one does not start the other', async () => {
    await startOnTwoPhones();
    await closeJob();
    await goBack();
    expect(await findControl('Start this job')).toBeOnTheScreen();
  });
});

test('a second job cannot start while one is active', async () => {
  await launchDriver(backend, {
    jobs: [buildJob({ startedAt: NOW }), buildJob({ pickup: 'Waco' })],
  });
  await press('Jobs tab');
  await press('Waco to Tulsa, OK');
  await press('Start job');
  expect(await screen.findByText(`Close your active job first: ${ROUTE}.`)).toBeOnTheScreen();
});

test('closing shows the profit per hour on duty, without rest', async () => {
  const dutyEntries = [
    { status: 'drive', start: '2027-01-05T08:00:00.000Z', end: '2027-01-05T13:00:00.000Z' },
    { status: 'rest', start: '2027-01-05T13:00:00.000Z' },
  ];
  await openActiveJob({ ...PRICED_FIELDS, startedAt: '2027-01-05T09:00:00.000Z' }, { dutyEntries });
  await closeJob();
  expect(await screen.findByLabelText('Per hour on duty: $395.19')).toBeOnTheScreen();
});

test('the timeline links the pre-trip inspection', async () => {
  const truck = { id: randomUUID(), type: 'tractor', reg: 'T-1', odometerUnit: 'mi' };
  const inspection = buildInspection({
    region: 'US',
    vehicles: [truck],
    at: '2027-01-05T13:45:00.000Z',
  });
  await openActiveJob({ vehicleId: truck.id }, { vehicles: [truck], inspections: [inspection] });
  expect(await findControl('Pre-trip inspection')).toHaveTextContent(/Signed Jan 5, 2027, 7:45 AM/);
});

test('an appointment is stored in the time zone of its site', async () => {
  const { user, phone } = await launchDriver(backend);
  await press('Start a job');
  await press('Add drop appointment');
  await pickDate('Drop appointment time', '18:00');
  await selectOption('Drop time zone', 'Mountain time');
  await startJob('Dallas', 'Denver');
  await screen.findByText('Jan 5, 2027, 6:00 PM Mountain time');
  await phone.waitUntilSynced();
  expect(await user.pullRecords('jobs')).toMatchObject([{ dropAt: '2027-01-06T01:00:00.000Z' }]);
});

test('closing a job offers to rate its broker', async () => {
  await openActiveJob({ ...PRICED_FIELDS, brokerMc: '900101' });
  await closeJob();
  expect(await findControl('Rate broker')).toBeOnTheScreen();
});

test('a photo of the delivery note uploads with the job', async () => {
  const { user, phone } = await openActiveJob();
  await press('Delivery note');
  await press('Take photo');
  await findControl('View photo 1');
  await phone.waitUntilSynced();
  const [{ deliveryNotePhotos }] = await user.pullRecords('jobs');
  expect((await user.http.get(`/files/${deliveryNotePhotos[0].fileId}`)).status).toBe(200);
});

test('the cost sheet of a job can be corrected', async () => {
  await openActiveJob(PRICED_FIELDS);
  await press('Cost sheet');
  await fill('Tolls', '');
  await press('Save');
  expect(await screen.findByLabelText('Expected profit: $1,630.77')).toBeOnTheScreen();
});

test('the closing time cannot be moved into the future', async () => {
  await openActiveJob(PRICED_FIELDS);
  await closeJob();
  await press('Edit job');
  await pickDate('Closed date', '2027-02-01');
  await press('Save');
  expect(await screen.findByText('That time is in the future.')).toBeOnTheScreen();
});

test('a cancelled job shows its fee less its actual costs', async () => {
  await openActiveJob(PRICED_FIELDS);
  await press('Cancel job');
  await fillAll({ 'Cancellation fee': '$150', 'Actual costs': '61,50' });
  await press('Save as cancelled');
  expect(await screen.findByLabelText('Profit: $88.50')).toBeOnTheScreen();
});

test('an unpriced job is flagged until it gets a rate', async () => {
  await openActiveJob({ costSheet: SAMPLE_COST_SHEET });
  await screen.findByText('No rate');
  await press('Edit job');
  await fill('Rate', '2 000');
  await press('Save');
  expect(await screen.findByLabelText('Expected profit: $1,580.77')).toBeOnTheScreen();
});

test('deleting a job deletes its detention sessions', async () => {
  const job = buildJob({ startedAt: NOW });
  const { user } = await openActiveJob(job, {
    detentionSessions: [buildDetentionSession(job, { arriveAt: NOW })],
  });
  await press('Delete job');
  await press('Delete');
  await waitFor(async () => expect(await user.pullRecords('detentionSessions')).toEqual([]));
});

test('an old unpaid load stays in Money Owed after a restart, until it is paid', async () => {
  const jobs = [buildJob({ ...PRICED_FIELDS, closedAt: '2026-01-05T14:00:00.000Z' })];
  const { phone } = await launchDriver(backend, { jobs });
  await phone.restartApp();
  await press('Money Owed');
  await press('Owed for 365 days');
  await press('Mark as paid');
  await press('Save');
  await screen.findByLabelText('Paid on: Jan 5, 2027');
  await goBack();
  expect(await screen.findByText('Nothing owed to you')).toBeOnTheScreen();
});

test('an old claim shows under its broker after its job was paid', async () => {
  const closedAt = '2026-01-05T17:30:00.000Z';
  const job = buildJob({ ...PRICED_FIELDS, brokerName: 'Redbud', closedAt, paidOn: '2026-02-01' });
  const session = buildDetentionSession(job, {
    arriveAt: '2026-01-05T14:00:00.000Z',
    departAt: closedAt,
    claimStatus: 'sent',
    sentAt: closedAt,
  });
  const { phone } = await launchDriver(backend, { jobs: [job], detentionSessions: [session] });
  await phone.restartApp();
  await press('Money Owed');
  expect(await screen.findByLabelText('Redbud: $75.00')).toBeOnTheScreen();
});

describe('the history', () => {
  async function openPreviousMonth() {
    const jobs = ['2026-12-01T18:00:00.000Z', '2027-01-01T03:00:00.000Z', NOW].map((closedAt) =>
      buildJob({ ...PRICED_FIELDS, closedAt }),
    );
    const { phone } = await launchDriver(backend, { jobs });
    for (const name of ['Jobs tab', 'History and totals', 'Month', 'Previous month'])
      await press(name);
    return phone;
  }

  test('totals a month in the home-base zone', async () => {
    await openPreviousMonth();
    expect(await screen.findByLabelText('Profit: $3,161.54')).toBeOnTheScreen();
  });

  test('exports the jobs of that month', async () => {
    const { sharedItems } = (await openPreviousMonth()).adapters.sharing;
    await press('Export month as CSV');
    await waitFor(() => expect(sharedItems).toHaveLength(1));
    expect(sharedItems[0].content.match(/^[\d-]{10}/gm)).toEqual(['2026-12-01', '2026-12-31']);
  });
});

import { addMinutes } from '@haulworthy/domain';
import { screen } from '@testing-library/react-native';
import { buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { fill, goBack, pickDate, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { fillAll, launchDriver, NOW, SAMPLE_LOAD_INPUTS } from '../support/jobs.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

async function openEvaluation(options) {
  const driver = await launchDriver(backend, options);
  await driver.phone.waitUntilSynced();
  await press('Load Calculator');
  await fillAll(SAMPLE_LOAD_INPUTS);
  await press('Should I take it?');
  return driver;
}

async function editSection(name, textsByLabel) {
  await press(name);
  await fillAll(textsByLabel);
  await press('Update');
}

test('without signal, the plan follows the log and shows each rest', async () => {
  const dutyEntries = [{ status: 'drive', start: addMinutes(NOW, -60) }];
  const { phone } = await openEvaluation({ dutyEntries });
  phone.goOffline();
  await editSection('Distance and speed', { Deadhead: '0', 'Average speed': '30' });
  expect(await screen.findByText('Drive · 6 h 40 min')).toBeOnTheScreen();
  expect(screen.getByText('Break · 30 min')).toBeOnTheScreen();
  expect(screen.getByText('10-hour reset · 10 h')).toBeOnTheScreen();
});

test('a drop that is due too soon in its own time zone is declined', async () => {
  await openEvaluation();
  await press('When is it due?');
  await selectOption('Time zone', 'Eastern time');
  await pickDate('Appointment date', '2027-01-06');
  await pickDate('Appointment time', '08:00');
  await press('Update');
  expect(await screen.findByText('30 min late for the drop')).toBeOnTheScreen();
  expect(screen.getByText('Decline')).toBeOnTheScreen();
  expect(screen.getByText('Wed, Jan 6, 8:30 AM Eastern time')).toBeOnTheScreen();
});

test('an empty log makes the answer unconfirmed', async () => {
  await openEvaluation();
  expect(await screen.findByText(/Unconfirmed: your hours log is incomplete/)).toBeOnTheScreen();
});

test('a thin rate gives the rate to ask for', async () => {
  await openEvaluation();
  await editSection('Rate', { 'Offered rate': '$450' });
  expect(await screen.findByText(/^Ask for at least \$495/)).toBeOnTheScreen();
});

test('the trip starts at the drop of the active job', async () => {
  const job = buildJob({
    startedAt: NOW,
    dropAt: addMinutes(NOW, 300),
    dropTimeZone: 'America/Chicago',
  });
  await openEvaluation({ jobs: [job] });
  expect(await screen.findByText(/1:00 PM Central time\sDriving until then/)).toBeOnTheScreen();
});

test('a speed of 0 gets a message', async () => {
  await openEvaluation();
  await editSection('Distance and speed', { 'Average speed': '0' });
  expect(await screen.findByText('Average speed cannot be less than 5.')).toBeOnTheScreen();
});

test('with Pro, a broker without authority is declined', async () => {
  await openEvaluation({ tier: 'pro' });
  await editSection('Is the broker sound?', { 'MC number': 'MC-900106' });
  expect(await screen.findByText('The broker has serious warning signs.')).toBeOnTheScreen();
});

test('without signal, the broker is shown as not checked', async () => {
  const { phone } = await openEvaluation({ tier: 'pro' });
  phone.goOffline();
  await editSection('Broker', { 'MC number': '900106' });
  expect(await screen.findByText('Broker not checked')).toBeOnTheScreen();
  expect(screen.getByText('Take it')).toBeOnTheScreen();
});

test('without Pro, the broker answer is locked', async () => {
  await openEvaluation();
  expect(await screen.findByText(/^Pro checks/)).toBeOnTheScreen();
});

test('one tap makes it a job, with nothing more to enter', async () => {
  await openEvaluation();
  await press('Make it a job');
  expect(await screen.findByLabelText('Expected profit: $1,580.77')).toBeOnTheScreen();
});

test('the job keeps what was entered in the evaluation', async () => {
  const { user } = await openEvaluation({ tier: 'pro' });
  await editSection('Pickup', { Place: 'Waco, TX' });
  await press('Drop');
  await fill('Place', 'Omaha, NE');
  await pickDate('Appointment date', '2027-01-07');
  await press('Update');
  await editSection('Broker', { 'MC number': '900101' });
  await screen.findByText('Broker: no warning signs found');
  await press('Make it a job');
  await screen.findByLabelText(/^Expected profit/);
  expect(await waitUntil(async () => (await user.pullRecords('jobs'))[0])).toMatchObject({
    state: 'planned',
    pickup: 'Waco, TX',
    drop: 'Omaha, NE',
    dropAt: '2027-01-07T14:00:00.000Z',
    brokerMc: '900101',
    brokerName: 'REDBUD LOGISTICS INC',
    rate: '2000.00',
    costSheet: SAMPLE_COST_SHEET,
  });
});

test('going back asks before discarding an edit', async () => {
  await openEvaluation();
  await editSection('Pickup', { Place: 'Waco, TX' });
  await screen.findByText(/Waco, TX/);
  await goBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

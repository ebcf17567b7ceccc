import { toDateTime } from '@haulworthy/domain';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createUser } from '../../dev/backend/apiUser.js';
import { App } from '../../mobile/App.js';
import { PALETTES } from '../../mobile/styles/palettes.js';
import { fill, pickDate, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { createPhone } from '../support/phone.js';

const backend = setUpFlowBackend();
const NOW = '2026-11-10T12:00:00.000Z';
const MOT = {
  type: 'MOT',
  presetCode: 'mot',
  dueDate: '2026-11-30',
  remindDays: [7],
  repeatInterval: 'P1Y',
};
const OVERDUE_MEDICAL = { type: 'medical', dueDate: '2026-11-07', remindDays: [] };

async function launchWithDeadlines(deadlines, { region, permission = 'granted' } = {}) {
  const user = await createUser(backend, { region });
  await user.pushRecords('deadlines', deadlines);
  const phone = await createPhone(backend, { now: NOW });
  const { notifications } = phone.adapters;
  notifications.permission = permission;
  await phone.launchApp();
  await phone.signIn(user);
  return { phone, notifications };
}

const waitForPendingTimes = (notifications, expectedTimes) =>
  waitFor(() => expect(notifications.listPending().map(({ at }) => at)).toEqual(expectedTimes));

/** Signs in on a new phone, and waits until it has scheduled the stored deadline's reminder. */
async function launchWithReminder() {
  const context = await launchWithDeadlines([MOT]);
  await waitForPendingTimes(context.notifications, ['2026-11-23T08:00:00.000Z']);
  return context;
}

async function openMot() {
  await press('Calendar');
  await press('MOT');
}

test('Home shows an overdue deadline in red, and the next one', async () => {
  await launchWithDeadlines([MOT, OVERDUE_MEDICAL]);
  expect(await screen.findByText('Overdue by 3 days')).toHaveStyle({
    color: PALETTES.light.danger,
  });
  expect(screen.getByText('Due in 20 days')).toBeOnTheScreen();
});

test('the calendar lists deadlines by due date', async () => {
  await launchWithDeadlines([MOT, OVERDUE_MEDICAL, { ...MOT, dueDate: '2026-11-10' }]);
  await press('Calendar');
  const badges = await screen.findAllByText(/^(Overdue by|Due) /);
  expect(badges.map(({ props }) => props.children)).toEqual([
    'Overdue by 3 days',
    'Due today',
    'Due in 20 days',
  ]);
});

test('Renewed sets the next date and its reminder', async () => {
  const { notifications } = await launchWithReminder();
  await openMot();
  await press('Renewed');
  await press('Save');
  await waitForPendingTimes(notifications, ['2027-11-23T08:00:00.000Z']);
});

test('Renewed shows the next date after its dialog closes', async () => {
  await launchWithDeadlines([MOT]);
  await openMot();
  await press('Renewed');
  await press('Save');
  await waitFor(() => expect(screen.queryByText('When is it due next?')).toBeNull());
  expect(await screen.findByText('Next due 30 Nov 2027')).toBeOnTheScreen();
});

test('the form warns when every reminder day has passed', async () => {
  await launchWithDeadlines([MOT]);
  await openMot();
  await press('Edit deadline');
  await pickDate('Due date', '2026-11-13');
  expect(await screen.findByText(/These days have passed/)).toBeOnTheScreen();
});

test('closing an edited dialog asks first, and Keep editing keeps the input', async () => {
  const { notifications } = await launchWithReminder();
  await openMot();
  await press('Renewed');
  await pickDate('Next due date', '2027-12-15');
  await press('Close');
  await press('Keep editing');
  await press('Save');
  await waitForPendingTimes(notifications, ['2027-12-08T08:00:00.000Z']);
});

test('an edit replaces the reminder', async () => {
  const { notifications } = await launchWithReminder();
  await openMot();
  await press('Edit deadline');
  await pickDate('Due date', '2026-12-15');
  await press('Save');
  await waitForPendingTimes(notifications, ['2026-12-08T08:00:00.000Z']);
});

test('a delete cancels the reminder', async () => {
  const { notifications } = await launchWithReminder();
  await openMot();
  await press('Delete deadline');
  await press('Delete');
  await waitForPendingTimes(notifications, []);
});

test('signing out cancels the reminders', async () => {
  const { notifications } = await launchWithReminder();
  await press('Settings tab');
  await press('Sign out');
  await press('Sign out');
  await screen.findByText('Stay legal. Get paid.');
  expect(notifications.listPending()).toEqual([]);
});

test('200 deadlines leave only the soonest reminders pending, within the limit of 64', async () => {
  const getDate = (days) => toDateTime(NOW, 'UTC').plus({ days }).toISODate();
  const deadlines = range(200, 0, -1).map((days) => ({
    ...MOT,
    dueDate: getDate(days),
    remindDays: [0],
  }));
  const { notifications } = await launchWithDeadlines(deadlines);
  await waitForPendingTimes(
    notifications,
    range(1, 61).map((days) => `${getDate(days)}T08:00:00.000Z`),
  );
});

test('the USDOT number sets the due date of the MCS-150', async () => {
  await launchWithDeadlines([], { region: 'US' });
  await press('Calendar');
  await press('Add deadline');
  await press('MCS-150 update');
  await fill('USDOT number', 'USDOT 1896');
  await press('Save');
  expect(await screen.findByText('Jun 2027')).toBeOnTheScreen();
});

test('with notifications off, the calendar says so and opens the settings', async () => {
  const { phone } = await launchWithDeadlines([], { permission: 'denied' });
  await press('Calendar');
  await press('Notifications are off');
  expect(phone.adapters.links.openedUrls).toEqual(['app-settings:']);
});

test('allowing notifications shows the reminder of today', async () => {
  const { notifications } = await launchWithDeadlines([{ ...MOT, remindDays: [20] }], {
    permission: 'undetermined',
  });
  await press('Calendar');
  await press('Turn on notifications');
  await waitFor(() => expect(notifications.listDelivered()).toMatchObject([{ title: 'MOT' }]));
});

test('a tapped reminder opens its deadline from a cold start', async () => {
  const { phone, notifications } = await launchWithReminder();
  await phone.killApp();
  phone.adapters.clock.setNow('2026-11-23T09:00:00.000Z');
  notifications.tap(notifications.listDelivered()[0]);
  render(<App adapters={phone.adapters} />);
  expect(await screen.findByRole('button', { name: 'Renewed' })).toBeOnTheScreen();
});

test('a tapped notification opens a tab that another screen covers', async () => {
  const { notifications } = await launchWithDeadlines([]);
  await press('Calendar');
  await act(async () => notifications.tap({ data: { route: 'Settings' } }));
  expect(await screen.findByText('Region and units')).toBeOnTheScreen();
});

test('where Android restricts exact alarms, a time-critical screen leads to the setting', async () => {
  const { notifications } = await launchWithDeadlines([]);
  notifications.restrictsExactAlarms = true;
  await press('Hours tab');
  await press('Alerts may come late');
  expect(notifications.hasOpenedExactAlarmSettings).toBe(true);
});

// Check 7: an insurance deadline due in 7 days with a 7-day reminder gives a notification today.
import { toDateTime, toInstant } from '@haulworthy/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { pickDate, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test.each([
  { region: 'UK_EU', timeZone: 'Europe/London', time: '07:00', expectedTime: '08:00' },
  { region: 'UK_EU', timeZone: 'Europe/London', time: '23:00', expectedTime: '23:00' },
  { region: 'US', timeZone: 'America/Los_Angeles', time: '07:00', expectedTime: '08:00' },
  { region: 'US', timeZone: 'America/Los_Angeles', time: '23:00', expectedTime: '23:00' },
])(
  'added at $time in $timeZone, it notifies once, at $expectedTime today',
  async ({ region, timeZone, time, expectedTime }) => {
    const getInstant = (localTime) =>
      toInstant(toDateTime(`2026-07-14T${localTime}`, timeZone).toMillis());
    const user = await createUser(backend, { region, settings: { timeZone } });
    const phone = await launchSignedIn(backend, user, { now: getInstant(time), timeZone });
    const { listPending, listDelivered } = phone.adapters.notifications;

    await press('Calendar');
    await press('Add deadline');
    await press('Custom deadline');
    await press('Insurance');
    await pickDate('Due date', '2026-07-21');
    // Of the default reminders, this leaves only the one at 7 days.
    await press('30 days');
    await press('1 day');
    await press('Save');
    await screen.findByText('Due in 7 days');
    await waitFor(() => expect([...listPending(), ...listDelivered()]).toHaveLength(1));

    phone.adapters.clock.setNow(getInstant('23:59'));
    await phone.restartApp();
    await phone.waitUntilSynced();
    expect(listDelivered()).toMatchObject([
      {
        at: getInstant(expectedTime),
        title: 'Insurance',
        body: expect.stringContaining('Due in 7 days'),
      },
    ]);
  },
);

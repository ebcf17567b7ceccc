import { screen, waitFor } from '@testing-library/react-native';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { findControl, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchDriver, NOW } from '../support/jobs.js';

const backend = setUpFlowBackend();
const SECOND_ARRIVAL = '2027-01-05T14:05:00.000Z';
const NOTE = { at: SECOND_ARRIVAL, text: 'Sent to door 14' };

/** Two offline phones have each started a clock, and both records have since synced. */
async function stopDuplicatedClock() {
  const job = buildJob({ startedAt: NOW });
  const { user, phone } = await launchDriver(backend, {
    tier: 'pro',
    jobs: [job],
    detentionSessions: [
      buildDetentionSession(job, { arriveAt: NOW }),
      buildDetentionSession(job, { arriveAt: SECOND_ARRIVAL, notes: [NOTE] }),
    ],
  });
  await phone.advanceMinutes(210);
  await press('Stop detention');
  return user;
}

test('one tap stops both clocks', async () => {
  await stopDuplicatedClock();
  expect(await findControl('Start detention')).toBeOnTheScreen();
});

test('the two clocks give one claim to send', async () => {
  await stopDuplicatedClock();
  await press('Money Owed');
  expect(await screen.findByText('1 detention claim not sent yet')).toBeOnTheScreen();
});

test('merging leaves one session with the evidence of both', async () => {
  const user = await stopDuplicatedClock();
  for (const name of ['Detention', /Timed twice/, 'Merge into one', 'Merge']) await press(name);
  expect(await screen.findByLabelText('Claim: $75.00')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await user.pullRecords('detentionSessions')).toMatchObject([
      { arriveAt: NOW, notes: [NOTE] },
    ]),
  );
});

import { buildJob } from '../../dev/seed/jobRecords.js';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import {
  launchDriver,
  NOW,
  readSharedClaim,
  setHourlyRate,
  startDetention,
} from '../support/jobs.js';

const backend = setUpFlowBackend();

test('3 h 30 min of detention with 2 free hours at 50 an hour claims 75.00 in the PDF', async () => {
  const { phone } = await launchDriver(backend, {
    tier: 'pro',
    jobs: [buildJob({ startedAt: NOW })],
  });
  await startDetention();
  await setHourlyRate('50');
  await phone.advanceMinutes(210);
  await press('Stop detention');
  expect(await readSharedClaim(backend, phone)).toContain('Amount due: $75.00');
});

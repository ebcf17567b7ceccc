// The paid screens of a driver whose Pro plan has ended, with a wait that two phones timed.
import { DAY_MS, HOUR_MS, toInstant } from '@haulworthy/domain';
import { createUser } from '../../backend/apiUser.js';
import { buildDetentionSession, buildJob } from '../../seed/jobRecords.js';

async function createExpiredDriver(backend, now) {
  const expiryTime = Date.parse(now) - DAY_MS;
  const getInstant = (hoursBeforeExpiry) => toInstant(expiryTime - hoursBeforeExpiry * HOUR_MS);
  const user = await createUser(backend, { region: 'US' });
  await backend.grantTier(user.id, 'pro', getInstant(0));
  const job = buildJob({ rate: '980.00', startedAt: getInstant(12), closedAt: getInstant(1) });
  await user.pushRecords('jobs', [job]);
  await user.pushRecords(
    'detentionSessions',
    [6, 5.75].map((hours) =>
      buildDetentionSession(job, { arriveAt: getInstant(hours), departAt: getInstant(2) }),
    ),
  );
  return user;
}

export async function runScenario({ backend, openPhone, now }) {
  const { signIn, press, goBack, capture } = await openPhone({ now });
  await signIn(await createExpiredDriver(backend, now));
  await press('Broker Check');
  await capture('expired-broker-check');
  await goBack();
  await press('Detention');
  await capture('expired-detention');
  await press('Timed twice, not counted');
  await capture('expired-detention-duplicate');
  await press('Open the clock that counts');
  await capture('expired-detention-claim', { isFullHeight: true });
}

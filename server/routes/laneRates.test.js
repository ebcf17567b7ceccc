import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { readBody } from '../../dev/backend/apiUser.js';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import { buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

/** Each job has 500 loaded miles. */
function pushJobs(user, jobs) {
  const defaults = {
    rate: '1000.00',
    costSheet: SAMPLE_COST_SHEET,
    closedAt: new Date().toISOString(),
  };
  return user.pushRecords(
    'jobs',
    jobs.map((fields) => buildJob({ ...defaults, ...fields })),
  );
}

async function createFleet(jobs) {
  const owner = await createFleetOwner(backend, { region: 'US' });
  await pushJobs(owner, jobs);
  return owner;
}

/** Returns fleets that have opted in, with rates of 1, 2, 3… dollars a mile to `drop`. */
const createContributors = (fleetCount, drop) =>
  Promise.all(
    range(1, fleetCount + 1).map(async (ratePerMile) => {
      const owner = await createFleet([{ drop, rate: String(ratePerMile * 500) }]);
      readBody(await owner.http.put('/lane-rates/sharing'));
      return owner;
    }),
  );

const getPage = async ({ http }, params) => readBody(await http.get('/lane-rates', { params }));
const getCommunity = async (owner) => (await getPage(owner)).items[0].community;

test('spellings of a lane are merged into one median and range', async () => {
  const owner = await createFleet([
    { pickup: 'Dallas, TX', rate: '1000.00' },
    { pickup: 'dallas tx', rate: '1100.00' },
    { pickup: 'Dallas, Texas 75201', rate: '1500.00' },
  ]);
  const { items } = await getPage(owner);
  assert.deepEqual(
    items.map((lane) => [lane.minRate, lane.medianRate, lane.maxRate]),
    [['2.00', '2.20', '3.00']],
  );
});

test('only delivered, shared, recent jobs with a rate and a distance count', async () => {
  const owner = await createFleet([
    {},
    { isPrivate: true },
    { isCancelled: true },
    { closedAt: undefined },
    { closedAt: '2020-01-01T00:00:00Z' },
    { rate: undefined },
    { costSheet: undefined },
    { costSheet: { ...SAMPLE_COST_SHEET, loadedDist: 0 } },
  ]);
  assert.equal((await getPage(owner)).items[0].jobCount, 1);
});

test('the pages hold every lane once', async () => {
  const owner = await createFleet(range(25).map((index) => ({ drop: `Depot ${index}` })));
  const firstPage = await getPage(owner);
  const lastPage = await getPage(owner, { cursor: firstPage.nextCursor });
  assert.equal(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size, 25);
  assert.equal(lastPage.nextCursor, undefined);
});

test('a lane is found by either end or both', async () => {
  const owner = await createFleet([{ drop: 'Austin, TX' }, { drop: 'Tulsa, OK' }]);
  for (const search of ['aus', 'austin tx', 'Dallas to Austin']) {
    assert.deepEqual(
      (await getPage(owner, { search })).items.map(({ drop }) => drop),
      ['Austin, TX'],
    );
  }
});

test('the community figure needs five fleets that have opted in', async () => {
  await createContributors(4, 'Waco, TX');
  const owner = await createFleet(range(9).map(() => ({ drop: 'waco tx', rate: '5000.00' })));
  assert.equal(await getCommunity(owner), undefined);
  readBody(await owner.http.put('/lane-rates/sharing'));
  assert.deepEqual(await getCommunity(owner), { fleetCount: 5, medianRate: '3.00' });
});

test('opting out withdraws a fleet’s rates at once', async () => {
  const [owner, otherOwner] = await createContributors(5, 'Tyler, TX');
  readBody(await otherOwner.http.delete('/lane-rates/sharing'));
  assert.equal(await getCommunity(owner), undefined);
});

test('the scheduled task adds newer jobs to the community figure', async () => {
  const owners = await createContributors(5, 'Plano, TX');
  await pushJobs(owners[2], [{ drop: 'Plano, TX', rate: '2000.00' }]);
  await backend.runTask('refreshCommunityRates');
  assert.equal((await getCommunity(owners[0])).medianRate, '3.50');
});

test('after expiry, the history stays readable without the community figure', async () => {
  const [owner] = await createContributors(5, 'Paris, TX');
  await backend.query('update entitlements set expires_at = now() where user_id = $1', [owner.id]);
  const [lane] = (await getPage(owner)).items;
  assert.deepEqual([lane.medianRate, lane.community], ['1.00', undefined]);
});

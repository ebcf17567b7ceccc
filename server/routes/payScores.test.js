import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import { rateBrokers } from '../../dev/seed/brokerRatings.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

const buildRatings = (...mcNumbers) => mcNumbers.map((mc) => ({ mc, daysToPay: 40 }));

test('only the fleet’s brokers are listed, the most used first, with everyone’s ratings', async () => {
  const owner = await createFleetOwner(backend, { region: 'US' });
  await rateBrokers(owner, buildRatings('101', '102', '102'));
  await rateBrokers(await createUser(backend), buildRatings('102'));
  await rateBrokers(await createUser(backend), buildRatings('102', '103'));
  const { items } = readBody(await owner.http.get('/pay-scores'));
  assert.deepEqual(
    items.map(({ mc, payScore }) => [mc, payScore.score]),
    [
      ['102', 80],
      ['101', undefined],
    ],
  );
});

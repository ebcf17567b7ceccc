import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

// This multiplier allows one export of each kind.
const owner = await createFleetOwner(await setUpBackend({ RATE_LIMIT_MULTIPLIER: '0.01' }));

for (const path of ['/account/export', '/fleet/audit?kind=repairs&from=2027-01-01&to=2027-01-02']) {
  test(`GET ${path} has a rate limit`, async () => {
    const getStatus = async () => (await owner.http.get(path)).status;
    assert.deepEqual([await getStatus(), await getStatus()], [200, 429]);
  });
}

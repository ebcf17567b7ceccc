import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import {
  createFleet,
  getBody,
  readInvitationCode,
  subtractHours,
} from '../../tests/support/fleet.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();
const { listMessages } = backend.mailServer;

const postInvitations = (owner, emails) => owner.http.post('/fleet/invitations', { emails });

const countDrivers = async (owner) => (await getBody(owner, '/fleet/drivers')).totals.driverCount;

/** Invites `existingUser`, or else an address whose account is created afterwards. */
async function createInvitation(existingUser) {
  const owner = await createFleetOwner(backend);
  const email = existingUser?.email ?? `${randomUUID()}@example.com`;
  readBody(await postInvitations(owner, email.toUpperCase()));
  const code = await readInvitationCode(listMessages, email);
  const user = existingUser ?? (await createUser(backend, { email }));
  const [{ id }] = (await getBody(user, '/fleets')).invitations;
  const postAction = (action, body, caller = user) =>
    caller.http.post(`/invitations/${id}/${action}`, body);
  return { owner, user, id, code, postAction };
}

test('creating a fleet needs the Fleet tier', async () => {
  const user = await createUser(backend, { tier: 'pro' });
  assert.equal((await user.http.post('/fleets', { name: 'Mine' })).status, 403);
});

test('a second POST /fleets renames the same fleet', async () => {
  const owner = await createFleetOwner(backend);
  const { fleet } = readBody(await owner.http.post('/fleets', { name: ' New name ' }));
  assert.deepEqual([fleet.id, fleet.name], [owner.fleet.id, 'New name']);
});

test('a person invited before they had an account joins with the code', async () => {
  const { owner, user, code, postAction } = await createInvitation();
  readBody(await postAction('accept', { code }));
  const { memberships, invitations } = await getBody(user, '/fleets');
  assert.equal(memberships[0].fleetName, 'Northway Haulage');
  assert.deepEqual(invitations, []);
  assert.equal(await countDrivers(owner), 1);
});

test('the code reveals who invites, and shares nothing yet', async () => {
  const { owner, user, code, postAction } = await createInvitation();
  await owner.pushRecords('vehicles', [{ type: 'rigid', reg: 'A1', odometerUnit: 'km' }]);
  assert.equal(readBody(await postAction('verify', { code })).ownerEmail, owner.email);
  assert.equal(await countDrivers(owner), 0);
  assert.deepEqual((await getBody(user, '/shared-vehicles')).vehicles, []);
});

test('the code is of no use to another account', async () => {
  const { code, postAction } = await createInvitation();
  const stranger = await createUser(backend);
  for (const action of ['verify', 'accept', 'decline', 'code']) {
    assert.equal((await postAction(action, { code }, stranger)).status, 404);
  }
});

test('five wrong codes lock the invitation until a new code is sent', async () => {
  const { user, code, postAction } = await createInvitation();
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  for (let index = 0; index < 5; index += 1) await postAction('accept', { code: wrongCode });
  assert.equal((await postAction('accept', { code })).status, 422);

  readBody(await postAction('code'));
  const newCode = await readInvitationCode(listMessages, user.email, 1);
  assert.equal((await postAction('accept', { code: newCode })).status, 204);
});

test('a declined invitation shows as declined and cannot be accepted', async () => {
  const { owner, code, postAction } = await createInvitation();
  readBody(await postAction('decline'));
  assert.equal((await getBody(owner, '/fleet/invitations')).items[0].state, 'declined');
  assert.equal((await postAction('accept', { code })).status, 404);
});

test('a withdrawn invitation cannot be accepted', async () => {
  const { owner, id, code, postAction } = await createInvitation();
  readBody(await owner.http.delete(`/fleet/invitations/${id}`));
  assert.equal((await postAction('accept', { code })).status, 404);
});

test('an expired invitation cannot be accepted', async () => {
  const { id, code, postAction } = await createInvitation();
  await backend.query('update fleet_invitations set expires_at = now() where id = $1', [id]);
  assert.equal((await postAction('accept', { code })).status, 404);
});

test('a driver must leave one fleet before joining another', async () => {
  const { driver } = await createFleet(backend);
  const { code, postAction } = await createInvitation(driver);
  assert.equal((await postAction('accept', { code })).status, 409);
  readBody(await driver.http.delete('/membership'));
  assert.equal((await postAction('accept', { code })).status, 204);
});

test('a pasted list invites each address once and skips members', async () => {
  const { owner, driver } = await createFleet(backend);
  const text = `Email\n"Ann Lee" <ann@example.com>; ANN@example.com,\tbo@example.com\n\n${driver.email}`;
  assert.deepEqual(readBody(await postInvitations(owner, text)), {
    invitedCount: 2,
    memberCount: 1,
  });
});

test('a list with a broken address names it and invites nobody', async () => {
  const owner = await createFleetOwner(backend);
  const { data } = await postInvitations(owner, 'ann@example.com bo@example');
  assert.equal(data.fieldErrors.emails, '"bo@example" is not an email address.');
  assert.deepEqual((await getBody(owner, '/fleet/invitations')).items, []);
});

test('an expired owner reads the dashboard but cannot invite', async () => {
  const { owner } = await createFleet(backend);
  await backend.grantTier(owner.id, 'fleet', subtractHours(1));
  assert.equal(await countDrivers(owner), 1);
  assert.equal((await postInvitations(owner, 'ann@example.com')).status, 403);
});

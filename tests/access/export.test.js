import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../support/fleet.js';
import { CORRECTED_RATE, createScenario, setUpScenarioBackend } from './scenario.js';

const { owner, member, stranger } = await createScenario(await setUpScenarioBackend());

const getExport = async (user) => (await getBody(user, '/account/export')).records;

async function listNames(user, isMatch) {
  const records = await getExport(user);
  return Object.keys(records).filter((name) => isMatch(records[name].length));
}

test("an owner's export has every kind of record but a driver's", async () => {
  assert.deepEqual(await listNames(owner, (count) => count === 0), [
    'memberships',
    'mergedVehicles',
  ]);
});

test("a member's export has every kind of record but an owner's", async () => {
  assert.deepEqual(await listNames(member, (count) => count === 0), [
    'fleet',
    'fleetDrivers',
    'fleetInvitations',
    'fleetVehicles',
    'jobCorrections',
    'invoices',
  ]);
});

test("a new user's export has only their account", async () => {
  assert.deepEqual(await listNames(stranger, (count) => count > 0), ['account']);
});

test('both sides of a conversation are exported', async () => {
  const { messages } = await getExport(member);
  assert.deepEqual(
    messages
      .filter(({ conversationId }) => conversationId === member.conversationId)
      .map(({ isOwn, body }) => [isOwn, body]),
    [
      [false, 'Is it free from Monday?'],
      [true, member.texts.message],
    ],
  );
});

test('an invoice is exported with its lines', async () => {
  const [{ lines }] = (await getExport(owner)).invoices;
  assert.deepEqual(lines, [{ desc: 'Haulage', qty: 1, unit: CORRECTED_RATE }]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uniq } from 'es-toolkit';
import { createApp } from '../../server/app.js';
import { buildRequest, getCaller, getExpectedStatus, ROLES, sendRequest } from './requests.js';
import { formatRowName, ROUTE_TABLE } from './routeTable.js';
import { CORRECTED_RATE, createScenario, setUpScenarioBackend } from './scenario.js';

const backend = await setUpScenarioBackend();
let scenario = await createScenario(backend);

// Who may read a user's values, besides that user.
const DRIVER_READERS = {
  id: ['owner'],
  email: ['owner'],
  name: ['owner'],
  work: ['owner'],
  defect: ['owner', 'member'],
};
const READERS = {
  invited: { email: ['owner'] },
  member: { ...DRIVER_READERS, message: ['invited'] },
  formerMember: DRIVER_READERS,
  owner: { email: ['invited'], defect: ['member'], message: ['invited'] },
};

function listPrivateValues() {
  const userValues = Object.entries(scenario.users).flatMap(([role, user]) => {
    const { public: _publicText, ...texts } = user.texts;
    const values = Object.entries({ id: user.id, email: user.email, ...texts });
    return [
      ...values.map(([kind, value]) => ({
        name: `${role}.${kind}`,
        value,
        readers: [role, ...(READERS[role]?.[kind] ?? [])],
      })),
      { name: `${role}.token`, value: user.token, readers: [] },
      { name: `${role}.pushToken`, value: user.pushToken, readers: [] },
    ];
  });
  return [
    ...userValues,
    { name: 'correctedRate', value: CORRECTED_RATE, readers: ['owner'] },
    { name: 'invitationCode', value: `"${scenario.invitation.code}"`, readers: [] },
    { name: 'secretHash', value: '$argon2', readers: [] },
  ];
}

function listLeaks(role, responseText) {
  const caller = getCaller(scenario, role);
  return listPrivateValues()
    .filter(({ value }) => responseText.includes(value))
    .filter(({ readers }) => !readers.some((reader) => scenario[reader] === caller))
    .map(({ name }) => name);
}

const listRoutes = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : listRoutes(handle),
  );

test('the table has every route of the app', () => {
  assert.deepEqual(
    uniq(ROUTE_TABLE.map(({ route }) => route)).sort(),
    uniq(listRoutes(createApp(backend.dependencies).router)).sort(),
  );
});

test("the member's records would count as a leak in a response to the owner", async () => {
  const responseText = JSON.stringify(await scenario.member.sync([]));
  assert.deepEqual(listLeaks('owner', responseText), ['member.personal']);
});

for (const row of ROUTE_TABLE) {
  test(`${formatRowName(row)} gives each role its status and no private value`, async () => {
    const actual = {};
    const expected = {};
    for (const role of ROLES) {
      const request = await buildRequest(row, scenario, role);
      const { status, data } = await sendRequest(scenario, role, row.route, request);
      actual[role] = { status, leaks: listLeaks(role, data) };
      expected[role] = { status: getExpectedStatus(row, role), leaks: [] };
    }
    if (row.endsScenario) scenario = await createScenario(backend);
    assert.deepEqual(actual, expected);
  });
}

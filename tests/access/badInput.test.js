// FUZZ_RUN_COUNT=500 runs the longest search: a full sync page in each request.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { COLLECTIONS, SINGLETON_ID } from '@haulworthy/domain';
import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { createChange } from '../../dev/backend/apiUser.js';
import { buildRequest, findPermittedRole, sendRequest } from './requests.js';
import { formatRowName, ROUTE_TABLE } from './routeTable.js';
import { createScenario, setUpScenarioBackend } from './scenario.js';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 30);
const PROPERTY_OPTIONS = {
  seed: 9,
  numRuns: RUN_COUNT,
  endOnFailure: true,
  ignoreEqualValues: true,
};

const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  [null],
  [['a'], 'b'],
  {},
  { toString: 1 },
];
const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  "'\\",
  '__proto__',
  'constructor',
  '${path}',
];
const EXTREME_NUMBERS = [0, -1, 0.5, 5e-324, 1e-200, 2 ** 31, 2 ** 53 - 1, 1e308, 'NaN', '1e999'];
const EXTREME_DATES = ['0000-01-01', '1000-01-01', '2027-02-30', '2999-12-31'];
const BAD_VALUES = [
  ...WRONG_TYPES,
  ...BAD_TEXTS,
  ...EXTREME_NUMBERS,
  ...EXTREME_DATES,
  ...EXTREME_DATES.map((date) => `${date}T00:00:00Z`),
  'x'.repeat(10_000),
  '9'.repeat(400),
  Array(600).fill(1),
];
const MALFORMED_BODIES = [
  '{"a":',
  '\0',
  'null',
  '[]',
  `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
];

const backend = await setUpScenarioBackend();
const scenario = await createScenario(backend);

/** Returns the key path of everything inside `value`. The first item stands for its array. */
function listKeyPaths(value) {
  if (!Array.isArray(value) && !isPlainObject(value)) return [];
  return Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(
    ([key, child]) => [[key], ...listKeyPaths(child).map((keyPath) => [key, ...keyPath])],
  );
}

const createMutationArbitrary = (keyPaths) =>
  fc.noBias(fc.tuple(fc.constantFrom(...keyPaths), fc.constantFrom(...BAD_VALUES)));

const applyMutation = (target, [keyPath, value]) => set(cloneDeep(target), keyPath, value);

function listRequestKeyPaths({ route }, { params, query, body }) {
  const listQuery = route.startsWith('GET') ? { cursor: 1, search: '' } : {};
  const keyPaths = listKeyPaths({ params, query: { ...listQuery, ...query }, body });
  return keyPaths.filter((keyPath) => keyPath.length > 1);
}

function assertNoServerError({ status, data, config }) {
  assert.ok(status < 500, `${config.url.slice(0, 200)} returned ${status}: ${data}`);
}

for (const row of ROUTE_TABLE) {
  const role = findPermittedRole(row);

  test(`${formatRowName(row)} refuses a malformed body`, async () => {
    const request = await buildRequest(row, scenario, role);
    for (const text of MALFORMED_BODIES) {
      const { status } = await sendRequest(scenario, role, row.route, {
        ...request,
        body: Buffer.from(text),
        headers: { 'Content-Type': 'application/json' },
      });
      assert.equal(status, 400);
    }
  });

  if (!row.build && !row.route.startsWith('GET')) continue;

  test(`${formatRowName(row)} gives no server error for a bad value`, async () => {
    const request = await buildRequest(row, scenario, role);
    const mutations = createMutationArbitrary(listRequestKeyPaths(row, request));
    const property = fc.asyncProperty(mutations, async (mutation) =>
      assertNoServerError(
        await sendRequest(scenario, role, row.route, applyMutation(request, mutation)),
      ),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
}

test('an oversized body is refused', async () => {
  const body = { name: 'x'.repeat(2 * 1024 * 1024) };
  assert.equal((await scenario.owner.http.post('/fleets', body)).status, 413);
});

test('a coordinate too small for the distance formula counts as zero', async () => {
  const params = { category: 'fuel', lat: 5e-324, lng: 0 };
  assert.equal((await scenario.owner.http.get('/pois', { params })).status, 200);
});

test('a path with invalid percent-encoding is refused', async () => {
  assert.equal((await scenario.owner.http.get('/invoices/%E0%A4%A')).status, 400);
});

const { member } = scenario;
const sampleRecords = {
  ...member.records,
  settings: { id: SINGLETON_ID, ...member.settings },
  vehicles: member.vehicle,
};
let syncCursor = 0;

for (const { name, schema } of COLLECTIONS) {
  test(`each record of ${name} with a bad value gets a result`, async () => {
    const { id, ...record } = sampleRecords[name];
    const emptyFields = Object.fromEntries(Object.keys(schema.fields).map((field) => [field]));
    const buildChange = () =>
      createChange(name, {
        ...emptyFields,
        ...record,
        id: id === SINGLETON_ID ? id : randomUUID(),
      });
    const batches = fc.array(createMutationArbitrary(listKeyPaths(buildChange())), {
      minLength: RUN_COUNT,
      maxLength: RUN_COUNT,
    });
    const property = fc.asyncProperty(batches, async (mutations) => {
      const changes = mutations.map((mutation) => applyMutation(buildChange(), mutation));
      const response = await member.sync(changes, syncCursor);
      syncCursor = response.cursor;
      assert.equal(response.results.length, changes.length);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
  });
}

test("the extreme values that sync accepted do not break the member's summary", async () => {
  await assert.doesNotReject(backend.runTask('refreshDriverSummary', member));
});

test('the extreme values that sync accepted break no read', async () => {
  for (const row of ROUTE_TABLE.filter(({ route }) => route.startsWith('GET'))) {
    const role = findPermittedRole(row);
    const request = await buildRequest(row, scenario, role);
    assertNoServerError(await sendRequest(scenario, role, row.route, request));
  }
});

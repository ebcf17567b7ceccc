import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../dev/backend/apiUser.js';
import { importExamplePlaces } from '../../dev/backend/places.js';
import { createFakeBundledPlaces } from '../../dev/fakes/bundledPlaces.js';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createPlace, encodeTestPlaceFile, RUGBY } from '../../tests/support/places.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { createApiClient } from '../api/client.js';
import { loadPlaceFile, refreshPlaceFile } from './placeFiles.js';

const backend = await setUpBackend();
await importExamplePlaces(backend, [createPlace('fuel', 'Served')]);
const api = createApiClient({ apiUrl: backend.url, token: (await createUser(backend)).token });

function createAdapters() {
  const bundledPlaces = createFakeBundledPlaces();
  const bytes = encodeTestPlaceFile({ places: [createPlace('fuel', 'Bundled')] });
  const file = { builtAt: '2020-01-01T00:00:00.000Z', bytes };
  Object.assign(bundledPlaces.files, { UK_EU: file, US: file });
  return { bundledPlaces, fileSystem: createFakeFileSystem() };
}

async function loadPlaceName(adapters) {
  const placeFile = await loadPlaceFile(adapters, 'UK_EU');
  return placeFile.findNearest({ categories: ['fuel'], position: RUGBY })[0].name;
}

test("the server's newer file replaces the bundled one", async () => {
  const adapters = createAdapters();
  await refreshPlaceFile(adapters, api, 'UK_EU');
  assert.equal(await loadPlaceName(adapters), 'Served');
});

test('an unchanged file is not downloaded again', async () => {
  const adapters = createAdapters();
  await refreshPlaceFile(adapters, api, 'UK_EU');
  assert.equal(await refreshPlaceFile(adapters, api, 'UK_EU'), false);
});

test("an app update's newer file replaces the downloaded one", async () => {
  const adapters = createAdapters();
  await refreshPlaceFile(adapters, api, 'UK_EU');
  adapters.bundledPlaces.files.UK_EU.builtAt = '2999-01-01T00:00:00.000Z';
  assert.equal(await loadPlaceName(adapters), 'Bundled');
});

test('a damaged download gives way to the bundled file, and is downloaded again', async () => {
  const adapters = createAdapters();
  await refreshPlaceFile(adapters, api, 'UK_EU');
  await adapters.fileSystem.writeBytes('places/UK_EU.db', new Uint8Array(9));
  assert.equal(await loadPlaceName(adapters), 'Bundled');
  assert.equal(await refreshPlaceFile(adapters, api, 'UK_EU'), true);
});

test('a full phone keeps its file', async () => {
  const adapters = createAdapters();
  adapters.fileSystem.isFull = true;
  await assert.rejects(refreshPlaceFile(adapters, api, 'UK_EU'), /ENOSPC/);
  assert.equal(await loadPlaceName(adapters), 'Bundled');
});

test('a region that the server has not imported keeps its bundled places', async () => {
  assert.equal(await refreshPlaceFile(createAdapters(), api, 'US'), false);
});

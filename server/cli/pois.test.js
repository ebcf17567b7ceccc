import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { openPlaceFile } from '@haulworthy/domain';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { listNames, RUGBY } from '../../tests/support/places.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const HEADER = 'source_id,category,name,latitude,longitude,phone';
const RUGBY_ROW = '1,fuel,Rugby Fuel,52.37,-1.26,';
const DALLAS_ROW = '2,fuel,Dallas Fuel,32.77,-96.79,';

const backend = await setUpBackend();
const { http } = await createUser(backend);
const directory = await mkdtemp(join(tmpdir(), 'haulworthy-pois-'));
after(() => rm(directory, { recursive: true }));
beforeEach(() => backend.query('truncate poi_sources, pois, place_files'));

async function writeSource(name, rows) {
  const path = join(directory, `${name}.csv`);
  await writeFile(path, [HEADER, ...rows].join('\n'));
  return path;
}

const importSource = async (name, rows, ...options) =>
  backend.runAdmin('import-pois', await writeSource(name, rows), ...options);
const downloadContent = async () =>
  readBody(await http.get('/place-files/UK_EU/content', { responseType: 'arraybuffer' }));
const listStoredNames = async () =>
  listNames(await backend.query('select name from pois order by 1'));

test('a second import writes no row and keeps the place files', async () => {
  const listRowVersions = () =>
    backend.query(`select xmin::text from pois union select xmin::text from poi_sources
                   union select xmin::text from place_files`);
  const paths = [await writeSource('first', [RUGBY_ROW]), await writeSource('second', [RUGBY_ROW])];
  await backend.runAdmin('import-pois', ...paths);
  const expectedVersions = await listRowVersions();
  assert.match(await backend.runAdmin('import-pois', ...paths), /0 added or changed/);
  assert.deepEqual(await listRowVersions(), expectedVersions);
});

test('a site in two sources is served once, and again after the kept source is removed', async () => {
  async function listServedNames() {
    const { places } = readBody(
      await http.get('/pois', { params: { category: 'fuel', ...RUGBY } }),
    );
    const placeFile = openPlaceFile(await downloadContent());
    const filePlaces = placeFile.findNearest({ categories: ['fuel'], position: RUGBY });
    return { query: listNames(places), file: listNames(filePlaces) };
  }
  const fullerPath = await writeSource('fuller', ['9,fuel,Rugby Shell,52.3701,-1.26,01632 960123']);
  await importSource('first', [RUGBY_ROW], fullerPath);
  assert.deepEqual(await listServedNames(), { query: ['Rugby Shell'], file: ['Rugby Shell'] });
  await backend.runAdmin('remove-pois', 'fuller');
  assert.deepEqual(await listServedNames(), { query: ['Rugby Fuel'], file: ['Rugby Fuel'] });
});

test('an unreadable file leaves the files before it unimported', async () => {
  const brokenPath = join(directory, 'broken.json');
  await writeFile(brokenPath, '{"elements": [');
  await assert.rejects(importSource('first', [RUGBY_ROW], brokenPath), /Nothing was imported/);
  assert.deepEqual(await listStoredNames(), []);
});

test('the place file has the GeoNames towns and every credit', async () => {
  await importSource('survey', [RUGBY_ROW], '--attribution', 'Our own survey');
  const { sources, searchTowns } = openPlaceFile(await downloadContent());
  assert.deepEqual(
    sources.map(({ attribution }) => attribution),
    ['Our own survey', 'Town data from GeoNames (geonames.org), filtered'],
  );
  assert.deepEqual(
    ['munchen', 'LODZ'].map((query) => searchTowns(query)[0].name),
    ['München', 'Łódź'],
  );
});

test('export-pois writes the file that the server serves', async () => {
  await importSource('first', [RUGBY_ROW, DALLAS_ROW]);
  await backend.runAdmin('export-pois', directory);
  const manifest = JSON.parse(await readFile(join(directory, 'manifest.json'), 'utf8'));
  assert.deepEqual(manifest.UK_EU, readBody(await http.get('/place-files/UK_EU')).file);
  assert.ok((await readFile(join(directory, 'UK_EU.db'))).equals(await downloadContent()));
});

test('export-pois refuses a region without places', async () => {
  await assert.rejects(backend.runAdmin('export-pois', directory), /UK_EU has no places/);
});

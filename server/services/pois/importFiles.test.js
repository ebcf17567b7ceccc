import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import { runInTemporaryDirectory } from '../../../dev/backend/temporaryFiles.js';
import { listNames } from '../../../tests/support/places.js';
import { setUpBackend } from '../../../tests/support/serverBackend.js';
import { importPoiFiles } from './importFiles.js';

const backend = await setUpBackend();
beforeEach(() => backend.query('delete from poi_sources'));

/** Imports a directory with one file, and returns the lines that the command would print. */
const importRows = (rows, { source = 'uk-osm-fuel', ...options } = {}) =>
  runInTemporaryDirectory(async (directory) => {
    await writeFile(join(directory, `${source}.csv`), ['id,name,lat,lng', ...rows].join('\n'));
    const lines = [];
    const addLine = (line) => lines.push(line.replace(`${directory}/`, ''));
    const allOptions = { category: 'fuel', onProgress: addLine, onWarning: addLine, ...options };
    await importPoiFiles(backend.dependencies.pool, [directory], allOptions);
    return lines;
  });

const listStoredRows = () => backend.query('select id, name from pois order by name');

test('each rejected row is reported with its line and cause, and the rest are imported', async () => {
  assert.deepEqual(await importRows(['1,First,52,-1', '', '2,Bad,north,-1', '1,Again,53,-1']), [
    'uk-osm-fuel.csv line 4: rejected: latitude "north" is not a number from -90 to 90.',
    'uk-osm-fuel.csv line 5: rejected: source_id "1" repeats line 2.',
    'uk-osm-fuel: 1 row accepted, 1 added or changed, 0 removed, 2 rejected, 0 skipped',
  ]);
});

test('a long file reports its progress', async () => {
  const [firstLine] = await importRows(range(10_001).map((id) => `${id},Pump,52,${id / 1000}`));
  assert.equal(firstLine, 'uk-osm-fuel: 10,000 rows so far');
});

test('a changed row keeps its id', async () => {
  await importRows(['1,Old,52,-1']);
  const [{ id }] = await listStoredRows();
  await importRows(['1,New,52.1,-1']);
  assert.deepEqual(await listStoredRows(), [{ id, name: 'New' }]);
});

for (const [prune, expectedNames] of [
  [false, ['Closed', 'Open']],
  [true, ['Open']],
]) {
  test(`with prune ${prune}, a shorter file leaves ${expectedNames.join(' and ')}`, async () => {
    await importRows(['1,Open,52,-1', '2,Closed,53,-1']);
    await importRows(['1,Open,52,-1'], { prune });
    assert.deepEqual(listNames(await listStoredRows()), expectedNames);
  });
}

test('a file with a rejected row cannot prune', async () => {
  await assert.rejects(importRows(['1,Open,52,-1', '2,Bad,,'], { prune: true }), /none rejected/);
});

test('a source without a known credit gets a warning', async () => {
  const [firstLine] = await importRows(['1,Open,52,-1'], { source: 'survey' });
  assert.match(firstLine, /--attribution/);
});

test('a credit outlasts an import that does not repeat it', async () => {
  await importRows(['1,Open,52,-1'], { source: 'survey', attribution: 'Our survey' });
  await importRows(['1,Open,52,-1'], { source: 'survey' });
  assert.deepEqual(await backend.query('select attribution from poi_sources'), [
    { attribution: 'Our survey' },
  ]);
});

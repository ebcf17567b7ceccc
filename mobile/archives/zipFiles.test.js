import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { noop } from 'es-toolkit';
import fc from 'fast-check';
import { createFakeSharing } from '../../dev/fakes/sharing.js';
import { readZipEntries } from '../../tests/support/zip.js';
import { writeZipFiles } from './zipFiles.js';

const { createOutputFile } = createFakeSharing();
const createEntry = (path, byteCount = 1000) => ({ path, bytes: new Uint8Array(byteCount) });
const writeEntries = (entries, options) =>
  writeZipFiles(entries, { createOutputFile, getFileName: String, ...options });
const listPaths = (zipFiles) => zipFiles.map((file) => Object.keys(readZipEntries(file)));

test('any entries can be read back unchanged', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.uint8Array(), { minLength: 1 }),
    async (contents) => {
      const entries = contents.map((bytes, index) => ({ path: `Łódź/${index}.jpg`, bytes }));
      const [zipFile] = await writeEntries(entries);
      assert.deepEqual(Object.entries(readZipEntries(zipFile)), entries.map(Object.values));
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 30 });
});

test('an entry is on disk before the next one is read', async () => {
  let writtenByteCount = 0;
  let byteCountAtSecondRead;
  async function* generateEntries() {
    yield createEntry('a');
    byteCountAtSecondRead = writtenByteCount;
    yield createEntry('b');
  }
  const outputFile = { getUri: noop, appendBytes: (bytes) => (writtenByteCount += bytes.length) };
  await writeEntries(generateEntries(), { createOutputFile: () => outputFile });
  assert.ok(byteCountAtSecondRead > 1000);
});

for (const limits of [{ maxByteCount: 2000 }, { maxEntryCount: 2 }]) {
  test(`another ZIP starts at ${Object.keys(limits)}`, async () => {
    const zipFiles = await writeEntries(
      ['a', 'b', 'c'].map((path) => createEntry(path)),
      { limits },
    );
    assert.deepEqual(listPaths(zipFiles), [['a', 'b'], ['c']]);
  });
}

test('a full disk is reported, and the partial ZIP is removed', async () => {
  const outputFile = {
    remove: mock.fn(),
    appendBytes() {
      throw new Error('ENOSPC');
    },
  };
  await assert.rejects(
    writeEntries([createEntry('a')], { createOutputFile: () => outputFile }),
    /phone may be full/,
  );
  assert.equal(outputFile.remove.mock.callCount(), 1);
});

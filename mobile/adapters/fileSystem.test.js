// jest-expo runs expo-file-system on the in-memory native module that the library ships.
import { fileSystem } from './fileSystem.js';

const BYTES = Uint8Array.of(0, 1, 255);
const readByteList = async (path) => [...(await fileSystem.readBytes(path))];

afterEach(() => fileSystem.removeDirectory('user'));

test('bytes are written into a directory that does not exist yet', async () => {
  await fileSystem.writeBytes('user/file', BYTES);
  expect(await fileSystem.readBase64('user/file')).toBe('AAH/');
});

test('base64 is stored decoded', async () => {
  await fileSystem.writeBase64('user/file', 'AAH/');
  expect(await readByteList('user/file')).toEqual([...BYTES]);
});

test('a copy replaces the file at its path', async () => {
  await fileSystem.writeBytes('user/source', BYTES);
  await fileSystem.writeBytes('user/file', Uint8Array.of(7));
  await fileSystem.copyFromUri('user/file', fileSystem.getUri('user/source'));
  expect(await readByteList('user/file')).toEqual([...BYTES]);
});

test('a failed copy leaves no file at its path', async () => {
  const missingUri = fileSystem.getUri('user/missing');
  await expect(fileSystem.copyFromUri('user/file', missingUri)).rejects.toThrow();
  expect(await fileSystem.exists('user/file')).toBe(false);
});

test('removing a missing file succeeds', async () => {
  await expect(fileSystem.removeFile('user/missing')).resolves.toBeUndefined();
});

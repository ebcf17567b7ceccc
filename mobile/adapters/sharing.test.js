import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing.js';

const mockHandle = { writeBytes: jest.fn(), close: jest.fn() };

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Path {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  Object.assign(Path.prototype, { create: jest.fn(), open: jest.fn(() => mockHandle) });
  return {
    File: Path,
    Directory: Path,
    Paths: { cache: 'file:///cache' },
    FileMode: { Append: 'wa' },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
});

test('bytes are written in append mode', () => {
  const bytes = new Uint8Array([1]);
  sharing.createOutputFile('Export.zip').appendBytes(bytes);
  expect(File.prototype.open).toHaveBeenCalledWith('wa');
  expect(mockHandle.writeBytes).toHaveBeenCalledWith(bytes);
});

test('a failed write closes its handle', () => {
  mockHandle.writeBytes.mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  expect(() => sharing.createOutputFile('Export.zip').appendBytes(new Uint8Array())).toThrow(
    'ENOSPC',
  );
  expect(mockHandle.close).toHaveBeenCalled();
});

test('sharing an output file does not overwrite it', async () => {
  const uri = sharing.createOutputFile('Export.zip').getUri();
  await sharing.shareFile({ fileName: 'Export.zip', mimeType: 'application/zip', uri });
  expect(File.prototype.create).toHaveBeenCalledTimes(1);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/Export.zip', expect.anything());
});

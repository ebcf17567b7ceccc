import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './documentPicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));

test('a cancelled pick gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickFile()).toEqual({});
});

test('a file whose provider reports no size or type gets both', async () => {
  const asset = { uri: 'file:///cache/1', name: 'Policy' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await documentPicker.pickFile()).toEqual({
    ...asset,
    mimeType: 'application/octet-stream',
    byteCount: 2048,
  });
});

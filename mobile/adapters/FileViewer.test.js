import { render, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { FileViewer } from './FileViewer.js';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('./sharing.js', () => ({
  createNamedCopy: async ({ fileName }) => ({
    uri: `file:///cache/${fileName}`,
    contentUri: `content://cache/${fileName}`,
  }),
}));

const FILE = { uri: 'file:///documents/1', fileName: 'CDL.pdf', mimeType: 'application/pdf' };

if (Platform.OS === 'ios') {
  test('a WebView shows a copy with the extension, without running its scripts', async () => {
    render(<FileViewer file={FILE} />);
    const { props } = await screen.findByLabelText('File contents');
    expect(props).toMatchObject({
      source: { uri: 'file:///cache/CDL.pdf' },
      javaScriptEnabled: false,
    });
  });
} else {
  test('another app gets read access to a content URI', async () => {
    const onClose = jest.fn();
    render(<FileViewer file={FILE} onClose={onClose} />);
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://cache/CDL.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('a file that no app can open is reported', async () => {
    const onError = jest.fn();
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    render(<FileViewer file={FILE} onError={onError} />);
    await waitFor(() => expect(onError).toHaveBeenCalled());
  });
}

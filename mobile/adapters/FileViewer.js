import { startActivityAsync } from 'expo-intent-launcher';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Dialog } from '../components/modal/Dialog.js';
import { createNamedCopy } from './sharing.js';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const VIEWER_HEIGHT_FRACTION = 0.7;

/** Shows `file`, `{ uri, fileName, mimeType }`, while mounted. */
export function FileViewer({ file, onError, onClose }) {
  const { height } = useWindowDimensions();
  const [uri, setUri] = useState();

  // The WebView of iOS renders PDFs and office files by their extension. Android needs another app.
  async function showCopy(copy) {
    if (Platform.OS === 'ios') {
      setUri(copy.uri);
      return;
    }
    await startActivityAsync('android.intent.action.VIEW', {
      data: copy.contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
    onClose();
  }

  const openFile = useEffectEvent(() => createNamedCopy(file).then(showCopy).catch(onError));
  useEffect(() => {
    openFile();
  }, []);

  if (!uri) return null;
  return (
    <Dialog title={file.fileName} onClose={onClose}>
      <View style={{ height: height * VIEWER_HEIGHT_FRACTION }}>
        <WebView
          aria-label="File contents"
          source={{ uri }}
          originWhitelist={['file://*']}
          javaScriptEnabled={false}
        />
      </View>
    </Dialog>
  );
}

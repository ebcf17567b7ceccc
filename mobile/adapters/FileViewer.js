import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';
import { Dialog } from '../components/modal/Dialog.js';
import { createNamedCopy, sharing } from './sharing.js';

const VIEWER_HEIGHT_FRACTION = 0.7;

/** Shows `file`, `{ uri, fileName, mimeType }`, while mounted. */
export function FileViewer({ file, onError, onClose }) {
  const { height } = useWindowDimensions();
  const [uri, setUri] = useState();

  // The WebView of iOS renders PDFs and office files, by their extension. Android's does not.
  const openFile = useEffectEvent(async () => {
    try {
      if (Platform.OS === 'ios') return setUri((await createNamedCopy(file)).uri);
      await sharing.shareFile(file);
    } catch (error) {
      onError(error);
    }
    return onClose();
  });
  useEffect(() => {
    openFile();
  }, []);

  if (!uri) return null;
  return (
    <Dialog title={file.fileName} onClose={onClose}>
      <WebView
        source={{ uri }}
        originWhitelist={['file://*']}
        javaScriptEnabled={false}
        style={{ height: height * VIEWER_HEIGHT_FRACTION }}
      />
    </Dialog>
  );
}

import { clock } from '@haulworthy/mobile/adapters/clock.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import paperworkImage from '../assets/paperwork.jpg';
import signatureImage from '../assets/signature.png';
import tyreImage from '../assets/tyre.jpg';
import { decodeDataUri, encodeDataUri } from '../fakes/fileSystem.js';
import { createFakeAdapters } from '../fakes/index.js';
import { DEV_API_PORT } from './ports.js';
import './previewFontScale.js';

const SAMPLE_IMAGES = {
  'paperwork.jpg': paperworkImage,
  'signature.png': signatureImage,
  'tyre.jpg': tyreImage,
};

async function readSampleImage(fileName) {
  const response = await fetch(Asset.fromModule(SAMPLE_IMAGES[fileName]).uri);
  return encodeDataUri(new Uint8Array(await response.arrayBuffer()));
}

// A script that drives the preview sets `previewOptions`, and reads `previewAdapters`.
const { apiUrl = `http://${window.location.hostname}:${DEV_API_PORT}`, now } =
  window.previewOptions ?? {};
const fakeAdapters = createFakeAdapters({
  apiUrl,
  readSampleImage,
  now,
  timeZone: clock.getTimeZone(),
});

/** Downloads the shared file. A PDF is downloaded as the HTML page that the phone would print. */
async function shareFile(file) {
  await fakeAdapters.sharing.shareFile(file);
  const html = fakeAdapters.printer.documents.get(file.uri)?.html;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([html ?? file.content ?? decodeDataUri(file.uri)]));
  link.download = html ? `${file.fileName}.html` : file.fileName;
  link.click();
}

export const adapters = {
  ...fakeAdapters,
  storage: AsyncStorage,
  secureStore: AsyncStorage,
  sharing: { ...fakeAdapters.sharing, shareFile },
};

window.addEventListener('online', adapters.network.emitConnect);
window.previewAdapters = adapters;

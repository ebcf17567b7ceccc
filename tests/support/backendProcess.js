// The child process of a Jest test file: Jest cannot load the server's ES modules itself.
import { get } from 'es-toolkit/compat';
import { startScratchBackend } from '../../dev/backend/index.js';

const backend = await startScratchBackend();
const readPdfText = async (document) =>
  (await import('../../dev/browser/chromium.js')).readPdfText(document);
const callables = { ...backend, readPdfText };

process.on('message', async ({ callId, path, callArguments }) => {
  try {
    process.send({ callId, result: await get(callables, path)(...callArguments) });
  } catch (error) {
    process.send({ callId, errorMessage: error.stack });
  }
});
process.on('disconnect', async () => {
  await backend.stop();
  process.exit();
});
process.send({ url: backend.url });

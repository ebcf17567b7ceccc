import { after } from 'node:test';
import { startScratchBackend } from '../../dev/backend/index.js';

/** Gives a Node test file a real server on a scratch database. */
export async function setUpBackend(variables) {
  const backend = await startScratchBackend(variables);
  after(backend.stop);
  return backend;
}

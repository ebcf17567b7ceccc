import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

/**
 * Gives a Jest test file a real server on a scratch database. `call(path, ...arguments)` calls a
 * function of `startBackend`'s result, such as `call('mailServer.listMessages', email)`.
 */
export function setUpFlowBackend() {
  const replies = new EventEmitter();
  let child;

  async function call(path, ...callArguments) {
    const callId = randomUUID();
    child.send({ callId, path, callArguments });
    const [{ result, errorMessage }] = await once(replies, callId);
    if (errorMessage) throw new Error(errorMessage);
    return result;
  }

  const backend = { call };
  for (const name of ['query', 'grantTier', 'runTask', 'runAdmin', 'readPdfText']) {
    backend[name] = (...callArguments) => call(name, ...callArguments);
  }

  beforeAll(async () => {
    child = fork('tests/support/backendProcess.js', { execArgv: [] });
    const [message] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
    if (!message?.url) throw new Error(`The backend exited with code ${message}.`);
    backend.url = message.url;
    child.on('message', (reply) => replies.emit(reply.callId, reply));
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return backend;
}

import { delay } from 'es-toolkit';

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(25);
  }
  throw new Error(`No truthy result within ${timeoutMs} ms from: ${getValue}`);
}

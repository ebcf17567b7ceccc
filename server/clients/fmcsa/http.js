import pRetry from 'p-retry';

const RETRY_COUNT = 2;
const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;

/** FMCSA gave no usable answer. The message never holds a URL, because a URL holds the key. */
export class FmcsaError extends Error {
  constructor(message, { isRetryable = false } = {}) {
    super(message);
    this.name = 'FmcsaError';
    this.isRetryable = isRetryable;
  }
}

/** Returns `getJson(path, params)`, which resolves to the JSON of a 200 or throws FmcsaError. */
export function createJsonClient({
  serviceName,
  baseUrl,
  headers,
  timeoutMs,
  retryDelayMs,
  signal,
}) {
  async function sendRequest(path, params) {
    // axios loads on first use, because it would slow each start of the server and the CLI.
    const { default: axios } = await import('axios');
    // axios's own timeout does not end a response whose body arrives slowly.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      return await axios.get(path, {
        baseURL: baseUrl,
        params,
        headers,
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
        maxContentLength: MAX_RESPONSE_BYTES,
        maxRedirects: 0,
        validateStatus: null,
      });
    } catch (error) {
      const reason = timeoutSignal.aborted || signal?.aborted ? 'timeout' : error.code;
      throw new FmcsaError(`${serviceName} did not answer: ${reason}`, {
        isRetryable: !signal?.aborted,
      });
    }
  }

  async function requestJson(path, params) {
    const { status, data } = await sendRequest(path, params);
    if (status !== 200) {
      // Socrata answers 202 while a query is still running.
      const isRetryable = status === 202 || status === 429 || status >= 500;
      throw new FmcsaError(`${serviceName} answered HTTP ${status}.`, { isRetryable });
    }
    // The maintenance page is HTML with status 200.
    if (!data || typeof data !== 'object')
      throw new FmcsaError(`${serviceName} did not answer with JSON.`);
    return data;
  }

  return (path, params) =>
    pRetry(() => requestJson(path, params), {
      retries: RETRY_COUNT,
      minTimeout: retryDelayMs,
      randomize: true,
      shouldRetry: ({ error }) => error.isRetryable,
    });
}

import { once } from 'es-toolkit';

const REQUEST_TIMEOUT_MS = 15_000;
// The app creates this Android channel at launch.
const DELIVERY_OPTIONS = { channelId: 'alerts', sound: 'default', priority: 'high' };

// The SDK's error messages quote the response, which can hold push tokens.
function throwRedactedError(error) {
  const reason = [error.statusCode, error.code ?? error.cause?.code].filter(Boolean).join(' ');
  throw new Error(`The request to Expo's push service failed: ${reason || error.name}`);
}

export function createPushClient({ url, accessToken }) {
  // The SDK loads on first use, because it would slow each start of the server and the CLI.
  const loadExpo = once(async () => {
    const { Expo } = await import('expo-server-sdk');
    const { Pool } = await import('undici');
    // The SDK has no option for its address or a timeout. A pool connects only to `url`.
    const httpAgent = new Pool(new URL(url).origin, {
      headersTimeout: REQUEST_TIMEOUT_MS,
      bodyTimeout: REQUEST_TIMEOUT_MS,
    });
    return new Expo({ accessToken, httpAgent });
  });

  /** Returns the message's ticket. */
  async function sendMessage({ token, title, body, data }) {
    const expo = await loadExpo();
    const message = { to: token, title, body, data, ...DELIVERY_OPTIONS };
    const [ticket] = await expo.sendPushNotificationsAsync([message]).catch(throwRedactedError);
    return ticket;
  }

  /** Returns the receipts by id. An id whose receipt is not ready is absent. */
  async function getReceipts(receiptIds) {
    const expo = await loadExpo();
    const receipts = {};
    for (const ids of expo.chunkPushNotificationReceiptIds(receiptIds)) {
      const page = await expo.getPushNotificationReceiptsAsync(ids).catch(throwRedactedError);
      Object.assign(receipts, page);
    }
    return receipts;
  }

  return { sendMessage, getReceipts };
}

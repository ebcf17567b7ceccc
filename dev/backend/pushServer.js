import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import express from 'express';
import { listenOnLoopback } from './listen.js';

const ACCESS_TOKEN = 'stand-in-access-token';
const MAX_MESSAGE_COUNT = 100;
const MAX_RECEIPT_COUNT = 1000;
const MAX_MESSAGE_BYTES = 4096;

const sendError = (response, status, code) =>
  response.status(status).json({ errors: [{ code, message: code }] });

const createFailure = (error) => ({ status: 'error', message: error, details: { error } });

/** Expo's push service on loopback. It keeps the messages that it accepts. */
export async function startPushServer(onMessage) {
  const messages = [];
  const receipts = {};
  const tokenErrors = new Map();
  let outageStatus;

  function acceptMessage(message) {
    const { ticketError, receiptError } = tokenErrors.get(message.to) ?? {};
    if (ticketError) return createFailure(ticketError);
    if (Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES) {
      return createFailure('MessageTooBig');
    }
    const id = randomUUID();
    receipts[id] = receiptError ? createFailure(receiptError) : { status: 'ok' };
    messages.push(message);
    onMessage?.(message);
    return { status: 'ok', id };
  }

  const app = express().use(express.json({ limit: '1mb' }), (request, response, next) => {
    if (outageStatus) return sendError(response, outageStatus, 'INTERNAL_SERVER_ERROR');
    if (request.get('authorization') === `Bearer ${ACCESS_TOKEN}`) return next();
    return sendError(response, 401, 'UNAUTHORIZED');
  });
  app.post('/--/api/v2/push/send', ({ body }, response) => {
    if (body.length > MAX_MESSAGE_COUNT) sendError(response, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    else response.json({ data: body.map(acceptMessage) });
  });
  app.post('/--/api/v2/push/getReceipts', ({ body }, response) => {
    if (body.ids.length > MAX_RECEIPT_COUNT) sendError(response, 400, 'PUSH_TOO_MANY_RECEIPTS');
    else response.json({ data: pick(receipts, body.ids) });
  });
  const { url, stop } = await listenOnLoopback(app);

  return {
    environment: { EXPO_PUSH_URL: url, EXPO_ACCESS_TOKEN: ACCESS_TOKEN },
    stop,
    /** Returns the accepted messages, or only those to the push token `to`. */
    listMessages: (to) => messages.filter((message) => !to || message.to === to),
    /** `errors` is `{ ticketError, receiptError }`, with codes such as "DeviceNotRegistered". */
    setTokenErrors(token, errors) {
      tokenErrors.set(token, errors);
    },
    /** Answers every request with the HTTP `status`, until it is called without one. */
    setOutage(status) {
      outageStatus = status;
    },
  };
}

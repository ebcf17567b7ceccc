import { Logger } from 'graphile-worker';
import pino from 'pino';

// Other properties of an error can hold request bodies, SQL row values or credentials.
const serializeError = ({ name, code, stack }) => ({ name, code, stack });

export const createLogger = (level) => pino({ level, serializers: { error: serializeError } });

/** Adapts `logger` for graphile-worker. The metadata is left out, because it holds task payloads. */
export function createWorkerLogger(logger) {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };
  return new Logger(() => (level, message) => logger[levels[level]](message));
}

import { HttpError } from '../httpError.js';

// SQLSTATE codes for text that PostgreSQL cannot store.
const UNSTORABLE_TEXT_CODES = ['22021', '22P05'];
const FOREIGN_KEY_VIOLATION_CODE = '23503';

function toHttpError(error, request) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.parse.failed')
    return new HttpError(400, 'The body is not valid JSON.');
  if (error.type === 'entity.too.large') {
    return new HttpError(413, `The body is larger than the limit of ${error.limit} bytes.`);
  }
  if (error instanceof URIError)
    return new HttpError(400, 'The path has invalid percent-encoding.');
  // Express marks the other client errors of its own middleware with `expose`.
  if (error.expose) return new HttpError(error.status, error.message);
  if (UNSTORABLE_TEXT_CODES.includes(error.code)) {
    return new HttpError(400, 'The request contains a NUL or broken character.');
  }
  // An account was deleted between this request's check and its write.
  if (error.code === FOREIGN_KEY_VIOLATION_CODE) {
    return new HttpError(409, 'Something that this needs has just been deleted.');
  }
  if (error.code === 'ECONNRESET' && !request.complete) {
    return new HttpError(400, 'The request was cut off.');
  }
  return undefined;
}

export function rejectUnknownRoute(request) {
  throw new HttpError(404, `There is no route ${request.method} ${request.path}.`);
}

export const createErrorHandler = (logger) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const httpError = toHttpError(error, request);
  if (!httpError) {
    // The route pattern is logged instead of the URL, which can hold a position.
    logger.error({ error, method: request.method, route: request.route?.path }, 'Request failed');
    return response.status(500).json({ message: 'Something went wrong on our side. Try again.' });
  }
  const { status, headers = {}, message, fieldErrors } = httpError;
  return response.status(status).set(headers).json({ message, fieldErrors });
};

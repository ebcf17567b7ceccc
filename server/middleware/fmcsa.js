import { HttpError } from '../httpError.js';

/** Answers 503 unless the FMCSA client is configured. */
export const requireFmcsa =
  ({ fmcsaClient }) =>
  (_request, _response, next) => {
    if (!fmcsaClient)
      throw new HttpError(503, 'Live checks are unavailable: FMCSA is not configured.');
    next();
  };

import { API_HEADER, UserError } from '@haulworthy/domain';
import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;
const NO_SIGNAL_MESSAGE = 'No signal — try again';

/** A failed request. `status` is undefined, and `isNoSignal` true, when the server gave no answer. */
export class ApiError extends UserError {
  constructor(message, { status, fieldErrors } = {}) {
    super(message, { fieldErrors });
    this.status = status;
    this.isNoSignal = status === undefined;
  }
}

function checkResponse(response) {
  // A Wi-Fi sign-in page or a proxy can answer in the server's stead, with any status.
  if (!response.headers[API_HEADER]) throw new ApiError(NO_SIGNAL_MESSAGE);
  const { status, data } = response;
  if (status < 400) return response;
  const message = data?.message ?? 'That did not work. Try again.';
  throw new ApiError(message, { status, fieldErrors: data?.fieldErrors });
}

/** Returns an axios instance whose requests reject with ApiError only. */
export function createApiClient({ apiUrl, token, onUnauthorized, signal }) {
  const api = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    signal,
  });
  api.interceptors.response.use(checkResponse, () => {
    throw new ApiError(NO_SIGNAL_MESSAGE);
  });
  api.interceptors.response.use(null, (error) => {
    if (error.status === 401) onUnauthorized?.();
    throw error;
  });
  return api;
}

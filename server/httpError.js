/** An error whose `message` and `fieldErrors` are sent to the client with `status`. */
export class HttpError extends Error {
  constructor(status, message, { fieldErrors, headers } = {}) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.headers = headers;
  }
}

export const createFieldError = (field, message) =>
  new HttpError(422, message, { fieldErrors: { [field]: message } });

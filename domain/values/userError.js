/** An error whose `message` is written for the user. `fieldErrors` maps form fields to messages. */
export class UserError extends Error {
  constructor(message, { fieldErrors, cause } = {}) {
    super(message, { cause });
    this.fieldErrors = fieldErrors;
  }
}

export const createFieldError = (field, message) =>
  new UserError(message, { fieldErrors: { [field]: message } });

export const getErrorMessage = (error) =>
  error instanceof UserError ? error.message : 'Something went wrong. Try again.';

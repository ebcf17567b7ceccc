import { object, string } from 'yup';
import { defineChoice, defineText } from '../values/fields.js';
import { REGIONS } from './regions.js';

export const MIN_PASSWORD_LENGTH = 10;
export const EMAIL_CODE_LENGTH = 8;

export const defineEmail = () =>
  defineText('Email', 254).lowercase().email('Enter an email address such as name@example.com.');

/** A code from an email. Spaces and hyphens are ignored. */
export const defineEmailCode = () =>
  string()
    .label('Code')
    .transform((value) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
    .required()
    .matches(
      new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
      `The code has ${EMAIL_CODE_LENGTH} digits.`,
    );

const email = defineEmail().required();
const password = string()
  .strict()
  .label('Password')
  .required()
  .max(200)
  .test('nul', 'Password contains a NUL character.', (value) => !value?.includes('\0'));
const newPassword = password.min(MIN_PASSWORD_LENGTH);

export const registrationSchema = object({
  email,
  password: newPassword,
  region: defineChoice('Region', REGIONS).required('Choose where you drive.'),
});
export const loginSchema = object({ email, password });
export const resetRequestSchema = object({ email });
export const resetConfirmationSchema = object({
  email,
  code: defineEmailCode(),
  password: newPassword,
});
export const accountDeletionSchema = object({ password });

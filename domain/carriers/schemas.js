import { object } from 'yup';
import {
  defineBoolean,
  defineDate,
  defineInstant,
  defineInteger,
  defineText,
} from '../values/fields.js';
import { defineFmcsaNumber, defineMcNumber } from './numbers.js';

const UK_LICENCE_PATTERN = /^[A-Z]{2}\d{7}$/;

/** Removes the separators from a UK number. Other countries have formats of their own. */
function castLicenceNumber(value) {
  if (typeof value !== 'string') return value;
  const compactNumber = value.toUpperCase().replace(/[\s/-]/g, '');
  return UK_LICENCE_PATTERN.test(compactNumber) ? compactNumber : value.toUpperCase();
}

export const carrierWatchSchema = object({
  number: defineFmcsaNumber('dot'),
  alertsOn: defineBoolean('alertsOn').required(),
});

export const brokerLookupSchema = object({ number: defineFmcsaNumber('mc') });

export const operatorLicenceSchema = object({
  number: defineText('Licence number', 40).transform(castLicenceNumber).required(),
  continuationDate: defineDate('Continuation date').required('Choose the continuation date.'),
});

/** A rating has the id of its job, so a job has at most one. */
export const brokerRatingSchema = object({
  mc: defineMcNumber().required(),
  jobCreatedAt: defineInstant('Job creation time').required(),
  paid: defineBoolean('Paid').required('Choose whether they paid.'),
  daysToPay: defineInteger('Days to pay', 730).when('paid', {
    is: true,
    then: (schema) => schema.required('Enter how many days they took.'),
    otherwise: (schema) =>
      schema.transform(() => null).oneOf([null], 'An unpaid job has no days to pay.'),
  }),
  at: defineInstant('Rating time').required(),
});

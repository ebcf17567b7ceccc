import { object } from 'yup';
import { defineEmailCode } from '../accounts/credentials.js';
import { defineChoice, defineDate, defineMoney, defineText } from '../values/fields.js';
import { countDaysBetween } from '../values/time.js';
import { findEmailListError } from './emailList.js';

const MAX_AUDIT_DAY_COUNT = 460;

export const AUDIT_KIND_LABELS = {
  inspections: 'Inspections',
  repairs: 'Defects and repairs',
  infringements: 'Infringements',
};

export const fleetSchema = object({
  name: defineText('Fleet name', 80)
    .matches(/^.*$/, 'Write the name on one line.')
    .required('Enter the name that your drivers know.'),
});

export const fleetInvitationsSchema = object({
  emails: defineText('Email addresses', 30_000).test('list', (text, { createError }) => {
    const message = findEmailListError(text ?? '');
    return !message || createError({ message: () => message });
  }),
});

export const invitationCodeSchema = object({ code: defineEmailCode() });

/** An empty field leaves the driver's own figure in force. */
export const jobCorrectionSchema = object({
  rate: defineMoney('Rate'),
  costs: defineMoney('Costs'),
});

export const auditRequestSchema = object({
  kind: defineChoice('Records', Object.keys(AUDIT_KIND_LABELS)).required(),
  from: defineDate('From').required(),
  to: defineDate('To')
    .required()
    .test('order', 'The end cannot be before the start.', (to, { parent }) => !(to < parent.from))
    .test(
      'length',
      'Export up to 15 months at a time.',
      (to, { parent }) => !(countDaysBetween(parent.from, to) > MAX_AUDIT_DAY_COUNT),
    ),
});

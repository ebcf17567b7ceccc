import { uniq } from 'es-toolkit';
import { object } from 'yup';
import { defineEmail, defineEmailCode } from '../accounts/credentials.js';
import { defineChoice, defineDate, defineMoney, defineText } from '../values/fields.js';
import { countDaysBetween } from '../values/time.js';

const MAX_INVITATION_COUNT = 200;
const MAX_AUDIT_DAY_COUNT = 460;

export const AUDIT_KIND_LABELS = {
  inspections: 'Inspections',
  repairs: 'Defects and repairs',
  infringements: 'Infringements',
};

const emailSchema = defineEmail().matches(/\.[a-z][a-z0-9-]+$/);

/**
 * Returns the distinct addresses in `text`, a list from a mail app or a spreadsheet. A word without
 * "@", such as a name or a column title, is skipped.
 */
export function listEmailAddresses(text) {
  const words = text.toLowerCase().split(/[\s,;:<>()[\]"“”]+/);
  const addresses = words.filter((word) => word.includes('@'));
  return uniq(addresses.map((address) => address.replace(/^['‘]|['’.]{1,2}$/g, '')));
}

function findEmailListError(text) {
  const addresses = listEmailAddresses(text);
  if (addresses.length === 0) return 'Enter an email address such as name@example.com.';
  if (addresses.length > MAX_INVITATION_COUNT) {
    return `That is ${addresses.length} addresses. Invite up to ${MAX_INVITATION_COUNT} at a time.`;
  }
  const invalidAddress = addresses.find((address) => !emailSchema.isValidSync(address));
  return invalidAddress && `"${invalidAddress.slice(0, 80)}" is not an email address.`;
}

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

import { compact } from 'es-toolkit';
import { object } from 'yup';
import { defineEmail } from '../accounts/credentials.js';
import { defineText } from '../values/fields.js';
import { defineDotNumber } from './numbers.js';
import { formatUsPhone, normalizeUsPhone } from './values.js';

// Anyone can have an address at these domains, so the domain alone proves nothing.
const PUBLIC_MAIL_DOMAIN_PATTERN =
  /^(gmail|googlemail|yahoo|ymail|rocketmail|outlook|hotmail|live|msn|aol|icloud|me|mac|proton|protonmail|pm|gmx|mail|zoho|zohomail|yandex|fastmail|comcast|att|sbcglobal|bellsouth|verizon|cox|charter|earthlink|frontier|windstream|centurylink)\./;

/** The contact details on a load offer. */
export const brokerOfferSchema = object({
  phone: defineText('Phone', 40)
    .transform((value) => (value ? normalizeUsPhone(value) || value : value))
    .matches(/^\d{10}$/, 'Enter the 10 digits of the phone number, with its area code.'),
  email: defineEmail().transform((value) => /<([^<>]+)>$/.exec(value)?.[1] ?? value),
  dotNumber: defineDotNumber(),
});

function isSameSender(offeredEmail, registeredEmail) {
  const registeredDomain = registeredEmail.split('@').at(-1);
  if (PUBLIC_MAIL_DOMAIN_PATTERN.test(registeredDomain)) return offeredEmail === registeredEmail;
  return ['@', '.'].some((separator) => offeredEmail.endsWith(separator + registeredDomain));
}

function compareValues({ offered, registered, isMatch = Object.is, ...names }) {
  if (!offered) return undefined;
  if (!registered) return { ...names, offered, result: 'unregistered' };
  const result = isMatch(offered, registered) ? 'match' : 'mismatch';
  return { ...names, offered, registered, result };
}

/**
 * Returns `{ field, label, offered, registered, result }` for each field that `offer` has.
 * `result` is match, mismatch or unregistered.
 */
export function compareBrokerOffer(offer, { dotNumber, registration }) {
  return compact([
    compareValues({
      field: 'phone',
      label: 'Phone',
      offered: offer.phone && formatUsPhone(offer.phone),
      registered: registration.phone && formatUsPhone(registration.phone),
    }),
    compareValues({
      field: 'email',
      label: 'Email',
      offered: offer.email,
      registered: registration.email,
      isMatch: isSameSender,
    }),
    compareValues({
      field: 'dotNumber',
      label: 'USDOT number',
      offered: offer.dotNumber,
      registered: dotNumber,
    }),
  ]);
}

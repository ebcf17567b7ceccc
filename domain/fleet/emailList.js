import { uniq } from 'es-toolkit';
import { defineEmail } from '../accounts/credentials.js';

const MAX_INVITATION_COUNT = 200;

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

export function findEmailListError(text) {
  const addresses = listEmailAddresses(text);
  if (addresses.length === 0) return 'Enter an email address such as name@example.com.';
  if (addresses.length > MAX_INVITATION_COUNT) {
    return `That is ${addresses.length} addresses. Invite up to ${MAX_INVITATION_COUNT} at a time.`;
  }
  const invalidAddress = addresses.find((address) => !emailSchema.isValidSync(address));
  return invalidAddress && `"${invalidAddress.slice(0, 80)}" is not an email address.`;
}

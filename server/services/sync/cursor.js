// A cursor is 0, or "<version>:<commit id>": the last feed version that the client has read, and
// the user's latest commit at that time.
import { isUuid } from '@haulworthy/domain';
import { createFieldError } from '../../httpError.js';

export const formatCursor = ({ version, commitId }) => (commitId ? `${version}:${commitId}` : 0);

export function parseCursor(cursor) {
  if (cursor === 0) return { version: 0, commitId: null };
  const match = typeof cursor === 'string' && /^(\d{1,15}):(.+)$/.exec(cursor);
  if (match && isUuid(match[2])) return { version: Number(match[1]), commitId: match[2] };
  throw createFieldError('cursor', 'cursor must be 0 or the cursor of an earlier response.');
}

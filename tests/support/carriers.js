import { createUser, readBody } from '../../dev/backend/apiUser.js';

let nextDotNumber = 9910001;

/** Returns a USDOT number that no other firm of this test file has. Its MC number drops the first 9. */
export function createDotNumber() {
  nextDotNumber += 1;
  return String(nextDotNumber);
}

/** Creates a US user who watches `dotNumber`. */
export async function createWatcher(backend, dotNumber, { alertsOn = true } = {}) {
  const user = await createUser(backend, { region: 'US' });
  readBody(await user.http.put('/carrier-watch', { number: dotNumber, alertsOn }));
  return user;
}

/** Dates the stored record of `dotNumber` a day back, so that the next request fetches it again. */
export const expireSnapshot = (backend, dotNumber) =>
  backend.query(
    "update carrier_snapshots set checked_at = checked_at - interval '1 day' where dot_number = $1",
    [dotNumber],
  );

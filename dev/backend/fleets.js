// Arranges fleets for seeds, tests and benchmarks.
import { createUser, readBody } from './apiUser.js';

/** Returns a result of `createUser` with its `fleet`. */
export async function createFleetOwner(
  backend,
  { fleetName = 'Northway Haulage', ...options } = {},
) {
  const owner = await createUser(backend, { tier: 'fleet', ...options });
  const { fleet } = readBody(await owner.http.post('/fleets', { name: fleetName }));
  return { ...owner, fleet };
}

/** Returns `user` with its `membershipId`. It skips the invitation. */
export async function addFleetMember(backend, owner, user, startedAt = new Date().toISOString()) {
  const [{ id }] = await backend.query(
    'insert into fleet_memberships (fleet_id, user_id, started_at) values ($1, $2, $3) returning id',
    [owner.fleet.id, user.id, startedAt],
  );
  await backend.runTask('refreshDriverSummary', { membershipId: id });
  return { ...user, membershipId: id };
}

export const createFleetMember = async (backend, owner, { startedAt, ...options } = {}) =>
  addFleetMember(backend, owner, await createUser(backend, options), startedAt);

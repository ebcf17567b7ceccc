import { queryPage } from '../database/pages.js';
import { queryRow, queryRows } from '../database/queries.js';

// The invitations that the user $1 can answer.
const RECEIVED_CONDITION = `email = (select email from users where id = $1)
  and not is_declined and expires_at > now()`;

/** Renews an earlier invitation, and skips the address of a current member. Returns `{ id }`. */
export const upsertInvitations = (database, fleetId, { emails, lifetimeDays }) =>
  queryRows(
    database,
    `insert into fleet_invitations (fleet_id, email, expires_at)
     select $1, address, now() + make_interval(days => $3) from unnest($2::text[]) as address
     where address not in (select email from fleet_drivers where fleet_id = $1 and ended_at is null)
     order by address
     on conflict (email, fleet_id) do update
     set expires_at = excluded.expires_at, is_declined = false
     returning id`,
    [fleetId, emails, lifetimeDays],
  );

export const listSentInvitations = (database, fleetId, cursor) =>
  queryPage(
    database,
    `select id, email, sequence_number as cursor,
       case when is_declined then 'declined' when expires_at <= now() then 'expired' else 'pending' end
         as state
     from fleet_invitations where fleet_id = $1`,
    [fleetId],
    cursor,
  );

export const listReceivedInvitations = (database, userId) =>
  queryRows(
    database,
    `select invitation.id, name as fleet_name
     from fleet_invitations as invitation join fleets on fleets.id = fleet_id
     where ${RECEIVED_CONDITION} order by sequence_number desc`,
    [userId],
  );

const INVITATION_COLUMNS = `fleet_id, email, code_hash, name as fleet_name,
  (select email from users where id = owner_id) as owner_email`;

/** Returns undefined when the invitation has been answered or withdrawn. */
export const updateInvitationCode = (database, id, codeHash) =>
  queryRow(
    database,
    `update fleet_invitations as invitation set code_hash = $2, attempt_count = 0
     from fleets where fleets.id = fleet_id and invitation.id = $1 and not is_declined
     returning ${INVITATION_COLUMNS}`,
    [id, codeHash],
  );

/** Counts an attempt and returns the invitation, unless it has no attempts left. */
export const countInvitationAttempt = (database, userId, id, maxAttemptCount) =>
  queryRow(
    database,
    `update fleet_invitations as invitation set attempt_count = attempt_count + 1
     from fleets where fleets.id = fleet_id and ${RECEIVED_CONDITION}
       and invitation.id = $2 and attempt_count < $3
     returning ${INVITATION_COLUMNS}`,
    [userId, id, maxAttemptCount],
  );

export const resetInvitationAttempts = (database, id) =>
  database.query('update fleet_invitations set attempt_count = 0 where id = $1', [id]);

export const markInvitationDeclined = (database, id) =>
  database.query(
    'update fleet_invitations set is_declined = true, code_hash = null where id = $1',
    [id],
  );

/** Returns false when the fleet has no such invitation. */
export async function deleteInvitation(database, fleetId, id) {
  const sql = 'delete from fleet_invitations where fleet_id = $1 and id = $2';
  return (await database.query(sql, [fleetId, id])).rowCount === 1;
}

export const deleteInvitationsByEmail = (database, email) =>
  database.query('delete from fleet_invitations where email = $1', [email]);

/** The owner has a month to see that an invitation expired. Then its address is removed. */
export const deleteOldInvitations = (database) =>
  database.query(`delete from fleet_invitations where expires_at < now() - interval '30 days'`);

import { queryRow, queryRows } from '../database/queries.js';

export const findBroker = (database, mc) =>
  queryRow(
    database,
    `select snapshot, shared_contacts,
       least(brokers.checked_at, carrier_snapshots.checked_at) as checked_at
     from brokers join carrier_snapshots using (dot_number) where mc = $1`,
    [mc],
  );

export const upsertBroker = (database, { mc, dotNumber, sharedContacts }) =>
  database.query(
    `insert into brokers (mc, dot_number, shared_contacts) values ($1, $2, $3)
     on conflict (mc) do update set dot_number = $2, shared_contacts = $3, checked_at = now()`,
    [mc, dotNumber, JSON.stringify(sharedContacts)],
  );

/**
 * Returns the ratings that count: those whose job is closed and names the same broker. "Not paid"
 * stops counting when the job is marked paid.
 */
export const listCountedRatings = (database, mcNumbers) =>
  queryRows(
    database,
    `select mc, user_id, paid, days_to_pay from broker_ratings join jobs using (user_id, id)
     where mc = any($1) and broker_mc = mc and state = 'closed' and (paid or paid_on is null)`,
    [mcNumbers],
  );

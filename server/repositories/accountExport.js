// What the server holds of the user $1 besides their synced records. Each query names its columns,
// so that no secret and no other user's account is exported.
import { queryRows } from '../database/queries.js';

const OWNED_FLEET = 'fleet_id = (select id from fleets where owner_id = $1)';

const EXPORT_QUERIES = {
  account: 'select id, email, region, created_at, last_synced_at from users where id = $1',
  subscriptions: `
    select tier, period, expires_at, source from entitlements where user_id = $1 order by tier`,
  purchases: `
    select source, subscription_id, tier, expires_at
    from purchases join store_subscriptions using (source)
    where id = subscription_id and user_id = $1 order by expires_at`,
  carrierWatch: 'select dot_number, alerts_on from carrier_watches where user_id = $1',
  carrierAlerts: `
    select dot_number, changes, created_at from carrier_alerts where user_id = $1 order by id`,
  stopReports: `
    select id, kind, value, height_m, lat, lng, at, expires_at
    from stop_reports where user_id = $1 order by at`,
  stopReportVotes: 'select report_id, vote from stop_report_votes where user_id = $1',
  fuelReports: `
    select place_id, name as place_name, currency, price, observed_at
    from pump_price_reports left join pois on id = place_id
    where user_id = $1 order by observed_at`,
  listings: `
    select id, kind, title, price_per_week, currency, region, town, description, owner_name,
      photo_ids, state, verified, refusal_reason, submitted_at, published_at
    from lease_listings where owner_id = $1 order by creation_number`,
  listingReports: `
    select listing_id, reason, note, reported_at
    from lease_reports where reporter_id = $1 order by reported_at`,
  conversations: `
    select id, listing_id, listing_title, owner_name, requester_name, state,
      exists (
        select from user_blocks where blocker_id = $1 and blocked_id in (owner_id, requester_id)
      ) as is_blocked
    from conversations where $1 in (owner_id, requester_id) order by id`,
  messages: `
    select conversation_id, sender_id = $1 as is_own, body, sent_at
    from conversations join conversation_messages on conversation_id = conversations.id
    where $1 in (owner_id, requester_id) order by sequence_number`,
  memberships: `
    select name as fleet_name, started_at, ended_at
    from fleet_memberships join fleets on fleets.id = fleet_id
    where user_id = $1 order by started_at`,
  mergedVehicles: 'select vehicle_id, fleet_vehicle_id from fleet_vehicle_links where user_id = $1',
  fleet: `
    select id, name, created_at,
      id in (select fleet_id from lane_rate_contributors) as shares_lane_rates
    from fleets where owner_id = $1`,
  fleetDrivers: `
    select name, email, started_at, ended_at
    from fleet_drivers where ${OWNED_FLEET} order by started_at`,
  fleetInvitations: `
    select email, is_declined, expires_at
    from fleet_invitations where ${OWNED_FLEET} order by sequence_number`,
  fleetVehicles: `
    select id, type, reg, vin, retired_at, reading.odometer as reported_odometer,
      reading.odometer_unit as reported_odometer_unit, at as reported_at
    from (select *, id as vehicle_id from fleet_vehicles) as vehicle
    left join fleet_odometers as reading using (fleet_id, vehicle_id)
    where ${OWNED_FLEET} order by reg`,
  jobCorrections: `
    select id as job_id, ref, pickup, "drop", currency, corrected_rate, corrected_costs
    from fleet_jobs where ${OWNED_FLEET} and num_nonnulls(corrected_rate, corrected_costs) > 0
    order by created_at`,
  invoices: `
    select id, number, status, customer_name, reference, currency, net_total, tax_total, total,
      issued_on, due_on, paid_on, lines, details
    from invoices where ${OWNED_FLEET} order by creation_order`,
};

/** Returns `{ [name]: rows }`. */
export async function readAccountExport(database, userId) {
  const records = {};
  for (const [name, sql] of Object.entries(EXPORT_QUERIES)) {
    records[name] = await queryRows(database, sql, [userId]);
  }
  return records;
}

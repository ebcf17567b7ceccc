import { createDefaultSettings } from '@haulworthy/domain';
import { HttpError } from '../httpError.js';
import { findFleetDriver } from '../repositories/fleetMemberships.js';
import { findOwnedFleet } from '../repositories/fleets.js';
import { parseIdParameter } from './input.js';

/**
 * Sets `request.fleet` to the caller's own fleet, or answers 403. It checks no entitlement, because
 * stored data stays readable after expiry; a paid write adds `requireTier`.
 */
export const requireFleetOwner =
  ({ pool }) =>
  async (request, _response, next) => {
    const fleet = await findOwnedFleet(pool, request.userId);
    if (!fleet) throw new HttpError(403, 'Create your fleet first.');
    fleet.timeZone ??= createDefaultSettings(fleet.region).timeZone;
    request.fleet = fleet;
    next();
  };

/** Sets `request.driver` to the current or former membership `:id` of `request.fleet`, or answers 404. */
export const requireFleetDriver =
  ({ pool }) =>
  async (request, _response, next) => {
    request.driver = await findFleetDriver(pool, request.fleet.id, parseIdParameter(request));
    if (!request.driver) throw new HttpError(404, 'This driver is not in your fleet.');
    next();
  };

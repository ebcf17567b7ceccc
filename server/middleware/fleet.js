import { createDefaultSettings } from '@haulworthy/domain';
import { HttpError } from '../httpError.js';
import { findOwnedFleet } from '../repositories/fleets.js';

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

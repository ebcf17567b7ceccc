// `limit` is the attributes of a low bridge, or a driver's report of one.
import { formatClearance, parseHeight } from '../values/height.js';

// Resurfacing, or a trailer that runs empty, can use up a margin of this size.
const TIGHT_MARGIN_M = 0.15;

function getClearanceM({ heightM, signedInches }) {
  if (!signedInches) return heightM;
  return parseHeight(`${Math.floor(signedInches / 12)} ft ${signedInches % 12}`).value;
}

/**
 * Returns 'tooLow', 'unknown', 'tight' or undefined. Undefined does not mean that the vehicle
 * fits: the data can be wrong, and `vehicleHeightM` can be undefined.
 */
export function getBridgeRisk(limit, vehicleHeightM) {
  if (limit.heightIsUpperBound) return 'tooLow';
  const clearanceM = getClearanceM(limit);
  if (clearanceM === undefined) return 'unknown';
  if (clearanceM < vehicleHeightM) return 'tooLow';
  return clearanceM < vehicleHeightM + TIGHT_MARGIN_M ? 'tight' : undefined;
}

/** A band of heights is shown as its lower bound. */
export function formatBridgeLimit(limit, region) {
  const clearanceM = getClearanceM(limit);
  if (clearanceM === undefined) return 'Height unknown';
  const clearance = formatClearance(clearanceM, region);
  if (limit.heightIsUpperBound) return `${clearance} or less`;
  return limit.heightMaxM ? `From ${clearance}` : clearance;
}

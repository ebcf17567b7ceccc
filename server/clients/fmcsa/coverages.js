import { compact } from 'es-toolkit';
import { parseDollars } from './formats.js';

// 49 CFR 387.307(a).
const REQUIRED_BOND_AMOUNT = '75000.00';

// By `ins_type_code`. A trust fund (4) serves as a bond (3).
export const COVERAGE_KINDS = { 1: 'liability', 2: 'cargo', 3: 'bond', 4: 'bond' };

/**
 * Returns the coverages that an authority of `type` needs, from its source's totals. A total that
 * the source leaves out is unknown, and gives no coverage.
 */
export function buildCoverages(type, totals) {
  const { liabilityDollars, requiredDollars, isCargoRequired, hasCargo, hasBond } = totals;
  if (type !== 'carrier') {
    if (hasBond === undefined) return [];
    return [{ kind: 'bond', isOnFile: hasBond, requiredAmount: REQUIRED_BOND_AMOUNT }];
  }
  const amount = parseDollars(liabilityDollars);
  return compact([
    liabilityDollars !== undefined && {
      kind: 'liability',
      isOnFile: Boolean(amount),
      amount,
      requiredAmount: parseDollars(requiredDollars),
    },
    (hasCargo || (isCargoRequired && hasCargo === false)) && { kind: 'cargo', isOnFile: hasCargo },
  ]);
}

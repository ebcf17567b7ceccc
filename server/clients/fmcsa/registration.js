import { normalizeUsPhone } from '@haulworthy/domain';
import { compact } from 'es-toolkit';
import { parseDate, stripZeros } from './formats.js';
import { LEGACY_FREEZE_DATE } from './legacy.js';

const REGISTRATION_STATUSES = { A: 'active', I: 'inactive', P: 'pending' };
const SAFETY_RATINGS = { S: 'satisfactory', C: 'conditional', U: 'unsatisfactory' };

/** Returns undefined for a missing number, and for a filler such as "0000000000". */
export function parsePhone(text = '') {
  const digits = normalizeUsPhone(text);
  return Number(digits) > 0 ? digits : undefined;
}

const formatAddress = (street, city, state, zip) =>
  compact([street, city, compact([state, zip?.replace(/-\d+$/, '')]).join(' ')]).join(', ') ||
  undefined;

export function readCensusRegistration(row, today) {
  const priorDotNumber = stripZeros(row.prior_revoke_dot_number ?? '');
  const namesOtherFirm = priorDotNumber && priorDotNumber !== stripZeros(row.dot_number);
  return {
    source: 'census',
    asOf: today,
    name: row.legal_name,
    tradeName: row.dba_name,
    status: REGISTRATION_STATUSES[row.status_code],
    registrationDate: parseDate(row.add_date),
    phone: parsePhone(row.phone),
    email: row.email_address?.trim().toLowerCase(),
    address: formatAddress(row.phy_street, row.phy_city, row.phy_state, row.phy_zip),
    safetyRating: SAFETY_RATINGS[row.safety_rating],
    safetyRatingDate: parseDate(row.safety_rating_date),
    priorRevokedDotNumber: namesOtherFirm ? priorDotNumber : undefined,
  };
}

export const readQcMobileRegistration = (carrier, today) => ({
  source: 'qcMobile',
  asOf: today,
  name: carrier.legalName,
  tradeName: carrier.dbaName ?? undefined,
  status: REGISTRATION_STATUSES[carrier.statusCode],
  address: formatAddress(carrier.phyStreet, carrier.phyCity, carrier.phyState, carrier.phyZipcode),
  safetyRating: SAFETY_RATINGS[carrier.safetyRating],
  safetyRatingDate: parseDate(carrier.safetyRatingDate),
});

/** Returns the contact details on a firm's authority, for a firm that the census lacks. */
export function readAuthorityRegistration({ motusCarriers, legacyCarriers }, today) {
  const [row] = [...motusCarriers, ...legacyCarriers];
  if (!row) return undefined;
  const isInMotus = motusCarriers.length > 0;
  return {
    source: isInMotus ? 'motus' : 'legacy',
    asOf: isInMotus ? today : LEGACY_FREEZE_DATE,
    name: row.legal_name,
    phone: parsePhone(row.bus_telno),
    address: formatAddress(row.bus_street_po, row.bus_city, row.bus_state_code, row.bus_zip_code),
  };
}

export * from './evaluateLoad.js';
export { formatZonedDayTime } from './hoursAnswer.js';
export {
  convertOfferToTrip,
  createLoadOffer,
  createLoadOfferSchema,
  OFFER_JOB_FIELDS,
  SPEED_UNIT_LABELS,
} from './offer.js';
export * from './planTrip.js';

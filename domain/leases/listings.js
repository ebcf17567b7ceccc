import { mapValues, uniq } from 'es-toolkit';
import { array, object } from 'yup';
import { REGIONS } from '../accounts/regions.js';
import {
  defineBoolean,
  defineChoice,
  defineId,
  defineMoney,
  defineText,
} from '../values/fields.js';
import { CURRENCIES, formatMoney } from '../values/money.js';
import { VEHICLE_TYPE_LABELS } from '../vehicles/index.js';

export const MAX_LISTING_PHOTO_COUNT = 6;

export const LISTING_KIND_LABELS = mapValues(VEHICLE_TYPE_LABELS, (labels) => ({
  ...labels,
  equipment: 'Equipment',
}));

export const LISTING_REPORT_REASON_LABELS = {
  scam: 'Looks like a scam',
  misleading: 'Wrong details',
  unavailable: 'No longer available',
  offensive: 'Offensive',
};

const kind = defineChoice('Type', Object.keys(LISTING_KIND_LABELS.UK_EU));
const region = defineChoice('Region', REGIONS).required();
const currency = defineChoice('Currency', CURRENCIES);

/** What an owner writes. The state and the verified badge are set by an operator only. */
export const listingSchema = object({
  kind: kind.required('Choose a type.'),
  title: defineText('Title', 80).required(),
  pricePerWeek: defineMoney('Price', { max: 100_000 })
    .required()
    .test('positive', 'Price must be more than 0.', (value) => !value || Number(value) !== 0),
  currency: currency.required(),
  region,
  town: defineText('Town', 60).required(),
  description: defineText('Description', 2000).default(null),
  ownerName: defineText('Your name').required(),
  photoIds: array(defineId('Photo').required())
    .label('Photos')
    .max(MAX_LISTING_PHOTO_COUNT)
    .default([])
    .test('unique', 'A photo is listed twice.', (ids) => !ids || uniq(ids).length === ids.length),
});

export const listingFilterSchema = object({
  region,
  kind,
  search: defineText('Search', 80),
  maxPricePerWeek: defineMoney('Highest price'),
  currency: currency.when('maxPricePerWeek', { is: Boolean, then: (schema) => schema.required() }),
  verifiedOnly: defineBoolean('Verified only'),
});

export const listingReportSchema = object({
  reason: defineChoice('Reason', Object.keys(LISTING_REPORT_REASON_LABELS)).required(
    'Choose a reason.',
  ),
  note: defineText('Details', 500),
});

/** A whole price has no decimals: "£450". */
export const formatListingPrice = (price, currencyCode) =>
  formatMoney(price, currencyCode, Number.isInteger(Number(price)) ? 0 : 2);

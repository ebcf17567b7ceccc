import { array, object } from 'yup';
import {
  defineBoolean,
  defineChoice,
  defineDate,
  defineId,
  defineInstant,
  defineInteger,
  defineText,
  defineTimeZone,
} from '../values/fields.js';
import { isInstant } from '../values/time.js';
import { DUTY_STATUSES, QUALIFIERS, RULE_SETS, SHORT_HAUL_LABELS } from './vocabulary.js';

const defineOptionalObject = (schema) => schema.noUnknown().default(undefined);

const isInOrder = (start, end) => !(Date.parse(end) < Date.parse(start));

export const dutyEntrySchema = object({
  status: defineChoice('Status', DUTY_STATUSES).required(),
  start: defineInstant('Start').required(),
  end: defineInstant('End').test({
    name: 'order',
    message: 'The end cannot be before the start.',
    skipAbsent: true,
    test: (end, { parent }) => isInOrder(parent.start, end),
  }),
  statusQualifier: defineChoice('Kind', Object.keys(QUALIFIERS)),
  details: defineOptionalObject(
    object({
      location: defineText('Town'),
      note: defineText('Note', 500),
      // These three are declarations, which cover the whole shift that holds the entry.
      multiManning: defineBoolean('Multi-manning'),
      adverse: defineBoolean('Adverse conditions'),
      shortHaul: defineChoice('Short haul', Object.keys(SHORT_HAUL_LABELS)),
    }),
  ),
});

/** True for what a status tap writes. `dutyEntrySchema` accepts every such entry. */
export const isPlainDutyEntry = ({ status, start, end, ...otherFields }) =>
  DUTY_STATUSES.includes(status) &&
  isInstant(start) &&
  (end === undefined || (isInstant(end) && isInOrder(start, end))) &&
  Object.keys(otherFields).length === 0;

/** Replaces the entry `entryId` with `entry`, adds it if there is none, or removes it. */
export const dutyRevisionSchema = object({
  entryId: defineId('Entry').required(),
  at: defineInstant('Time').required(),
  reason: defineText('Reason', 500).required(),
  entry: defineOptionalObject(dutyEntrySchema),
});

/** Where an entry began. A position arrives after the entry is stored, so it is a record apart. */
export const dutyLocationSchema = object({
  entryId: defineId('Entry').required(),
  at: defineInstant('Time').required(),
  location: defineText('Town').required(),
});

export const ruleChangeSchema = object({
  effectiveFrom: defineInstant('Applies from').required(),
  ruleSet: defineChoice('Rules', Object.keys(RULE_SETS)).required(),
  timeZone: defineTimeZone('Time zone').required(),
  dayStartHour: defineInteger('Day start', 23),
  hasNightWorkAgreement: defineBoolean('Night work agreement'),
  isInternational: defineBoolean('International work'),
  agreedPeriodStart: defineDate('Start of the 26-week period'),
});

/** What the driver declares about the time before `logStart`. */
export const openingBalanceSchema = object({
  logStart: defineInstant('Start of the log').required(),
  dailyRestEnd: defineInstant('End of the last daily rest'),
  weeklyRestEnd: defineInstant('End of the last weekly rest'),
  weeklyRestMinutes: defineInteger('Length of the last weekly rest', 1_000_000),
  reducedRestCount: defineInteger('Reduced daily rests', 3),
  days: array(
    object({
      date: defineDate('Date').required(),
      driveMinutes: defineInteger('Driving', 1440).required(),
      otherMinutes: defineInteger('Other work', 1440).required(),
    })
      .noUnknown()
      .required(),
  )
    .label('Days')
    .max(14)
    .required(),
});

/** The fields of 49 CFR 395.8(d) that entries lack, as certified at `signedAt`. */
export const dailySheetSchema = object({
  date: defineDate('Date').required(),
  signedAt: defineInstant('Time signed').required(),
  driverName: defineText('Your name').required(),
  miles: defineInteger('Miles driven', 2000).required(),
  vehicleNumbers: defineText('Truck and trailer numbers').required(),
  carrier: defineText('Carrier').required(),
  officeAddress: defineText('Main office address', 200).required(),
  coDriver: defineText('Co-driver'),
  shipment: defineText('Shipping documents', 200),
  signatureFileId: defineId('Signature').required(),
});

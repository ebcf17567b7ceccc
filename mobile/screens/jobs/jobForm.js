import { jobSchema } from '@haulworthy/domain';

/** Returns the empty value of each field of JobFields. */
export const getEmptyJobValues = ({ currency, timeZone }) => ({
  pickup: '',
  pickupAt: null,
  pickupTimeZone: timeZone,
  drop: '',
  dropAt: null,
  dropTimeZone: timeZone,
  rate: '',
  currency,
  ref: '',
  brokerName: '',
  brokerMc: '',
  vehicleId: null,
  isPrivate: null,
});

export const jobFormSchema = jobSchema.pick(Object.keys(getEmptyJobValues({})));

/** Without an appointment the driver never chose a time zone, so the default is not stored. */
export const omitUnusedTimeZones = (values) => ({
  ...values,
  pickupTimeZone: values.pickupAt ? values.pickupTimeZone : null,
  dropTimeZone: values.dropAt ? values.dropTimeZone : null,
});

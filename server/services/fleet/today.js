import { toPlainDate } from '@haulworthy/domain';

export const getFleetToday = (fleet) => toPlainDate(new Date().toISOString(), fleet.timeZone);

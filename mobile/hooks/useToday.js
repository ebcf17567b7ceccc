import { toPlainDate } from '@haulworthy/domain';
import { useNow } from './useNow.js';
import { useSettings } from './useSettings.js';

/** Returns the plain date in the home-base time zone. */
export const useToday = () => toPlainDate(useNow(), useSettings().settings.timeZone);

import { selectRoadsideRecords } from '@haulworthy/domain';
import { useClockResult } from './useClockSelector.js';
import { useDefects } from './useDefects.js';
import { useDocuments } from './useDocuments.js';
import { useHoursRules } from './useHoursRules.js';
import { useInspections } from './useInspections.js';
import { useLocalValue } from './useLocalValue.js';
import { useSettings } from './useSettings.js';
import { useVehicles } from './useVehicles.js';

/** The driver's choices of what roadside mode shows, which stay on this phone. */
export function useRoadsideChoices() {
  const [choices = {}, setChoices] = useLocalValue('roadsideChoices');
  return {
    choices,
    setPastDayCount: (pastDayCount) => setChoices({ ...choices, pastDayCount }),
    setDocumentShown: ({ id }, isShown) =>
      setChoices({
        ...choices,
        isShownByDocumentId: { ...choices.isShownByDocumentId, [id]: isShown },
      }),
  };
}

/** Returns the result of `selectRoadsideRecords` for the current truck and trailer. */
export function useRoadsideRecords() {
  const { settings } = useSettings();
  const { currentTruck: truck, currentTrailer: trailer } = useVehicles();
  const { inspections } = useInspections();
  const { defects } = useDefects();
  const { documents } = useDocuments();
  const { rules } = useHoursRules();
  const { choices } = useRoadsideChoices();
  const records = { truck, trailer, inspections, defects, documents };
  return useClockResult((now) =>
    selectRoadsideRecords({ ...records, settings, rules, choices, now }),
  );
}

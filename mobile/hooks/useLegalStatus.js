import { checkLegalStatus } from '@haulworthy/domain';
import { useDeadlines } from './useDeadlines.js';
import { useDefects } from './useDefects.js';
import { useHours } from './useHours.js';
import { useInspections } from './useInspections.js';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';
import { useMembership, useSharedVehicles } from './useSharedVehicles.js';
import { useVehicles } from './useVehicles.js';

/** Returns `isEmployed` and the result of `checkLegalStatus`. It renders the caller as time passes. */
export function useLegalStatus() {
  const { settings } = useSettings();
  const { currentTruck: truck, currentTrailer: trailer } = useVehicles();
  const { inspections } = useInspections();
  const { defects } = useDefects();
  const deadlines = [
    ...useDeadlines().deadlines,
    ...useSharedVehicles().deadlines.map((deadline) => ({ ...deadline, isReadOnly: true })),
  ];
  const documents = useRecords('documents');
  const hours = useHours();
  const membership = useMembership();
  const isEmployed = settings.isEmployed ?? Boolean(membership);
  const records = { truck, trailer, inspections, defects, deadlines, documents };
  return {
    isEmployed,
    ...checkLegalStatus({ ...records, settings, hours, isEmployed, now: hours.now }),
  };
}

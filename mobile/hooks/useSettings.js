import { createDefaultSettings, REGION_TERMS, SINGLETON_ID } from '@haulworthy/domain';
import { useMemo } from 'react';
import { useAuth } from '../context/auth.js';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';

/** `settings` also serves as the `{ region, timeZone }` argument of the date formatters. */
export function useSettings() {
  const { records } = useDatabase();
  const { region } = useAuth().user;
  const [storedSettings] = useRecords('settings');
  const settings = useMemo(
    () => storedSettings ?? createDefaultSettings(region),
    [storedSettings, region],
  );
  const updateSettings = (fields) =>
    records.update('settings', SINGLETON_ID, (stored) => ({ ...(stored ?? settings), ...fields }));
  return { settings, terms: REGION_TERMS[settings.region], updateSettings };
}

import { useMemo } from 'react';
import { listDeadlineNotifications } from '../notifications/deadlineNotifications.js';
import { useDocumentExpiryRepair } from './useDocumentExpiryRepair.js';
import { useRecords } from './useRecords.js';
import { useScheduledNotifications } from './useScheduledNotifications.js';
import { useSettings } from './useSettings.js';
import { useToday } from './useToday.js';

export function useDeadlineReminders() {
  useDocumentExpiryRepair();
  const deadlines = useRecords('deadlines');
  const vehicles = useRecords('vehicles');
  const { settings } = useSettings();
  const today = useToday();
  const notifications = useMemo(
    () => listDeadlineNotifications({ deadlines, vehicles, settings, today }),
    [deadlines, vehicles, settings, today],
  );
  useScheduledNotifications('deadlines', notifications);
}

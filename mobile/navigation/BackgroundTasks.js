import { ErrorBoundary } from 'react-error-boundary';
import { useAutoSync } from '../hooks/useAutoSync.js';
import { useCarrierRefresh } from '../hooks/useCarrierRefresh.js';
import { useDeadlineReminders } from '../hooks/useDeadlineReminders.js';
import { useDetentionNotifications } from '../hooks/useDetentionNotifications.js';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh.js';
import { useFleetRefresh } from '../hooks/useFleetRefresh.js';
import { useHoursNotifications } from '../hooks/useHoursNotifications.js';
import { useNotificationScheduler } from '../hooks/useNotificationScheduler.js';
import { usePhotoRecovery } from '../hooks/usePhotoRecovery.js';
import { usePlacesRefresh } from '../hooks/usePlacesRefresh.js';
import { usePushRegistration } from '../hooks/usePushRegistration.js';

const TASK_HOOKS = [
  useAutoSync,
  usePhotoRecovery,
  useHoursNotifications,
  useDeadlineReminders,
  useDetentionNotifications,
  useNotificationScheduler,
  usePushRegistration,
  useCarrierRefresh,
  useEntitlementRefresh,
  usePlacesRefresh,
  useFleetRefresh,
];

function BackgroundTask({ useTask }) {
  useTask();
  return null;
}

/** The work that runs whichever screen is open. Each task renders, and can fail, by itself. */
export function BackgroundTasks() {
  return TASK_HOOKS.map((useTask, index) => (
    <ErrorBoundary key={index} fallback={null}>
      <BackgroundTask useTask={useTask} />
    </ErrorBoundary>
  ));
}

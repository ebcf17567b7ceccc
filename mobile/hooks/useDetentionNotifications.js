import {
  addMinutes,
  calculateSessionClaim,
  DETENTION_NOTICE_MINUTES,
  formatTime,
  omitDuplicateSessions,
} from '@haulworthy/domain';
import { useRecords } from './useRecords.js';
import { useScheduledNotifications } from './useScheduledNotifications.js';
import { useSettings } from './useSettings.js';

function createNotification(session, region) {
  const { freeEndAt } = calculateSessionClaim(session);
  return {
    id: `${session.id}/${freeEndAt}`,
    at: addMinutes(freeEndAt, -DETENTION_NOTICE_MINUTES),
    expiresAt: freeEndAt,
    title: `Free time ends at ${formatTime(freeEndAt, { region, timeZone: session.timeZone })}`,
    body: `Still waiting at ${session.facility}? Tap to send the broker a detention notice.`,
    route: 'DetentionNotice',
    params: { sessionId: session.id },
  };
}

/** Warns before the free time of each running detention clock ends. */
export function useDetentionNotifications() {
  const { region } = useSettings().settings;
  const sessions = omitDuplicateSessions(useRecords('detentionSessions'));
  const runningSessions = sessions.filter((session) => !session.departAt);
  useScheduledNotifications(
    'detention',
    runningSessions.map((session) => createNotification(session, region)),
  );
}

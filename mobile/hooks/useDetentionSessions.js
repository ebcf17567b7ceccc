import {
  createDetentionSession,
  createFieldError,
  findRunningSession,
  getDetentionSiteFields,
  markDuplicateSessions,
  mergeDuplicateSession,
  toPlainDate,
  UserError,
} from '@haulworthy/domain';
import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { showToast } from './toast.js';
import { useJob } from './useJobs.js';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';

const COLLECTION_NAME = 'detentionSessions';

const toSessionEntry = (record) => ({ collectionName: COLLECTION_NAME, record });

function useMarkedSessions() {
  const storedSessions = useRecords(COLLECTION_NAME);
  return useMemo(() => markDuplicateSessions(storedSessions), [storedSessions]);
}

/** `sessions` are the loaded sessions: recent ones, and all running ones. */
export function useDetentionSessions() {
  const { clock, haptics, location } = useAdapters();
  const { records } = useDatabase();
  const { settings } = useSettings();
  const sessions = useMarkedSessions();

  /** Merges `getFields(storedSession)` into the session. */
  const updateSession = ({ id }, getFields) => records.update(COLLECTION_NAME, id, getFields);

  // Callers do not await this: the time is already stored, and a position can take seconds.
  async function addPosition(session, toFields) {
    const { position } = await location.getPosition();
    if (!position) return;
    await updateSession(session, () => toFields(position)).catch(() =>
      showToast('Your position could not be saved.', 'danger'),
    );
  }

  async function startDetention(job) {
    const now = clock.getNow();
    const [session] = await records.transact(() => {
      const storedSessions = records.list(COLLECTION_NAME);
      if (findRunningSession(storedSessions, job)) {
        throw new UserError('The clock is already running for this job.');
      }
      const phoneTimeZone = clock.getTimeZone();
      const record = createDetentionSession({ job, sessions: storedSessions, now, phoneTimeZone });
      return [toSessionEntry(record)];
    });
    haptics.playSuccess();
    addPosition(session, ({ lat, lng }) => ({ lat, lng }));
  }

  // A second clock that another phone started offline stops too.
  const stopJobClocks = (jobId, departAt) =>
    records.transact(() =>
      records
        .list(COLLECTION_NAME)
        .filter((session) => session.jobId === jobId && !session.departAt)
        .map((session) => toSessionEntry({ ...session, departAt })),
    );

  async function stopDetention(session) {
    await stopJobClocks(session.jobId, clock.getNow());
    haptics.playSuccess();
    addPosition(session, ({ lat, lng }) => ({ departLat: lat, departLng: lng }));
  }

  // The position of a late tap is not where the driver left, so it is removed.
  function correctStop(session, { departAt, correctionReason }) {
    if (Date.parse(departAt) > Date.parse(clock.getNow())) {
      throw createFieldError('departAt', 'That time is in the future.');
    }
    const fields = { departAt, correctionReason, departLat: null, departLng: null };
    return updateSession(session, () => fields);
  }

  const setClaimStatus = (session, claimStatus) =>
    updateSession(session, ({ sentAt, paidOn }) => {
      const now = clock.getNow();
      return {
        claimStatus,
        sentAt: claimStatus === 'draft' ? null : (sentAt ?? now),
        paidOn: claimStatus === 'paid' ? (paidOn ?? toPlainDate(now, settings.timeZone)) : null,
      };
    });

  const mergeDuplicate = ({ id, duplicateOfId }) =>
    records.transact(() => {
      const sessionsById = keyBy(records.list(COLLECTION_NAME), (session) => session.id);
      return [
        mergeDuplicateSession(sessionsById[duplicateOfId], sessionsById[id]),
        { id, deleted: true },
      ].map(toSessionEntry);
    });

  return {
    sessions,
    findRunningSession: (job) => findRunningSession(sessions, job),
    updateSession,
    startDetention,
    stopDetention,
    correctStop,
    setClaimStatus,
    mergeDuplicate,
    changeSite: (session, job, site) =>
      updateSession(session, () => getDetentionSiteFields(job, site, clock.getTimeZone())),
    addNote: (session, text) =>
      updateSession(session, ({ notes }) => ({ notes: [...notes, { at: clock.getNow(), text }] })),
    deleteSession: ({ id }) => records.remove(COLLECTION_NAME, id),
  };
}

/** Returns a loaded session and its job. Either is undefined once it has been deleted. */
export function useDetentionSession(sessionId) {
  const session = useMarkedSessions().find(({ id }) => id === sessionId);
  const { job } = useJob(session?.jobId);
  return { session, job };
}

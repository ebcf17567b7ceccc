import { coversVehicle, createDefects, createInspection, isDraftExpired } from '@haulworthy/domain';
import { compact, isEqual, maxBy, orderBy } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useClockSelector } from './useClockSelector.js';
import { useDriverName, useInspections } from './useInspections.js';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';
import { useSharedVehicles } from './useSharedVehicles.js';
import { useSignedTransaction } from './useSignedTransaction.js';
import { useVehicles } from './useVehicles.js';

/** A slow clock must not date a report inside a membership that has ended, which would share it. */
const clampToMembershipEnd = (instant, memberships) =>
  maxBy(compact([instant, ...memberships.map(({ endedAt }) => endedAt)]), Date.parse);

/** `drafts` are newest first, and `activeDraft` is the newest that has not expired. */
export function useInspectionDrafts() {
  const drafts = orderBy(useRecords('inspectionDrafts'), ['startedAt'], ['desc']);
  const activeDraft = useClockSelector((now) =>
    drafts.find((draft) => !isDraftExpired(draft, now)),
  );
  return { drafts, activeDraft };
}

/** Returns an unsaved draft for `vehicleIds`, which default to the current truck and trailer. */
function useBlankDraft({ vehicleIds: requestedIds, kind = 'pre' }) {
  const { clock } = useAdapters();
  const { region, company } = useSettings().settings;
  const { currentVehicles } = useVehicles();
  const { inspections } = useInspections();
  const driverName = useDriverName();
  const [createdAt] = useState(clock.getNow);
  return useMemo(() => {
    const vehicleIds = requestedIds ?? currentVehicles.map(({ id }) => id);
    const previous = inspections.find((inspection) => coversVehicle(inspection, vehicleIds[0]));
    return {
      region,
      kind,
      createdAt,
      startedAt: createdAt,
      vehicleIds,
      items: [],
      driverName,
      operator: previous?.operator ?? company,
    };
  }, [requestedIds, currentVehicles, inspections, region, kind, createdAt, driverName, company]);
}

/**
 * Resumes the draft `draftId`, or the one for `vehicleIds`, or else starts one. Without either
 * option it resumes the active draft. A new draft is stored at its first edit.
 */
export function useInspectionDraft({ draftId, vehicleIds, kind }) {
  const { records } = useDatabase();
  const transactSigned = useSignedTransaction();
  const { memberships } = useSharedVehicles();
  const { findVehicles } = useVehicles();
  const { drafts, activeDraft } = useInspectionDrafts();
  const blankDraft = useBlankDraft({ vehicleIds, kind });
  const [id] = useState(() => {
    if (draftId) return draftId;
    if (activeDraft && !vehicleIds) return activeDraft.id;
    const match = drafts.find((draft) => isEqual(draft.vehicleIds, blankDraft.vehicleIds));
    return match?.id ?? createUuid();
  });
  const storedDraft = drafts.find((draft) => draft.id === id);
  const [wasStored, setWasStored] = useState(false);
  if (storedDraft && !wasStored) setWasStored(true);

  /** `getFields` gets the draft after all earlier edits, so edits in quick succession all apply. */
  const updateDraft = useCallback(
    (getFields) =>
      records.update('inspectionDrafts', id, (draft = blankDraft) => ({
        ...draft,
        ...getFields(draft),
      })),
    [records, id, blankDraft],
  );

  /** Replaces the draft with a report and its defects, and returns the report's id. */
  async function signDraft(draft, { signature, position }) {
    const inspectionId = createUuid();
    const vehicles = findVehicles(draft.vehicleIds);
    await transactSigned(signature, ({ signatureFileId, at }) => {
      const inspection = createInspection({
        id: inspectionId,
        draft,
        vehicles,
        position,
        signatureFileId,
        now: clampToMembershipEnd(at, memberships),
      });
      // Another phone can delete the draft while the driver is signing.
      const hasDraft = records.list('inspectionDrafts').some((stored) => stored.id === id);
      return [
        ...createDefects(inspection).map((record) => ({ collectionName: 'defects', record })),
        { collectionName: 'inspections', record: inspection },
        ...(hasDraft
          ? [{ collectionName: 'inspectionDrafts', record: { id, deleted: true } }]
          : []),
      ];
    });
    return inspectionId;
  }

  return {
    draftId: id,
    draft: storedDraft ?? blankDraft,
    isStored: Boolean(storedDraft),
    isDeleted: wasStored && !storedDraft,
    updateDraft,
    signDraft,
    discardDraft: () => records.remove('inspectionDrafts', id),
  };
}

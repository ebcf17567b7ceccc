import { findSnapshotTrigger, getLiveReading } from '@haulworthy/domain';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from './toast.js';
import { useAction } from './useAction.js';
import { useObdSnapshots } from './useObdSnapshots.js';

/** Saves a snapshot whenever the active codes in a dongle session differ from the last saved. */
export function useAutomaticSnapshots(vehicleId, { liveData, hasFullRound }) {
  const { snapshots, saveSnapshot } = useObdSnapshots(vehicleId);
  const trigger = hasFullRound ? findSnapshotTrigger(liveData, snapshots) : undefined;
  const codesKey = getLiveReading(liveData, 'codes').value?.join();
  const latestSnapshotId = snapshots[0]?.id;

  const { run } = useAction(async () => {
    await saveSnapshot(liveData, trigger);
    if (trigger === 'new_code') showToast('New fault saved to the history', 'primary');
  });
  const saveDueSnapshot = useEffectEvent(run);
  useEffect(() => {
    if (trigger) saveDueSnapshot();
  }, [trigger, codesKey, latestSnapshotId]);
}

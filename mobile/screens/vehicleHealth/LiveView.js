import { getLiveReading } from '@haulworthy/domain';
import { Button, Card, Screen } from '../../components/ui/index.js';
import { showToast } from '../../hooks/toast.js';
import { useAutomaticSnapshots } from '../../hooks/useAutomaticSnapshots.js';
import { useDongleSession } from '../../hooks/useDongleSession.js';
import { useObdSnapshots } from '../../hooks/useObdSnapshots.js';
import { useSettings } from '../../hooks/useSettings.js';
import { describeHealth } from './describeHealth.js';
import { DongleRow } from './DongleRow.js';
import { FaultCard } from './FaultCard.js';
import { HistoryRow } from './HistoryRow.js';
import { ReadingsCard } from './ReadingsCard.js';
import { StatusBanner } from './StatusBanner.js';
import { VerdictCard } from './VerdictCard.js';

const WRONG_DONGLE_STATUSES = ['incompatible', 'no_j1939'];

/** The page of a vehicle that has a paired dongle. */
export function LiveView({ vehicle, header, onPair }) {
  const { settings } = useSettings();
  const { saveSnapshot } = useObdSnapshots(vehicle.id);
  const session = useDongleSession(vehicle.id);
  useAutomaticSnapshots(vehicle.id, session);

  const getReading = (name) => getLiveReading(session.liveData, name);
  const codeReading = getReading('codes');
  const lampReading = getReading('lamps');
  const lamps = lampReading.state === 'current' ? lampReading.value : undefined;
  const health = describeHealth({ codes: codeReading.value, lamps }, settings.region);
  const hasVerdict =
    session.status === 'live' && ['current', 'missing'].includes(codeReading.state);

  async function saveManualSnapshot() {
    await saveSnapshot(session.liveData, 'manual');
    showToast('Snapshot saved');
  }

  const footer = WRONG_DONGLE_STATUSES.includes(session.status) ? (
    <Button label="Pair another dongle" icon="bluetooth" onPress={onPair} />
  ) : (
    <Button
      label="Save snapshot"
      icon="bookmark-outline"
      disabled={!session.hasFullRound}
      onPress={saveManualSnapshot}
    />
  );
  return (
    <Screen footer={footer}>
      {header}
      <StatusBanner status={session.status} />
      {hasVerdict && <VerdictCard health={health} lamps={lamps} />}
      <ReadingsCard vehicle={vehicle} getReading={getReading} />
      {health.faults.map((fault) => (
        <FaultCard key={fault.code} fault={fault} isStale={codeReading.state === 'stale'} />
      ))}
      <Card>
        <HistoryRow vehicle={vehicle} />
        <DongleRow vehicle={vehicle} />
      </Card>
    </Screen>
  );
}

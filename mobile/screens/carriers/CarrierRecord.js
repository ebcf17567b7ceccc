import { formatDocket, listCarrierFacts, summarizeCarrier } from '@haulworthy/domain';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button, Card, QueryState, Screen } from '../../components/ui/index.js';
import { AlertsCard } from './AlertsCard.js';
import { FactList } from './FactList.js';
import { FirmSummary } from './FirmSummary.js';
import { FmcsaLink } from './FmcsaLink.js';

export function CarrierRecord({ watch, query, onAlertsChange, onRemove }) {
  const confirm = useConfirm();
  const { snapshot, dotNumber } = watch;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove USDOT ${dotNumber}?`,
      message: 'Its alerts stop and their history is deleted. You can then enter another number.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await onRemove();
  }

  return (
    <Screen>
      <QueryState query={query} />
      <FirmSummary
        record={watch}
        summary={summarizeCarrier(snapshot)}
        numbers={[`USDOT ${dotNumber}`, ...snapshot.dockets.map(formatDocket)]}
      />
      <Card title="On file with FMCSA">
        <FactList facts={listCarrierFacts(snapshot)} snapshotDate={snapshot.asOf} />
        <FmcsaLink kind="dot" digits={dotNumber} />
      </Card>
      <AlertsCard alerts={watch.alerts} alertsOn={watch.alertsOn} onChange={onAlertsChange} />
      <Button label="Remove this number" variant="text" onPress={confirmRemoval} />
    </Screen>
  );
}

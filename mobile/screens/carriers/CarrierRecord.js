import { formatDocket, listCarrierFacts, summarizeCarrier } from '@haulworthy/domain';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { Card, QueryState, Screen } from '../../components/ui/index.js';
import { AlertsCard } from './AlertsCard.js';
import { FactList } from './FactList.js';
import { FirmSummary } from './FirmSummary.js';
import { FmcsaLink } from './FmcsaLink.js';

export function CarrierRecord({ watch, query, onAlertsChange, onRemove }) {
  const { snapshot, dotNumber } = watch;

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
      <ConfirmButton
        label="Remove this number"
        variant="text"
        confirmation={{
          title: `Remove USDOT ${dotNumber}?`,
          message:
            'Its alerts stop and their history is deleted. You can then enter another number.',
          confirmLabel: 'Remove',
          isDestructive: true,
        }}
        onConfirm={onRemove}
      />
    </Screen>
  );
}

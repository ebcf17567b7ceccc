import {
  addDraftDefectNote,
  CHECKLISTS,
  FAULT_URGENCY_LABELS,
  formatDateTime,
  isDefectItem,
} from '@haulworthy/domain';
import { AppText, Badge, Button, Card, ListRow } from '../../../components/ui/index.js';
import { useObdSuggestions } from '../../../hooks/useObdSuggestions.js';
import { useSettings } from '../../../hooks/useSettings.js';

const formatFaultNote = ({ code, meaning }) => `${meaning} (${code})`;

/** Offers each active fault code of `truck` as a defect. */
export function FaultSuggestions({ draft, truck, onEdit }) {
  const { settings } = useSettings();
  const { faults, faultsAt } = useObdSuggestions(truck.id);
  if (faults.length === 0) return null;

  const isAdded = (fault) =>
    draft.items.some((item) => isDefectItem(item) && item.note?.includes(`(${fault.code})`));

  function addFault(fault) {
    const fields = { note: formatFaultNote(fault), vehicleId: truck.id };
    return onEdit((stored) =>
      addDraftDefectNote(stored, CHECKLISTS[draft.region].faultItemCode, fields),
    );
  }

  return (
    <Card title="Fault codes">
      <AppText variant="caption" color="muted">
        From your dongle, {formatDateTime(faultsAt, settings)}
      </AppText>
      {faults.map((fault) => (
        <ListRow
          key={fault.code}
          title={fault.meaning}
          subtitle={`${FAULT_URGENCY_LABELS[fault.urgency]} · ${fault.code}`}
          trailing={
            isAdded(fault) ? (
              <Badge tone="success" label="Added" />
            ) : (
              <Button
                label="Add"
                aria-label={`Add ${fault.code} as a defect`}
                variant="secondary"
                onPress={() => addFault(fault)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}

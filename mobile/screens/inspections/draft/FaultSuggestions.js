import {
  addDraftDefectNote,
  FAULT_URGENCY_LABELS,
  formatDateTime,
  isDefectItem,
} from '@haulworthy/domain';
import { useState } from 'react';
import { Dialog } from '../../../components/modal/Dialog.js';
import { AppText, Badge, Button, Card, ListRow } from '../../../components/ui/index.js';
import { useObdSuggestions } from '../../../hooks/useObdSuggestions.js';
import { useSettings } from '../../../hooks/useSettings.js';

const formatFaultNote = ({ code, meaning }) => `${meaning} (${code})`;

/** Offers each active fault code of `truck` as a defect, under an item that the driver chooses. */
export function FaultSuggestions({ draft, truck, checklistItems, onEdit }) {
  const { settings } = useSettings();
  const { faults, faultsAt } = useObdSuggestions(truck.id);
  const [selectedFault, setSelectedFault] = useState();
  if (faults.length === 0) return null;

  const isAdded = (fault) =>
    draft.items.some((item) => isDefectItem(item) && item.note?.includes(`(${fault.code})`));

  function addFault(code) {
    const note = formatFaultNote(selectedFault);
    setSelectedFault(undefined);
    onEdit((stored) => addDraftDefectNote(stored, code, { note, vehicleId: truck.id }));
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
                onPress={() => setSelectedFault(fault)}
              />
            )
          }
        />
      ))}
      {selectedFault && (
        <Dialog title="Add as a defect under" onClose={() => setSelectedFault(undefined)}>
          {checklistItems
            .filter(({ vehicles }) => vehicles.includes(truck))
            .map(({ code, label }) => (
              <ListRow key={code} title={label} onPress={() => addFault(code)} />
            ))}
        </Dialog>
      )}
    </Card>
  );
}

import {
  CHECKLISTS,
  findDraftItem,
  isTruck,
  listChecklistItems,
  listDraftErrors,
  summarizeDefects,
  updateDraftItem,
} from '@haulworthy/domain';
import { useCallback, useRef, useState } from 'react';
import { AppText, Button, Screen, Stack } from '../../../components/ui/index.js';
import { showErrorToast } from '../../../hooks/toast.js';
import { useDefects } from '../../../hooks/useDefects.js';
import { useLatestOdometer } from '../../../hooks/useInspections.js';
import { useVehicles } from '../../../hooks/useVehicles.js';
import { SPACING } from '../../../styles/theme.js';
import { OutstandingDefects } from '../OutstandingDefects.js';
import { ChecklistItem } from './ChecklistItem.js';
import { DiscardDraftButton } from './DiscardDraftButton.js';
import { DraftDetails } from './DraftDetails.js';
import { DraftVehicles } from './DraftVehicles.js';
import { FaultSuggestions } from './FaultSuggestions.js';
import { SignFooter } from './SignFooter.js';
import { useOdometerConfirmation } from './useOdometerConfirmation.js';

/** The checklist. Each edit is saved at once, and Sign calls `onComplete` with the stored draft. */
export function DraftForm({ draftId, draft, isStored, updateDraft, discardDraft, onComplete }) {
  const vehicles = useVehicles().findVehicles(draft.vehicleIds);
  const truck = vehicles.find(isTruck);
  const defects = useDefects().defects.filter(({ vehicleId }) =>
    draft.vehicleIds.includes(vehicleId),
  );
  const lastReading = useLatestOdometer(truck);
  const confirmOdometer = useOdometerConfirmation(lastReading);
  const scrollRef = useRef();
  const offsetsRef = useRef(new Map());
  const [markedField, setMarkedField] = useState();

  const checklistItems = listChecklistItems(draft.region, vehicles, draft.items);
  const { otherItem } = CHECKLISTS[draft.region];
  const offersOtherDefect =
    otherItem && vehicles.length > 0 && !checklistItems.some(({ code }) => code === otherItem.code);
  const { openDefects } = summarizeDefects(defects);
  const errors = listDraftErrors(draft, vehicles, defects);
  const getError = (field) =>
    field === markedField ? errors.find((error) => error.field === field)?.message : undefined;

  // `useAction` would ignore a tap while the previous one is being saved.
  const editDraft = useCallback(
    (getFields) => updateDraft(getFields).catch(showErrorToast),
    [updateDraft],
  );

  const addOtherDefect = () =>
    editDraft((stored) => updateDraftItem(stored, otherItem.code, () => ({ result: 'defect' })));

  const saveOffset = (name, event) => offsetsRef.current.set(name, event.nativeEvent.layout.y);

  function showField(field) {
    const offset = offsetsRef.current.get(field) ?? offsetsRef.current.get('details');
    scrollRef.current.scrollTo({ y: offset - SPACING.md });
    setMarkedField(field);
  }

  async function completeDraft() {
    // An empty edit resolves after the edits that are still being saved.
    const storedDraft = await updateDraft(() => ({}));
    if (await confirmOdometer(storedDraft)) onComplete(storedDraft);
    else showField('odometer');
  }

  const footer = (
    <SignFooter
      answeredCount={checklistItems.filter(({ code }) => findDraftItem(draft, code)).length}
      itemCount={checklistItems.length}
      error={errors[0]}
      onShowError={() => showField(errors[0].field)}
      onSign={completeDraft}
    />
  );
  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <Stack onLayout={(event) => saveOffset('vehicles', event)}>
        <DraftVehicles draft={draft} vehicles={vehicles} onEdit={editDraft} />
        <OutstandingDefects defects={defects} />
        {truck && <FaultSuggestions draft={draft} truck={truck} onEdit={editDraft} />}
      </Stack>
      {checklistItems.map(({ section, ...checklistItem }, index) => (
        <Stack
          key={checklistItem.code}
          gap="sm"
          onLayout={(event) => saveOffset(checklistItem.code, event)}
        >
          {section !== checklistItems[index - 1]?.section && (
            <AppText variant="heading" role="heading">
              {section}
            </AppText>
          )}
          <ChecklistItem
            draftId={draftId}
            number={index + 1}
            checklistItem={checklistItem}
            item={findDraftItem(draft, checklistItem.code)}
            hasOpenDefect={openDefects.some(({ itemCode }) => itemCode === checklistItem.code)}
            error={getError(checklistItem.code)}
            onEdit={editDraft}
          />
        </Stack>
      ))}
      {offersOtherDefect && (
        <Button
          label="Report something else"
          icon="add"
          variant="secondary"
          onPress={addOtherDefect}
        />
      )}
      <Stack onLayout={(event) => saveOffset('details', event)}>
        {vehicles.length > 0 && (
          <DraftDetails
            draft={draft}
            truck={truck}
            lastReading={lastReading}
            getError={getError}
            onEdit={editDraft}
          />
        )}
        {isStored && <DiscardDraftButton onDiscard={discardDraft} />}
      </Stack>
    </Screen>
  );
}

import {
  formatDateTime,
  formatRegistrations,
  getDriverDeclaration,
  isDefectItem,
  isDraftExpired,
  REGION_TERMS,
  restartDraft,
} from '@haulworthy/domain';
import { upperFirst } from 'es-toolkit';
import { useLayoutEffect, useState } from 'react';
import { SignatureForm } from '../../components/form/SignatureForm.js';
import { EmptyState, Screen } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useInspectionDraft } from '../../hooks/useInspectionDrafts.js';
import { useClockSelector } from '../../hooks/useClockSelector.js';
import { useReportPosition } from '../../hooks/useReportPosition.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { DiscardDraftButton } from './draft/DiscardDraftButton.js';
import { DraftForm } from './draft/DraftForm.js';

function ExpiredDraft({ kind, draft, isStored, updateDraft, discardDraft }) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  return (
    <Screen>
      <EmptyState
        icon="time-outline"
        title={`This ${REGION_TERMS[draft.region].inspection} is out of date`}
        message={`You started it on ${formatDateTime(draft.startedAt, settings)}. Check each item again. Defects and their photos are kept.`}
        actionLabel="Start again"
        onAction={() =>
          updateDraft((stored) => restartDraft(stored, { kind, now: clock.getNow() }))
        }
      />
      {isStored && <DiscardDraftButton onDiscard={discardDraft} />}
    </Screen>
  );
}

function InspectionSteps({ navigation, params }) {
  const { signDraft, isDeleted, ...editor } = useInspectionDraft(params);
  const { findVehicles } = useVehicles();
  const { position, refreshPosition } = useReportPosition();
  const [completedDraft, setCompletedDraft] = useState();
  const isExpired = useClockSelector((now) => isDraftExpired(editor.draft, now));
  const isSigning = useClockSelector(
    (now) => Boolean(completedDraft) && !isDraftExpired(completedDraft, now),
  );

  function openSignature(draft) {
    refreshPosition();
    setCompletedDraft(draft);
  }

  if (isSigning) {
    return (
      <SignatureForm
        title={formatRegistrations(findVehicles(completedDraft.vehicleIds))}
        declaration={getDriverDeclaration(completedDraft.items.some(isDefectItem))}
        signerName={completedDraft.driverName.trim()}
        onSign={(signature) => signDraft(completedDraft, { signature, position })}
        onDone={(inspectionId) => navigation.replace('Report', { inspectionId })}
        onBack={() => setCompletedDraft(undefined)}
      />
    );
  }
  if (isDeleted) {
    return (
      <Screen>
        <EmptyState icon="clipboard-outline" title="This draft has been signed or discarded" />
      </Screen>
    );
  }
  if (isExpired) return <ExpiredDraft {...editor} kind={params.kind} />;
  return <DraftForm {...editor} onComplete={openSignature} />;
}

/** The optional route params are `draftId`, or `vehicleIds` and `kind`. */
export function NewInspectionScreen({ navigation, route }) {
  const { terms } = useSettings();
  const { vehicles } = useVehicles();
  useLayoutEffect(() => {
    navigation.setOptions({ title: upperFirst(terms.inspection) });
  }, [navigation, terms]);

  if (vehicles.length > 0)
    return <InspectionSteps navigation={navigation} params={route.params ?? {}} />;
  return (
    <Screen>
      <EmptyState
        icon="truck"
        title="Add a vehicle first"
        message={`A ${terms.inspection} needs the truck or trailer that you are checking.`}
        actionLabel="Add vehicle"
        onAction={() => navigation.navigate('VehicleForm')}
      />
    </Screen>
  );
}

import {
  CHECKLISTS,
  formatDate,
  getRetentionEndDate,
  listReportDefects,
  UserError,
} from '@haulworthy/domain';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button, MissingRecordScreen, Screen } from '../../components/ui/index.js';
import { showToast } from '../../hooks/toast.js';
import { useDefects } from '../../hooks/useDefects.js';
import { useInspection, useInspections } from '../../hooks/useInspections.js';
import { useInspectionSharing } from '../../hooks/useInspectionSharing.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useMembership } from '../../hooks/useSharedVehicles.js';
import { DefectActionButton, hasDefectAction } from './DefectActionButton.js';
import { ReportView } from './ReportView.js';

function createDeleteConfirmation({ inspection, defects, membership, settings }) {
  const { retentionMonthCount } = CHECKLISTS[inspection.region];
  const endDate = formatDate(getRetentionEndDate(inspection, settings.timeZone), settings);
  const defectsNote = defects.length > 0 ? ' Its defects and repairs stay on record.' : '';
  const fleetNote = membership
    ? ` It stays available to ${membership.fleetName} until that date.`
    : '';
  return {
    title: 'Delete this report?',
    message: `The legal retention period is ${retentionMonthCount} months: until ${endDate} for this report.${fleetNote} Deleting it cannot be undone.${defectsNote}`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

export function ReportScreen({ navigation, route }) {
  const confirm = useConfirm();
  const { settings } = useSettings();
  const { inspection, query } = useInspection(route.params.inspectionId);
  const { deleteInspection } = useInspections();
  const { shareInspection } = useInspectionSharing();
  const membership = useMembership(inspection?.at);
  const allDefects = useDefects().defects;

  if (!inspection) return <MissingRecordScreen subject="report" query={query} />;

  const defects = listReportDefects(inspection, allDefects);

  async function confirmDelete() {
    if (membership && ['local', 'uploading'].includes(inspection.syncState)) {
      throw new UserError(
        `${membership.fleetName} must keep this report. Delete it once it has synced.`,
      );
    }
    const confirmation = createDeleteConfirmation({ inspection, defects, membership, settings });
    if (!(await confirm(confirmation))) return;
    await deleteInspection(inspection);
    navigation.goBack();
    showToast('Report deleted');
  }

  const footer = (
    <Button
      label="Share PDF"
      icon="share-outline"
      onPress={() => shareInspection({ inspection, defects })}
    />
  );
  return (
    <Screen footer={footer}>
      <ReportView
        inspection={inspection}
        defects={defects}
        renderDefectAction={(defect) =>
          hasDefectAction(defect) && <DefectActionButton defect={defect} variant="secondary" />
        }
      />
      <Button label="Delete report" icon="trash-outline" variant="danger" onPress={confirmDelete} />
    </Screen>
  );
}

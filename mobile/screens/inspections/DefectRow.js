import {
  formatDate,
  isDefectOpen,
  needsRepairReview,
  REPAIR_OUTCOME_LABELS,
} from '@haulworthy/domain';
import { AppText, Badge, ListRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

export function DefectBadge({ defect }) {
  if (needsRepairReview(defect)) return <Badge tone="warning" label="Repair to review" />;
  if (!isDefectOpen(defect))
    return <Badge tone="success" label={REPAIR_OUTCOME_LABELS[defect.repair.outcome]} />;
  if (defect.isSafeToDrive) return <Badge tone="warning" label="Open, safe to drive" />;
  return <Badge tone="danger" label="Open, not safe to drive" />;
}

export function DefectRow({ defect, onPress }) {
  const { settings } = useSettings();
  return (
    <ListRow
      title={defect.itemLabel}
      subtitle={`${defect.vehicleReg} · ${formatDate(defect.at, settings)}`}
      onPress={onPress}
    >
      <AppText variant="caption" numberOfLines={2}>
        {defect.note}
      </AppText>
      <DefectBadge defect={defect} />
    </ListRow>
  );
}

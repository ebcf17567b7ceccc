import { isDefectOpen, needsRepairReview } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/index.js';

/** A defect without an id has not synced to this phone yet, so nothing can refer to it. */
export const hasDefectAction = (defect) =>
  Boolean(defect.id) && (isDefectOpen(defect) || needsRepairReview(defect));

/** Leads to the next signature that `defect` needs. */
export function DefectActionButton({ defect, variant }) {
  const navigation = useNavigation();
  const { routeName, ...buttonProps } = isDefectOpen(defect)
    ? { routeName: 'Repair', label: 'Record repair', icon: 'construct-outline' }
    : { routeName: 'RepairReview', label: 'Review repair', icon: 'create-outline' };
  return (
    <Button
      {...buttonProps}
      variant={variant}
      onPress={() => navigation.navigate(routeName, { defectId: defect.id })}
    />
  );
}

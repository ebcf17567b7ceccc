import { isDefectItem, updateDraftItem } from '@haulworthy/domain';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { Badge, Banner, Card, ListRow, NumberBadge } from '../../../components/ui/index.js';
import { useAdapters } from '../../../context/adapters.js';
import { DefectFields } from './DefectFields.js';
import { ResultButtons } from './ResultButtons.js';

// Props are compared by value, so that a tap or a keystroke renders one item and not the whole list.
export const ChecklistItem = memo(function ChecklistItem({
  draftId,
  number,
  checklistItem,
  item,
  hasOpenDefect,
  error,
  onEdit,
}) {
  const { haptics } = useAdapters();
  const { code, label, passCondition, allowsNotApplicable } = checklistItem;

  function setResult(result) {
    haptics.playTap();
    onEdit((draft) => updateDraftItem(draft, code, () => ({ result })));
  }

  return (
    <Card>
      <ListRow
        leading={<NumberBadge number={number} tone={item ? 'muted' : 'primary'} />}
        title={label}
        subtitle={passCondition}
      >
        {hasOpenDefect && <Badge tone="warning" label="Has an open defect" />}
      </ListRow>
      {error ? <Banner tone="danger" message={error} /> : null}
      <ResultButtons
        itemLabel={label}
        allowsNotApplicable={allowsNotApplicable}
        result={item?.result}
        onChange={setResult}
      />
      {item && isDefectItem(item) && (
        <DefectFields draftId={draftId} checklistItem={checklistItem} item={item} onEdit={onEdit} />
      )}
    </Card>
  );
}, isEqual);

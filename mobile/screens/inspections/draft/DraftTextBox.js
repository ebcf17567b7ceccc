import { INSPECTION_LIMITS } from '@haulworthy/domain';
import { useState } from 'react';
import { TextBox } from '../../../components/form/index.js';

/** Saves each keystroke through the async `onSave`, and shows the typed text until that settles. */
export function DraftTextBox({ value = '', onSave, ...props }) {
  const [pendingEdit, setPendingEdit] = useState();

  async function saveText(text) {
    const edit = { text };
    setPendingEdit(edit);
    await onSave(text);
    setPendingEdit((latestEdit) => (latestEdit === edit ? undefined : latestEdit));
  }

  return (
    <TextBox
      value={pendingEdit?.text ?? value}
      onChangeText={saveText}
      maxLength={INSPECTION_LIMITS.nameLength}
      {...props}
    />
  );
}

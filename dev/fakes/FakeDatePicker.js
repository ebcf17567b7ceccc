import { TextBox } from '@haulworthy/mobile/components/form/index.js';
import { Dialog } from '@haulworthy/mobile/components/modal/Dialog.js';
import { Button } from '@haulworthy/mobile/components/ui/index.js';
import { useState } from 'react';

const VALUE_PATTERNS = { date: /^\d{4}-\d\d-\d\d$/, time: /^\d\d:\d\d$/ };

export function FakeDatePicker({ title, mode, value, onConfirm, onCancel }) {
  const [text, setText] = useState(value);
  return (
    <Dialog title={title} onClose={onCancel}>
      <TextBox label="Picked value" value={text} onChangeText={setText} />
      <Button
        label="Done"
        disabled={!VALUE_PATTERNS[mode].test(text)}
        onPress={() => onConfirm(text)}
      />
    </Dialog>
  );
}

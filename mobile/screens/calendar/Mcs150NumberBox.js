import { defineDotNumber, getMcs150DueDate } from '@haulworthy/domain';
import { attempt } from 'es-toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextBox } from '../../components/form/index.js';

const dotNumberSchema = defineDotNumber();

/** Sets the form's `dueDate` from a USDOT number as it is typed. */
export function Mcs150NumberBox({ today }) {
  const { field } = useController({ name: 'dueDate' });
  const [input, setInput] = useState({ text: '' });

  function changeText(text) {
    const [error, dotNumber] = attempt(() => dotNumberSchema.validateSync(text));
    setInput({ text, errorMessage: error?.message });
    field.onChange(dotNumber ? getMcs150DueDate(dotNumber, today) : null);
  }

  return (
    <TextBox
      label="USDOT number"
      hint="Its last two digits set the due date."
      keyboardType="number-pad"
      value={input.text}
      error={input.errorMessage}
      onChangeText={changeText}
    />
  );
}

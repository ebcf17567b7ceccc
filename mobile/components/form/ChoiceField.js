import { useController } from 'react-hook-form';
import { CheckRow, Chips } from '../ui/index.js';
import { Field } from './Field.js';

/** A choice among a few `options`. SelectField serves a longer list. */
export function ChoiceField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function CheckField({ name, label, hint }) {
  const { field } = useController({ name });
  return <CheckRow label={label} hint={hint} isChecked={field.value} onChange={field.onChange} />;
}

import { CORRECTION_REASONS } from '@haulworthy/domain';
import { useController } from 'react-hook-form';
import { TextField } from '../../components/form/index.js';
import { Chips } from '../../components/ui/index.js';

const REASON_OPTIONS = CORRECTION_REASONS.map((reason) => ({ value: reason, label: reason }));

export function ReasonField() {
  const { field } = useController({ name: 'reason' });
  return (
    <>
      <TextField name="reason" label="Reason" hint="The original stays on record." />
      <Chips
        label="Common reasons"
        options={REASON_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

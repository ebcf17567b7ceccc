import {
  DUTY_STATUS_LABELS,
  listQualifierOptions,
  QUALIFIERS,
  toOptions,
} from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/index.js';
import { useHoursRules } from '../../hooks/useHoursRules.js';

/** Drops a qualifier that was chosen for another status than the one submitted. */
export const toStatusChoice = ({ status, statusQualifier }) => ({
  status,
  statusQualifier: QUALIFIERS[statusQualifier]?.status === status ? statusQualifier : undefined,
});

export function StatusFields({ label }) {
  const { ruleSet } = useHoursRules().rules;
  const qualifierOptions = listQualifierOptions(ruleSet, useWatch({ name: 'status' }));
  return (
    <>
      <ChoiceField name="status" label={label} options={toOptions(DUTY_STATUS_LABELS)} />
      {qualifierOptions.length > 0 && (
        <ChoiceField
          name="statusQualifier"
          label="Kind"
          options={[{ value: null, label: 'Ordinary' }, ...qualifierOptions]}
        />
      )}
    </>
  );
}

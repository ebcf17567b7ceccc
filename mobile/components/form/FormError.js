import { useFormState } from 'react-hook-form';
import { Banner } from '../ui/index.js';

/** Says, beside the submit button, why the form was not saved. */
export function FormError() {
  const { errors, isSubmitted } = useFormState();
  if (!isSubmitted || Object.keys(errors).length === 0) return null;
  return <Banner tone="danger" message={errors.root?.message ?? 'Check the marked fields.'} />;
}

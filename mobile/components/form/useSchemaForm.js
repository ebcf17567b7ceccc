import { getErrorMessage } from '@haulworthy/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

export const useSchemaForm = (schema, defaultValues, options) =>
  useForm({ resolver: yupResolver(schema), defaultValues, ...options });

/**
 * Validates `form` and calls `onSubmit` with the cast values. Resolves to `{ result }`, or to
 * undefined after putting the reason into the form's errors.
 */
export async function submitForm(form, onSubmit) {
  let submission;
  await form.handleSubmit(async (values) => {
    try {
      submission = { result: await onSubmit(values) };
    } catch (error) {
      const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
        ([name]) => name in values,
      );
      for (const [name, message] of fieldErrors) form.setError(name, { message });
      if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  })();
  return submission;
}

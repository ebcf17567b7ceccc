import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Button, Screen } from '../ui/index.js';
import { FormError } from './FormError.js';
import { useDiscardConfirmation } from './useDiscardConfirmation.js';
import { submitForm } from './useSchemaForm.js';

/**
 * A screen that submits `form` once. A failure keeps the input and shows its message. After a
 * success it calls `onDone` with the result of `onSubmit`, or else goes back.
 */
export function FormScreen({
  form,
  submitLabel = 'Save',
  submitVariant,
  onSubmit,
  onDone,
  children,
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [submission, setSubmission] = useState();
  useDiscardConfirmation(isDirty && !submission);

  // Leaving waits for the render that has lifted the discard confirmation.
  const leaveScreen = useEffectEvent((result) => (onDone ? onDone(result) : navigation.goBack()));
  useEffect(() => {
    if (submission) leaveScreen(submission.result);
  }, [submission]);

  const footer = (
    <>
      <FormError />
      <Button
        label={submitLabel}
        variant={submitVariant}
        disabled={Boolean(submission)}
        onPress={async () => setSubmission(await submitForm(form, onSubmit))}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>{children}</Screen>
    </FormProvider>
  );
}

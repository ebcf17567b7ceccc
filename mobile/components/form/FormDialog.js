import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Dialog } from '../modal/Dialog.js';
import { AppText, Button } from '../ui/index.js';
import { FormError } from './FormError.js';
import { DISCARD_CONFIRMATION } from './useDiscardConfirmation.js';
import { submitForm } from './useSchemaForm.js';

/** A short form in a dialog, which closes after `onSubmit` succeeds. */
export function FormDialog({ form, title, submitLabel = 'Save', onSubmit, onClose, children }) {
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function submitAndClose() {
    if (await submitForm(form, onSubmit)) onClose();
  }

  // The question replaces the fields, whose values stay in `form`.
  if (isDiscarding) {
    const keepEditing = () => setIsDiscarding(false);
    return (
      <Dialog title={DISCARD_CONFIRMATION.title} onClose={keepEditing}>
        <AppText>{DISCARD_CONFIRMATION.message}</AppText>
        <Button label={DISCARD_CONFIRMATION.confirmLabel} variant="danger" onPress={onClose} />
        <Button label={DISCARD_CONFIRMATION.cancelLabel} variant="text" onPress={keepEditing} />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onClose={isDirty ? () => setIsDiscarding(true) : onClose}>
      <FormProvider {...form}>
        {children}
        <FormError />
        <Button label={submitLabel} onPress={submitAndClose} />
      </FormProvider>
    </Dialog>
  );
}

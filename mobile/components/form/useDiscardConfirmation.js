import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../modal/ConfirmProvider.js';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the back button or gesture leaves a screen that `hasUnsavedInput`. */
export function useDiscardConfirmation(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirm(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });
}

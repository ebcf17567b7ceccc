import { Button } from '../ui/Button.js';
import { useConfirm } from './ConfirmProvider.js';

/** A Button that calls `onConfirm` once the user accepts `confirmation`, the options of `useConfirm`. */
export function ConfirmButton({ confirmation, onConfirm, ...buttonProps }) {
  const confirm = useConfirm();

  async function requestConfirmation() {
    if (await confirm(confirmation)) await onConfirm();
  }

  return <Button {...buttonProps} onPress={requestConfirmation} />;
}

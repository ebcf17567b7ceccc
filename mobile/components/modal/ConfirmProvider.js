import { createContext, use, useCallback, useState } from 'react';
import { AppText, Button } from '../ui/index.js';
import { Dialog } from './Dialog.js';

const ConfirmContext = createContext();

/** Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, a promise of a boolean. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState();
  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed) {
    setRequest(undefined);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog title={request.title} onClose={() => closeDialog(false)}>
          <AppText>{request.message}</AppText>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="text"
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

import { UserError } from '@haulworthy/domain';
import { useRef, useState } from 'react';
import { showErrorToast } from './toast.js';

/** Wraps `action` so that a call during an earlier call is ignored, and a failure shows a toast. */
export function useAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...actionArguments) {
    if (isRunningRef.current) return;
    try {
      const result = action(...actionArguments);
      if (!result?.then) return;
      isRunningRef.current = true;
      setIsRunning(true);
      await result;
    } catch (error) {
      if (!(error instanceof UserError)) console.error(error);
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}

import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { explainFailure } from '@/services/storage/failureMessage';
import { showToast } from '@/stores/toastStore';

/** Runs one user action at a time, which absorbs double taps, and shows a failure as a toast. */
export function useAction() {
  const { files } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast({ severity: 'error', message: await explainFailure(files, error) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}

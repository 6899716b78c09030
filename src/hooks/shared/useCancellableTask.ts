import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { explainFailure } from '@/services/storage/failureMessage';
import { showToast } from '@/stores/toastStore';
import type { TaskControl, TaskProgress } from '@/types/task.types';

type TaskState<Result> =
  | { phase: 'idle' }
  | { phase: 'running'; progress: TaskProgress | null }
  | { phase: 'done'; result: Result }
  | { phase: 'failed'; message: string };

/** Runs one long task at a time with the screen kept on. Unmounting cancels it. */
export function useCancellableTask<Result>(cancellationMessage: string) {
  const { files, lifecycle } = useServices();
  const [state, setState] = useState<TaskState<Result>>({ phase: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to null when the task fails or is cancelled. */
  async function startTask(
    task: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | null> {
    if (controllerRef.current) {
      return null;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const allowScreenLock = lifecycle.keepScreenOn();
    setState({ phase: 'running', progress: null });
    try {
      const result = await task({
        signal,
        onProgress: (progress) => setState({ phase: 'running', progress }),
      });
      setState({ phase: 'done', result });
      return result;
    } catch (error) {
      if (signal.aborted) {
        setState({ phase: 'idle' });
        showToast({ severity: 'info', message: cancellationMessage });
      } else {
        setState({ phase: 'failed', message: await explainFailure(files, error) });
      }
      return null;
    } finally {
      controllerRef.current = null;
      allowScreenLock();
    }
  }

  function clearOutcome() {
    setState((currentState) =>
      currentState.phase === 'running' ? currentState : { phase: 'idle' },
    );
  }

  return { state, startTask, clearOutcome, cancelTask: () => controllerRef.current?.abort() };
}

import { useEffect, useState } from 'react';

/**
 * Runs one slow task at a time. Cancelling, or leaving the screen, ends the wait and aborts the task's
 * signal.
 */
export function useCancellableTask() {
  const [controller, setController] = useState<AbortController | null>(null);

  useEffect(() => () => controller?.abort(), [controller]);

  /** Resolves with the task's result, or with null when it is cancelled first. */
  async function runTask<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result | null> {
    const taskController = new AbortController();
    const { signal } = taskController;
    const cancellation = new Promise<null>((resolve) =>
      signal.addEventListener('abort', () => resolve(null)),
    );
    setController(taskController);
    try {
      return await Promise.race([task(signal), cancellation]);
    } finally {
      setController(null);
    }
  }

  return { isRunning: controller !== null, runTask, cancelTask: () => controller?.abort() };
}

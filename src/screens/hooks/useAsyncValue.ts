import { useEffect, useState } from 'react';

type AsyncValue<Value> = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/** Calls `loadValue` on mount and whenever its identity changes, and aborts a call that is superseded. */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): AsyncValue<Value> & { retryLoad: () => void } {
  const [settled, setSettled] = useState<{ loadValue: typeof loadValue; state: AsyncValue<Value> } | null>(
    null,
  );
  const isCurrent = settled?.loadValue === loadValue;

  useEffect(() => {
    if (isCurrent) return undefined;
    const controller = new AbortController();
    function settleWith(state: AsyncValue<Value>) {
      if (!controller.signal.aborted) setSettled({ loadValue, state });
    }
    loadValue(controller.signal).then(
      (value) => settleWith({ status: 'ready', value }),
      () => settleWith({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [loadValue, isCurrent]);

  return { ...(isCurrent ? settled.state : { status: 'loading' }), retryLoad: () => setSettled(null) };
}

import { useStores } from '../../context/AppContext';
import { useGate } from '../hooks/useGate';

/**
 * Returns the gate for opening a run's results. The run that was started last shows them even after expiry.
 */
export function useRunGate(): (runId: string, action: () => void) => void {
  const { simulation } = useStores();
  const runGated = useGate();

  return (runId, action) => {
    if (runId === simulation.getState().latestRunId) action();
    else runGated(action);
  };
}

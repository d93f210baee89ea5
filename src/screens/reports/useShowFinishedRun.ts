import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/common/ToastHost';
import type { Run } from '../../storage/records/runRecords';
import { useRootNavigation } from '../hooks/useRootNavigation';

export function getRunRoute({ id, strategyNames }: Run) {
  return strategyNames.length > 1
    ? ({ name: 'Comparison', params: { runId: id } } as const)
    : ({ name: 'Report', params: { runId: id, strategyIndex: 0 } } as const);
}

/**
 * Returns a function that opens a finished run's report, or announces it when the user has left the screen.
 */
export function useShowFinishedRun(): (run: Run) => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (run) => {
    if (navigation.isFocused()) {
      const state = { routes: [{ name: 'ReportList' as const }, getRunRoute(run)] };
      navigation.navigate('Tabs', { screen: 'ReportsTab', params: { state } }, { pop: true });
    } else if (run.status === 'completed') {
      showToast('success', t('simulation.ready'));
    }
  };
}

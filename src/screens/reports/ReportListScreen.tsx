import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { FadeUp } from '../../components/common/FadeUp';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenContent';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { useAccessStatus } from '../../context/useAccessStatus';
import { useStoredValue } from '../../context/useStoredValue';
import type { ReportsScreenProps } from '../../navigation/types';
import type { Run } from '../../storage/records/runRecords';
import { isEntitled } from '../../stores/access/entitlement';
import { useDeletion } from '../hooks/useDeletion';
import { useGate } from '../hooks/useGate';
import { KeptItemsCard } from '../settings/KeptItemsCard';
import { RunRow } from './RunRow';

export function ReportListScreen({ navigation }: ReportsScreenProps<'ReportList'>) {
  const { t } = useTranslation();
  const runs = useStoredValue(useStores().runs);
  const accessStatus = useAccessStatus();
  const runGated = useGate();
  const { requestDeletion, deletionDialog } = useDeletion('runs');

  function openSetup() {
    runGated(() => navigation.navigate('SimulationSetup', {}));
  }

  function renderRun({ item: run, index }: { item: Run; index: number }) {
    return (
      <FadeUp index={index}>
        <RunRow run={run} onDelete={requestDeletion} />
      </FadeUp>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('tabs.reports')}>
        <HeaderButton icon="add" label={t('reports.newRun')} onPress={openSetup} />
      </ScreenHeader>
      <LoadBoundary sources={[runs]}>
        <ScreenList
          data={runs.value}
          renderItem={renderRun}
          ListHeaderComponent={
            isEntitled(accessStatus) ? null : <KeptItemsCard kind="reports" count={runs.value.length} />
          }
          ListEmptyComponent={
            <EmptyState
              icon="stats-chart"
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
              actionLabel={t('reports.emptyAction')}
              onAction={openSetup}
            />
          }
        />
      </LoadBoundary>
      {deletionDialog}
    </Screen>
  );
}

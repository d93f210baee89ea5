import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { FadeUp } from '../../components/common/FadeUp';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { SwipeToDelete } from '../../components/common/SwipeToDelete';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenContent';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { useAccessStatus } from '../../context/useAccessStatus';
import { useStoredValue } from '../../context/useStoredValue';
import type { ReportsScreenProps } from '../../navigation/types';
import type { Run } from '../../storage/records/runRecords';
import { isEntitled } from '../../stores/access/entitlement';
import { useAction } from '../hooks/useAction';
import { useDeletion } from '../hooks/useDeletion';
import { useGate } from '../hooks/useGate';
import { KeptItemsCard } from '../settings/KeptItemsCard';
import { getRunTitle } from './describeRun';
import { FinishedRunRow } from './FinishedRunRow';
import { UnfinishedRunCard } from './UnfinishedRunCard';
import { useRunGate } from './useRunGate';
import { getRunRoute, useShowFinishedRun } from './useShowFinishedRun';

export function ReportListScreen({ navigation }: ReportsScreenProps<'ReportList'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const runs = useStoredValue(stores.runs);
  const accessStatus = useAccessStatus();
  const runGated = useGate();
  const openGated = useRunGate();
  const showFinishedRun = useShowFinishedRun();
  const { requestDeletion, deletionDialog } = useDeletion('runs');

  // Not gated: a run that has started finishes and shows its report, also after the entitlement ends.
  const handleResume = useAction(async (run: Run) => showFinishedRun(await stores.simulation.resumeRun(run)));

  function openSetup() {
    runGated(() => navigation.navigate('SimulationSetup', {}));
  }

  function openRun(run: Run) {
    const { name, params } = getRunRoute(run);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  function renderRun({ item: run, index }: { item: Run; index: number }) {
    const item = { id: run.id, name: getRunTitle(run) };
    return (
      <FadeUp index={index}>
        {run.results.length === 0 ? (
          <UnfinishedRunCard
            run={run}
            onResume={() => handleResume(run)}
            onDelete={() => requestDeletion(item)}
          />
        ) : (
          <SwipeToDelete itemName={item.name} onDelete={() => requestDeletion(item)}>
            <FinishedRunRow run={run} onPress={() => openGated(run.id, () => openRun(run))} />
          </SwipeToDelete>
        )}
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

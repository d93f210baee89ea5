import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { SwipeToDelete } from '../../components/common/SwipeToDelete';
import { useStores } from '../../context/AppContext';
import type { Run } from '../../storage/records/runRecords';
import { useAction } from '../hooks/useAction';
import type { NamedItem } from '../hooks/useDeletion';
import { getRunTitle } from './describeRun';
import { FinishedRunRow } from './FinishedRunRow';
import { UnfinishedRunCard } from './UnfinishedRunCard';
import { useRunGate } from './useRunGate';
import { getRunRoute, useShowFinishedRun } from './useShowFinishedRun';

interface RunRowProps {
  run: Run;
  onDelete: (item: NamedItem) => void;
}

export const RunRow = memo(function RunRow({ run, onDelete }: RunRowProps) {
  const navigation = useNavigation();
  const { simulation } = useStores();
  const openGated = useRunGate();
  const showFinishedRun = useShowFinishedRun();
  const item = { id: run.id, name: getRunTitle(run) };

  // Not gated: a run that has started finishes and shows its report, also after the entitlement ends.
  const handleResume = useAction(async () => showFinishedRun(await simulation.resumeRun(run)));

  function openRun() {
    const { name, params } = getRunRoute(run);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  if (run.results.length === 0) {
    return <UnfinishedRunCard run={run} onResume={handleResume} onDelete={() => onDelete(item)} />;
  }
  return (
    <SwipeToDelete itemName={item.name} onDelete={() => onDelete(item)}>
      <FinishedRunRow run={run} onPress={() => openGated(run.id, openRun)} />
    </SwipeToDelete>
  );
});

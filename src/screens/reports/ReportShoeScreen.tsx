import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { useStoredItem } from '../../context/useStoredItem';
import type { RootScreenProps } from '../../navigation/types';
import { replayRunShoe } from '../../stores/runs/replayRunShoe';
import { ReplayView } from '../shoe/replay/ReplayView';
import { SeedButton } from '../shoe/SeedButton';
import { useRunDetail } from './useRunDetail';

export function ReportShoeScreen({ navigation, route }: RootScreenProps<'ReportShoe'>) {
  const { runId, strategyIndex, shoeIndex } = route.params;
  const { t } = useTranslation();
  const run = useStoredItem(useStores().runs, runId);
  const { detail, fallback } = useRunDetail(runId);
  const replay = detail && replayRunShoe(detail, strategyIndex, shoeIndex);

  if (!run) return null;
  return (
    <Screen>
      <ScreenHeader
        title={t('reports.shoeTitle', { shoe: shoeIndex + 1, name: run.strategyNames[strategyIndex] })}
        onBack={navigation.goBack}
      >
        {replay?.shoe.mode === 'random' && (
          <SeedButton seed={replay.shoe.seed} deckCount={replay.shoe.deckCount} />
        )}
      </ScreenHeader>
      {replay ? <ReplayView {...replay} /> : fallback}
    </Screen>
  );
}

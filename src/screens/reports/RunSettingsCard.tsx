import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FigureList } from '../../components/common/FigureList';
import { useStores } from '../../context/AppContext';
import type { RunDetail } from '../../stores/runs/runDetail';
import { countSourceShoes } from '../../stores/runs/runInput';
import { formatNumber, formatOptionalNumber } from '../../utils/formatNumbers';
import { useGate } from '../hooks/useGate';
import { useRootNavigation } from '../hooks/useRootNavigation';

/** A run's settings, with "Run again" for the strategies of `strategyIds`. */
export function RunSettingsCard({
  detail: { runId, settings, source },
  strategyIds,
}: {
  detail: RunDetail;
  strategyIds: string[];
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { runs } = useStores();
  const runGated = useGate();

  function openSetup() {
    const sourceParams =
      source.kind === 'random'
        ? { options: { ...settings, shoeCount: source.shoeCount, seed: source.seed } }
        : { options: settings, shoeIds: source.shoes.map(({ id }) => id) };
    navigation.navigate('SimulationSetup', {
      strategyIds,
      isComparison: strategyIds.length > 1,
      repeatedRunTime: runs.findItem(runId)?.startedAt,
      ...sourceParams,
    });
  }

  return (
    <Card title={t('reports.settings')}>
      <FigureList
        figures={[
          { label: t(`simulation.sources.${source.kind}`), value: formatNumber(countSourceShoes(source)) },
          { label: t('game.decks'), value: formatNumber(settings.deckCount) },
          { label: t('game.commission'), value: `${formatNumber(settings.commissionPct)}%` },
          {
            label: t('simulation.tableMaximum'),
            value: formatOptionalNumber(settings.tableMaximum) || t('common.noLimit'),
          },
          { label: t('simulation.shoesPerSession'), value: formatNumber(settings.shoesPerSession) },
          source.kind === 'random' && { label: t('game.seed'), value: source.seed },
        ]}
      />
      <Button
        variant="outline"
        icon="refresh"
        label={t('reports.runAgain')}
        onPress={() => runGated(openSetup)}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { Sparkline } from '../../components/charts/Sparkline';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { useDateFormatter } from '../../context/useDateFormatter';
import type { Run } from '../../storage/records/runRecords';
import { formatSignedMoney } from '../../utils/formatNumbers';
import { describeStop, getRunTitle } from './describeRun';

export function FinishedRunRow({ run, onPress }: { run: Run; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const [result] = run.results;
  const isComparison = run.results.length > 1;
  const details = [
    run.isBacktest && t('reports.backtest'),
    run.status === 'cancelled' ? t('reports.cancelled') : t('game.shoeCount', { count: run.shoeCount }),
    formatDateTime(run.startedAt),
  ];

  return (
    <ListCard>
      <ListRow
        leading={
          isComparison ? (
            <IconTile name="git-compare" tone="accent" />
          ) : (
            <Sparkline values={result.sparkline} />
          )
        }
        title={getRunTitle(run)}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={onPress}
      >
        <AppText variant="small" color="secondaryText" boldColor="text">
          {isComparison
            ? t('reports.comparisonOf', { size: run.results.length })
            : `<b>${formatSignedMoney(result.net)}</b> · ${describeStop(t, result)}`}
        </AppText>
      </ListRow>
    </ListCard>
  );
}

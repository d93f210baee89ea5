import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SectionHeading } from '../../components/common/SectionHeading';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { useStores } from '../../context/AppContext';
import { useStoredItem } from '../../context/useStoredItem';
import type { ReportsScreenProps } from '../../navigation/types';
import type { RunDetail } from '../../stores/runs/runDetail';
import { SERIES_COLORS } from '../../styles/theme';
import { formatSignedMoney } from '../../utils/formatNumbers';
import { ComparisonTable } from './ComparisonTable';
import { describeStop } from './describeRun';
import { RangeCard } from './RangeCard';
import { RunFrame } from './RunFrame';
import { RunNotices, TooFewSessionsCard } from './RunNotices';
import { RunSettingsCard } from './RunSettingsCard';
import { hasEnoughSessions } from './sessionShares';
import { useRunDetail } from './useRunDetail';
import { useRunGate } from './useRunGate';

export function ComparisonScreen({ navigation, route }: ReportsScreenProps<'Comparison'>) {
  const { runId } = route.params;
  const { t } = useTranslation();
  const run = useStoredItem(useStores().runs, runId);
  const openGated = useRunGate();
  const { detail, fallback } = useRunDetail(runId);

  function renderComparison(runDetail: RunDetail) {
    const { reports } = runDetail;
    return (
      <ScreenScroll>
        <RunNotices detail={runDetail} />
        {reports.every(hasEnoughSessions) ? (
          <>
            <RangeCard reports={reports} shoeCount={runDetail.dealtShoeCount} />
            <ComparisonTable reports={reports} />
          </>
        ) : (
          <TooFewSessionsCard detail={runDetail} />
        )}
        <Notice text={t('comparison.explanation')} />
        <SectionHeading title={t('comparison.reportsTitle')} />
        <ListCard>
          {reports.map((report, strategyIndex) => (
            <ListRow
              key={report.strategyId}
              leading={<Icon name="ellipse" color={SERIES_COLORS[strategyIndex]} size={16} />}
              title={report.name}
              subtitle={`${formatSignedMoney(report.net)} · ${describeStop(t, report)}`}
              onPress={() => openGated(runId, () => navigation.navigate('Report', { runId, strategyIndex }))}
            />
          ))}
        </ListCard>
        <RunSettingsCard detail={runDetail} strategyIds={reports.map(({ strategyId }) => strategyId)} />
      </ScreenScroll>
    );
  }

  return (
    <RunFrame title={t('comparison.title')} deletableRun={run}>
      {detail ? renderComparison(detail) : fallback}
    </RunFrame>
  );
}

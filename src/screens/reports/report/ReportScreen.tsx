import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/common/ToastHost';
import { buildOptions } from '../../../components/forms/Option';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { DeferredContent } from '../../../components/layout/DeferredContent';
import { ScreenScroll } from '../../../components/layout/ScreenContent';
import { HeaderIconButton } from '../../../components/layout/ScreenHeader';
import { useServices, useStores } from '../../../context/AppContext';
import { useStoredItem } from '../../../context/useStoredItem';
import type { ReportsScreenProps } from '../../../navigation/types';
import type { RunDetail, StrategyReport } from '../../../stores/runs/runDetail';
import { createFileBaseName } from '../../../utils/names';
import { formatShoeCsv } from '../../../utils/shoeTable';
import { useAction } from '../../hooks/useAction';
import { useGate } from '../../hooks/useGate';
import { RuleSummary } from '../../strategies/RuleSummary';
import { RunFrame } from '../RunFrame';
import { RunNotices } from '../RunNotices';
import { RunSettingsCard } from '../RunSettingsCard';
import { useRunDetail } from '../useRunDetail';
import { useRunGate } from '../useRunGate';
import { RiskView } from './RiskView';
import { RunOverview } from './RunOverview';
import { ShoeResultList } from './ShoeResultList';

const VIEWS = ['overview', 'risk', 'shoes'] as const;

export function ReportScreen({ navigation, route }: ReportsScreenProps<'Report'>) {
  const { runId, strategyIndex } = route.params;
  const { t } = useTranslation();
  const { files } = useServices();
  const run = useStoredItem(useStores().runs, runId);
  const { detail, fallback } = useRunDetail(runId);
  const runGated = useGate();
  const openGated = useRunGate();
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');

  const handleShare = useAction(async ({ name, bankroll, shoeNets }: StrategyReport) => {
    const bytes = new TextEncoder().encode(formatShoeCsv(bankroll, shoeNets));
    const file = { baseName: createFileBaseName(name), extension: '.csv', mimeType: 'text/csv', bytes };
    if ((await files.shareFile(file)) === 'failed') showToast('error', t('transfer.exportFailures.failed'));
  });

  function renderReport(runDetail: RunDetail) {
    const report = runDetail.reports[strategyIndex];
    const viewSelector = (
      <SegmentedControl
        label={t('reports.view')}
        options={buildOptions(VIEWS, (name) => t(`reports.views.${name}`))}
        value={view}
        onChange={setView}
      />
    );
    if (view === 'shoes') {
      return (
        <ShoeResultList
          report={report}
          header={viewSelector}
          onOpenShoe={(shoeIndex) =>
            openGated(runId, () => navigation.navigate('ReportShoe', { runId, strategyIndex, shoeIndex }))
          }
        />
      );
    }
    return (
      <ScreenScroll>
        {viewSelector}
        <RunNotices detail={runDetail} />
        {view === 'overview' ? (
          <RunOverview report={report} deckCount={runDetail.settings.deckCount} />
        ) : (
          <RiskView detail={runDetail} report={report} />
        )}
        <DeferredContent>
          <RunSettingsCard detail={runDetail} strategyIds={[report.strategyId]} />
          {view === 'overview' && <RuleSummary subject={report} />}
        </DeferredContent>
      </ScreenScroll>
    );
  }

  if (!run) return null;
  return (
    <RunFrame
      title={run.strategyNames[strategyIndex]}
      deletableRun={run.strategyNames.length === 1 ? run : undefined}
      headerAction={
        detail && (
          <HeaderIconButton
            icon="share-outline"
            label={t('reports.shareCsv')}
            onPress={() => runGated(() => handleShare(detail.reports[strategyIndex]))}
          />
        )
      }
    >
      {detail ? renderReport(detail) : fallback}
    </RunFrame>
  );
}

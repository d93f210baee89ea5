import { useTranslation } from 'react-i18next';

import { HistogramChart } from '../../../components/charts/HistogramChart';
import { Legend } from '../../../components/charts/Legend';
import { Card } from '../../../components/common/Card';
import { FigureList } from '../../../components/common/FigureList';
import { StatTiles } from '../../../components/common/StatTiles';
import { STOPS } from '../../../engine/types';
import type { RunDetail, StrategyReport } from '../../../stores/runs/runDetail';
import { formatMoney, formatNumber, formatPercent, formatSignedMoney } from '../../../utils/formatNumbers';
import { TooFewSessionsCard } from '../RunNotices';
import { hasEnoughSessions } from '../sessionShares';
import { SessionSharesCard } from './SessionSharesCard';

export function RiskView({ detail, report }: { detail: RunDetail; report: StrategyReport }) {
  const { t } = useTranslation();
  if (!hasEnoughSessions(report)) return <TooFewSessionsCard detail={detail} />;

  const { risk } = report;
  const median = formatSignedMoney(risk.median);
  const worst = formatSignedMoney(risk.percentile5);
  const interval = {
    low: formatSignedMoney(risk.mean - risk.meanMargin),
    high: formatSignedMoney(risk.mean + risk.meanMargin),
  };
  const stopFigures = STOPS.filter((stop) => stop !== 'balance_limit' || risk.stopCounts[stop] > 0).map(
    (stop) => ({
      label: t(`risk.stops.${stop}`),
      value: formatPercent(risk.stopCounts[stop] / risk.sessionCount, 1),
    }),
  );

  return (
    <>
      <SessionSharesCard report={report} shoesPerSession={detail.settings.shoesPerSession} />
      <StatTiles
        figures={[
          { label: t('risk.median'), value: median },
          {
            label: t('risk.mean'),
            value: formatSignedMoney(risk.mean),
            note: `± ${formatMoney(risk.meanMargin)}`,
          },
          { label: t('risk.worst'), value: worst },
        ]}
      />
      <Card title={t('risk.histogramTitle')}>
        <HistogramChart
          histogram={risk.histogram}
          summary={t('risk.rangeSummary', { median, low: worst, high: formatSignedMoney(risk.percentile95) })}
        />
        <Legend
          axisTitle={t('risk.histogramAxis')}
          entries={[
            { label: t('risk.behindBins'), color: 'accent', swatch: 'bar' },
            { label: t('risk.aheadBins'), color: 'primaryText', swatch: 'bar' },
          ]}
        />
      </Card>
      <Card title={t('risk.detailsTitle')} subtitle={t('risk.detailsSubtitle')}>
        <FigureList
          figures={[
            { label: t('risk.expected'), value: formatSignedMoney(risk.expectedNet) },
            { label: t('risk.interval'), value: t('risk.intervalValue', interval) },
            !report.locked && {
              label: t('risk.meanWagered'),
              value: formatNumber(Math.round(report.risk.meanWagered)),
            },
            !report.locked && {
              label: t('risk.largestStake'),
              value: formatNumber(report.risk.largestStake),
            },
            ...stopFigures,
          ]}
        />
      </Card>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BankrollChart } from '../../../components/charts/BankrollChart';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { StatTiles } from '../../../components/common/StatTiles';
import { SpacedRow } from '../../../components/layout/SpacedRow';
import type { StrategyReport } from '../../../stores/runs/runDetail';
import { formatMoney, formatSignedMoney } from '../../../utils/formatNumbers';
import { describeStop } from '../describeRun';
import { OutcomeCards } from './OutcomeCards';

/** A longer figure does not fit a 320-point screen at the largest type size. */
const MAX_LARGE_FIGURE_LENGTH = 8;

export function RunOverview({ report, deckCount }: { report: StrategyReport; deckCount: number }) {
  const { t } = useTranslation();
  const net = formatSignedMoney(report.net);
  const expected = formatSignedMoney(report.expectedNet);
  const peak = formatMoney(report.peak);
  const low = formatMoney(report.low);

  return (
    <>
      <Card>
        <View>
          <SpacedRow>
            <AppText variant="small" color="secondaryText">
              {t('reports.net')}
            </AppText>
            <Badge
              label={describeStop(t, report)}
              tone={report.stopReason === 'completed' ? 'primary' : 'accent'}
            />
          </SpacedRow>
          <AppText
            variant={net.length > MAX_LARGE_FIGURE_LENGTH ? 'display' : 'figure'}
            role="heading"
            aria-label={`${t('reports.net')}: ${net}`}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {net}
          </AppText>
          <AppText variant="small" color="secondaryText" boldColor="text">
            {report.locked
              ? t('reports.expected', { expected })
              : t('reports.expectedOnWagered', { expected, wagered: report.totalWagered })}
          </AppText>
        </View>
        <BankrollChart
          series={report.bankrollSeries}
          summary={t('reports.chartSummary', { bankroll: report.bankroll, peak, low, net })}
        />
      </Card>
      <StatTiles
        figures={[
          { label: t('reports.peak'), value: peak },
          { label: t('reports.low'), value: low },
          { label: t('reports.maxDrawdown'), value: formatMoney(report.maxDrawdown) },
        ]}
      />
      <OutcomeCards report={report} deckCount={deckCount} />
    </>
  );
}

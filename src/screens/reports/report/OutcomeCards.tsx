import { useTranslation } from 'react-i18next';

import { BarList } from '../../../components/charts/BarList';
import { Legend } from '../../../components/charts/Legend';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DeferredContent } from '../../../components/layout/DeferredContent';
import { calculateOdds } from '../../../engine/odds';
import { OUTCOMES } from '../../../engine/types';
import type { StrategyReport } from '../../../stores/runs/runDetail';
import { formatNumber, formatPercent } from '../../../utils/formatNumbers';

const BET_RESULTS = [
  { name: 'wins', color: 'primaryText' },
  { name: 'losses', color: 'accent' },
  { name: 'ties', color: 'secondaryText' },
] as const;

/** The results of the bets, and the hands against their exact odds. */
export function OutcomeCards({ report, deckCount }: { report: StrategyReport; deckCount: number }) {
  const { t } = useTranslation();
  const odds = calculateOdds(deckCount);
  const oddsText = OUTCOMES.map((outcome) => formatPercent(odds[outcome], 1)).join(' / ');

  const betBars = BET_RESULTS.map(({ name, color }) => ({
    label: t(`reports.${name}`),
    value: report[name],
    valueLabel: formatNumber(report[name]),
    color,
  }));
  const handBars = OUTCOMES.map((outcome) => {
    const handCount = report[`${outcome}Hands`];
    const share = handCount / report.handsPlayed;
    const valueLabel = `${formatNumber(handCount)} · ${formatPercent(share, 1)}`;
    return {
      label: t(`game.outcomes.${outcome}`),
      value: share,
      valueLabel,
      color: outcome,
      referenceValue: odds[outcome],
    };
  });

  return (
    <>
      <Card
        title={t('reports.betCount', { count: report.bets })}
        accessory={
          <AppText variant="caption" color="secondaryText" boldColor="text">
            {t('reports.losingStreak', { length: report.longestLosingStreak })}
          </AppText>
        }
      >
        <BarList bars={betBars} />
      </Card>
      <DeferredContent>
        <Card title={t('reports.handCount', { count: report.handsPlayed })}>
          <BarList bars={handBars} />
          <Legend
            entries={[{ label: t('reports.exactOdds', { odds: oddsText }), color: 'text', swatch: 'tick' }]}
          />
        </Card>
      </DeferredContent>
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StakeBars } from '../../../components/charts/StakeBars';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TintedFigure } from '../../../components/common/TintedFigure';
import { Field } from '../../../components/forms/Field';
import { buildOptions } from '../../../components/forms/Option';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Stepper } from '../../../components/forms/Stepper';
import { DEFAULT_RUN_SETTINGS } from '../../../config/defaults';
import { LIMITS } from '../../../config/limits';
import { LESSON_HANDS_PER_SHOE } from '../../../data/lessons';
import { getTemplateRules } from '../../../data/templates';
import { calculateOdds } from '../../../engine/odds';
import { calculateLosingStreakProbability, playStreak } from '../../../engine/streaks';
import {
  formatMoney,
  formatOptionalNumber,
  formatPercent,
  formatSignedMoney,
} from '../../../utils/formatNumbers';

const MARTINGALE = { ...getTemplateRules('martingale'), bankroll: LIMITS.bankroll };
const LOSS_COUNT = 7;
const STREAK_RANGE = { minimum: 3, maximum: 12 };
const TABLE_MAXIMUMS = [200, 500, 1000, null];

/** The stakes of `LOSS_COUNT` losses and then one win. */
function RecoveryBars({ tableMaximum }: { tableMaximum: number | null }) {
  const { t } = useTranslation();
  const { stakes, net } = playStreak(MARTINGALE, { lossCount: LOSS_COUNT, winCount: 1, tableMaximum });
  return (
    <TintedFigure
      caption={t('lessons.figures.recovery', { lossCount: LOSS_COUNT, net: formatSignedMoney(net) })}
    >
      <StakeBars stakes={stakes} slotCount={stakes.length} highlightIndex={LOSS_COUNT} />
    </TintedFigure>
  );
}

export function MartingaleStakesFigure() {
  return (
    <Card>
      <RecoveryBars tableMaximum={null} />
    </Card>
  );
}

export function LosingStreakFigure() {
  const { t } = useTranslation();
  const [lossCount, setLossCount] = useState(LOSS_COUNT);
  const odds = calculateOdds(DEFAULT_RUN_SETTINGS.deckCount);
  const probability = calculateLosingStreakProbability(odds, lossCount, LESSON_HANDS_PER_SHOE);
  const cost = formatMoney(-playStreak(MARTINGALE, { lossCount }).net);
  return (
    <Card>
      <Stepper
        {...STREAK_RANGE}
        label={t('lessons.figures.streakLength')}
        value={lossCount}
        onChange={setLossCount}
      />
      <TintedFigure caption={t('lessons.figures.streakResult', { lossCount, cost })}>
        <AppText variant="display" color="primaryText">
          {formatPercent(probability, 1)}
        </AppText>
      </TintedFigure>
    </Card>
  );
}

export function TableMaximumFigure() {
  const { t } = useTranslation();
  const [tableMaximum, setTableMaximum] = useState(TABLE_MAXIMUMS[1]);
  return (
    <Card>
      <Field label={t('simulation.tableMaximum')}>
        <SegmentedControl
          label={t('simulation.tableMaximum')}
          options={buildOptions(
            TABLE_MAXIMUMS,
            (maximum) => formatOptionalNumber(maximum) || t('common.noLimit'),
          )}
          value={tableMaximum}
          onChange={setTableMaximum}
        />
      </Field>
      <RecoveryBars tableMaximum={tableMaximum} />
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarList } from '../../../components/charts/BarList';
import { Card } from '../../../components/common/Card';
import { CommissionNotice } from '../../../components/common/CommissionNotice';
import { Field } from '../../../components/forms/Field';
import { Stepper } from '../../../components/forms/Stepper';
import { DEFAULT_RUN_SETTINGS } from '../../../config/defaults';
import { calculateEdges, calculateOdds } from '../../../engine/odds';
import { MAX_DECK_COUNT } from '../../../engine/shuffle';
import { type Outcome, OUTCOMES } from '../../../engine/types';
import { formatNumber, formatPercent } from '../../../utils/formatNumbers';
import { EXAMPLE_STAKE } from '../lessonValues';

const COMMISSION_RANGE = { minimum: 0, maximum: 10, step: 0.5 };

export function HouseEdgeFigure() {
  const { t } = useTranslation();
  const [deckCount, setDeckCount] = useState(DEFAULT_RUN_SETTINGS.deckCount);
  const [commissionPct, setCommissionPct] = useState(DEFAULT_RUN_SETTINGS.commissionPct);
  const odds = calculateOdds(deckCount);
  const edges = calculateEdges(odds, commissionPct);

  function buildBars(values: Record<Outcome, number>, formatValue: (value: number) => string) {
    return OUTCOMES.map((outcome) => ({
      label: t(`game.outcomes.${outcome}`),
      value: Math.max(values[outcome], 0),
      valueLabel: formatValue(values[outcome]),
      color: outcome,
    }));
  }

  return (
    <Card>
      <Field label={t('lessons.figures.odds')}>
        <BarList bars={buildBars(odds, (probability) => formatPercent(probability, 2))} />
      </Field>
      <Field label={t('lessons.figures.cost', { stake: EXAMPLE_STAKE })}>
        <BarList bars={buildBars(edges, (edge) => formatNumber(edge * EXAMPLE_STAKE))} />
      </Field>
      <Stepper
        label={t('game.decks')}
        value={deckCount}
        minimum={1}
        maximum={MAX_DECK_COUNT}
        onChange={setDeckCount}
      />
      <Stepper
        {...COMMISSION_RANGE}
        label={t('game.commission')}
        value={commissionPct}
        formatValue={(value) => `${value}%`}
        onChange={setCommissionPct}
      />
      <CommissionNotice commissionPct={commissionPct} deckCount={deckCount} />
    </Card>
  );
}

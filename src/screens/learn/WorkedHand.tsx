import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Surface } from '../../components/layout/Surface';
import { describeProgress, describeReason, describeRule } from '../../components/table/describeHand';
import { HandView } from '../../components/table/HandView';
import { TablePrompt } from '../../components/table/TablePrompt';
import { findDecidingCase, isDrawCase } from '../../engine/ruleCases';
import { getTableState } from '../../engine/shoe';
import type { Rank } from '../../engine/types';
import { StepButtons } from './StepButtons';

/** One hand that the reader deals card by card. */
export function WorkedHand({ cards, introduction }: { cards: Rank[]; introduction: string }) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const { hand } = getTableState(cards.slice(0, stepIndex + 1));
  const ruleCase = findDecidingCase(hand);
  const progress = describeProgress(t, hand);
  const prompt =
    ruleCase?.kind === 'banker_table'
      ? {
          title: t(isDrawCase(ruleCase) ? 'learn.bankerDraws' : 'learn.bankerStands', { progress }),
          detail: describeRule(t, ruleCase),
        }
      : { title: progress, detail: describeReason(t, hand) };

  return (
    <>
      <SectionHeading
        title={t('learn.workedHand')}
        note={t('learn.step', { step: stepIndex + 1, stepCount: cards.length })}
      />
      <AppText boldColor="primaryText">{introduction}</AppText>
      <Surface shape="card">
        <HandView hand={hand} />
        <TablePrompt {...prompt} detailLineCount={2} />
      </Surface>
      <StepButtons stepIndex={stepIndex} lastStepIndex={cards.length - 1} onChange={setStepIndex} />
    </>
  );
}

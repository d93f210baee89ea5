import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FigureList } from '../../components/common/FigureList';
import type { StrategyRules } from '../../engine/types';
import { formatNumber, formatOptionalNumber } from '../../utils/formatNumbers';
import { describeStep, describeTrigger, formatWinners } from './describeStrategy';

type RuleSubject = { locked: false; rules: StrategyRules } | { locked: true; bankroll: number };

function RuleParagraph({ title, lines }: { title: string; lines: string[] }) {
  return (
    <View>
      <AppText variant="smallBold" color="primaryText">
        {title}
      </AppText>
      {lines.map((line) => (
        <AppText key={line} variant="small">
          {line}
        </AppText>
      ))}
    </View>
  );
}

function VisibleRules({ rules }: { rules: StrategyRules }) {
  const { t } = useTranslation();
  const sideLines = [
    t(`rules.sides.${rules.sideRule}.description`),
    ...(rules.pattern ? [formatWinners(t, rules.pattern)] : []),
    ...(rules.historyTable ?? []).map((trigger) => describeTrigger(t, trigger)),
  ];
  const stakingLines = [
    t(`rules.stakings.${rules.stakingRule}.description`),
    ...(rules.sequence ? [rules.sequence.join(', ')] : []),
    ...(rules.stepTable ?? []).map((step, index) => `${index + 1}. ${describeStep(t, step)}`),
  ];

  return (
    <Card title={t('rules.title')}>
      <RuleParagraph title={t(`rules.sides.${rules.sideRule}.summary`)} lines={sideLines} />
      <RuleParagraph title={t(`rules.stakings.${rules.stakingRule}.name`)} lines={stakingLines} />
      <FigureList
        figures={[
          { label: t('rules.baseUnit'), value: formatNumber(rules.baseUnit) },
          { label: t('rules.bankroll'), value: formatNumber(rules.bankroll) },
          { label: t('rules.stopLoss'), value: formatOptionalNumber(rules.stopLoss) || t('common.noLimit') },
          {
            label: t('rules.takeProfit'),
            value: formatOptionalNumber(rules.takeProfit) || t('common.noLimit'),
          },
          { label: t('rules.betTie'), value: t(rules.betTie ? 'common.yes' : 'common.no') },
        ]}
      />
    </Card>
  );
}

/** The rules of a strategy or a report in plain words. */
export function RuleSummary({ subject }: { subject: RuleSubject }) {
  const { t } = useTranslation();
  if (!subject.locked) return <VisibleRules rules={subject.rules} />;
  return (
    <Card title={t('strategies.locked')} subtitle={t('strategies.lockedExplanation')}>
      <FigureList
        figures={[
          { label: t('rules.title'), value: t('rules.hidden') },
          { label: t('rules.bankroll'), value: formatNumber(subject.bankroll) },
        ]}
      />
    </Card>
  );
}

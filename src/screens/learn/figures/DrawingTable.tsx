import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { describeRule } from '../../../components/table/describeHand';
import { type CellAppearance, RuleTable } from '../../../components/table/RuleTable';
import { isDrawCase, isSameCase, RULE_CASES, type RuleCase } from '../../../engine/ruleCases';

const CELL_COLORS = {
  deciding: { color: 'onFill', fill: 'accent' },
  draw: { color: 'onOutcome', fill: 'primaryText' },
  stand: { color: 'secondaryText', fill: 'background' },
} as const;

interface DrawingTableProps {
  decidingCase: RuleCase | null;
}

export function DrawingTable({ decidingCase }: DrawingTableProps) {
  const { t } = useTranslation();
  const ruleSentences = new Set(RULE_CASES.map((ruleCase) => describeRule(t, ruleCase)));

  function getAppearance(ruleCase: RuleCase): CellAppearance {
    const action = isDrawCase(ruleCase) ? 'draw' : 'stand';
    const isOutlined = isSameCase(ruleCase, decidingCase);
    return {
      content: { text: t(`game.table.${action}`) },
      isOutlined,
      ...CELL_COLORS[isOutlined ? 'deciding' : action],
    };
  }

  return (
    <Card>
      <RuleTable getAppearance={getAppearance} summary={[...ruleSentences].join(' ')} />
      <AppText variant="caption" color="secondaryText" boldColor="text">
        {t('game.table.legend')}
      </AppText>
    </Card>
  );
}

export function CollapsedDrawingTable(props: DrawingTableProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'learn.hideTable' : 'learn.showTable')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <DrawingTable {...props} />}
    </>
  );
}

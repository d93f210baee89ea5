import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { RuleTable } from '../../../components/table/RuleTable';
import type { DrillProgress } from '../../../engine/drill';
import { getCaseId, isSameCase, RULE_CASES, type RuleCase } from '../../../engine/ruleCases';

const APPEARANCES = {
  correct: { content: { icon: 'checkmark' }, color: 'successText', fill: 'successTint' },
  missed: { content: { icon: 'close' }, color: 'dangerText', fill: 'dangerTint' },
  unseen: { content: { text: '·' }, color: 'secondaryText', fill: 'background' },
} as const;

export function DrillProgressCard({
  progress,
  currentCase,
}: {
  progress: DrillProgress;
  currentCase: RuleCase | null;
}) {
  const { t } = useTranslation();
  const results = RULE_CASES.map((ruleCase) => progress[getCaseId(ruleCase)]);
  const counts = {
    knownCount: results.filter((result) => result === 'correct').length,
    missedCount: results.filter((result) => result === 'missed').length,
    caseCount: RULE_CASES.length,
  };

  return (
    <Card
      title={t('drill.progressTitle')}
      accessory={
        <AppText variant="caption" color="secondaryText">
          {t('drill.knownCases', counts)}
        </AppText>
      }
    >
      <RuleTable
        summary={t('drill.progressSummary', counts)}
        getAppearance={(ruleCase) => ({
          ...APPEARANCES[progress[getCaseId(ruleCase)] ?? 'unseen'],
          isOutlined: isSameCase(ruleCase, currentCase),
        })}
      />
    </Card>
  );
}

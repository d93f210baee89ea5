import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/forms/ChipGroup';
import { FormTextField } from '../../../components/forms/FormTextField';
import { buildOptions } from '../../../components/forms/Option';
import { VERBATIM_INPUT_PROPS } from '../../../components/forms/TextField';
import { getUsedRuleFields } from '../../../engine/ruleFields';
import { STAKING_RULES, type StakingRule } from '../../../engine/types';
import { StakePreview } from './StakePreview';
import { StepTableEditor } from './StepTableEditor';
import type { StrategyForm } from './strategyDraft';

const COMMON_RULES: StakingRule[] = ['flat', 'martingale', 'reverse_martingale', 'sequence', 'fibonacci'];

export function StakingRuleCard({ form }: { form: StrategyForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { value: stakingRule, onChange: setRule } = useController({ control, name: 'stakingRule' }).field;
  const { value: steps, onChange: setSteps } = useController({ control, name: 'stepTable' }).field;
  const [showsAllRules, setShowsAllRules] = useState(!COMMON_RULES.includes(stakingRule));
  const sideRule = useWatch({ control, name: 'sideRule' });
  const usedFields = getUsedRuleFields({ sideRule, stakingRule });
  const visibleRules = showsAllRules ? STAKING_RULES : COMMON_RULES;

  return (
    <Card title={t('editor.stakingTitle')}>
      <ChipGroup
        label={t('editor.stakingTitle')}
        options={buildOptions(visibleRules, (rule) => t(`rules.stakings.${rule}.name`))}
        value={stakingRule}
        onChange={setRule}
        action={
          showsAllRules ? undefined : { label: t('editor.moreRules'), onPress: () => setShowsAllRules(true) }
        }
      />
      <AppText variant="small" color="secondaryText">
        {t(`rules.stakings.${stakingRule}.description`)}
      </AppText>
      {usedFields.sequence && (
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          form={form}
          name="sequence"
          label={t('editor.sequence')}
          hint={t('editor.sequenceHint')}
          keyboardType="numbers-and-punctuation"
        />
      )}
      {usedFields.stepTable && <StepTableEditor steps={steps} onChange={setSteps} />}
      <StakePreview form={form} />
    </Card>
  );
}

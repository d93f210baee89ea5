import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/forms/ChipGroup';
import { FormTextField } from '../../../components/forms/FormTextField';
import { buildOptions } from '../../../components/forms/Option';
import { VERBATIM_INPUT_PROPS } from '../../../components/forms/TextField';
import { SIDE_RULES } from '../../../engine/types';
import type { StrategyForm } from './strategyDraft';
import { TriggerTableEditor } from './TriggerTableEditor';

export function SideRuleCard({ form }: { form: StrategyForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { value: sideRule, onChange: setSideRule } = useController({ control, name: 'sideRule' }).field;
  const { value: triggers, onChange: setTriggers } = useController({ control, name: 'historyTable' }).field;

  return (
    <Card title={t('editor.sideTitle')}>
      <ChipGroup
        label={t('editor.sideTitle')}
        options={buildOptions(SIDE_RULES, (rule) => t(`rules.sides.${rule}.name`))}
        value={sideRule}
        onChange={setSideRule}
      />
      <AppText variant="small" color="secondaryText">
        {t(`rules.sides.${sideRule}.description`)}
      </AppText>
      {sideRule === 'pattern' && (
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          form={form}
          name="pattern"
          label={t('editor.pattern')}
          hint={t('editor.patternHint')}
          autoCapitalize="characters"
        />
      )}
      {sideRule === 'history_table' && <TriggerTableEditor triggers={triggers} onChange={setTriggers} />}
    </Card>
  );
}

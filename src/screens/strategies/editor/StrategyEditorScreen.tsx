import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { showToast } from '../../../components/common/ToastHost';
import { FormTextField } from '../../../components/forms/FormTextField';
import { DeferredContent } from '../../../components/layout/DeferredContent';
import { FormFooter, FormScreen, FormScroll } from '../../../components/layout/FormScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { DEFAULT_RULES } from '../../../config/defaults';
import { useStores } from '../../../context/AppContext';
import { getTemplateRules } from '../../../data/templates';
import type { RootScreenProps } from '../../../navigation/types';
import { createUniqueName } from '../../../utils/names';
import type { StrategyContent } from '../../../utils/strategySchema';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useShowStrategy } from '../useShowStrategy';
import { AmountsCard } from './AmountsCard';
import { SideRuleCard } from './SideRuleCard';
import { StakingRuleCard } from './StakingRuleCard';
import { createDraft, createDraftSchema } from './strategyDraft';

const FIELD_ORDER = [
  'name',
  'pattern',
  'sequence',
  'baseUnit',
  'bankroll',
  'stopLoss',
  'takeProfit',
  'notes',
] as const;

export function StrategyEditorScreen({ navigation, route }: RootScreenProps<'StrategyEditor'>) {
  const { strategyId, templateId } = route.params;
  const { t } = useTranslation();
  const { strategies } = useStores();
  // Only this screen can change the library while it is open, and its own save need not render the form
  // again.
  const [library] = useState(strategies.getState().value);
  const showStrategy = useShowStrategy();

  const original = library.filter((strategy) => !strategy.locked).find(({ id }) => id === strategyId);
  const takenNames = library.filter((strategy) => strategy !== original).map(({ name }) => name);
  const template = templateId && {
    name: createUniqueName(t(`templates.${templateId}.name`), takenNames),
    notes: t(`templates.${templateId}.description`),
    rules: getTemplateRules(templateId),
  };
  const initialDraft = createDraft(original ?? template ?? { name: '', notes: '', rules: DEFAULT_RULES });
  const { form, createSubmitHandler } = useValidatedForm(
    createDraftSchema(takenNames),
    initialDraft,
    FIELD_ORDER,
  );
  const { discardDialog, markSaved } = useDiscardGuard(form);

  async function saveStrategy(content: StrategyContent) {
    const savedId = await (original
      ? strategies.updateStrategy(original, content)
      : strategies.addStrategy(content));
    markSaved();
    showStrategy(savedId);
    showToast('success', t('editor.saved'));
  }

  const handleSave = useAction(createSubmitHandler(saveStrategy));

  return (
    <FormScreen>
      <ScreenHeader
        title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
        onClose={navigation.goBack}
      />
      <FormScroll>
        <Card>
          <FormTextField
            form={form}
            name="name"
            label={t('common.name')}
            placeholder={t('editor.namePlaceholder')}
            hint={template?.notes}
          />
        </Card>
        <SideRuleCard form={form} />
        <StakingRuleCard form={form} />
        <DeferredContent>
          <AmountsCard form={form} />
          <Card>
            <FormTextField
              form={form}
              name="notes"
              label={t('editor.notes')}
              multiline
              returnKeyType="default"
            />
          </Card>
        </DeferredContent>
      </FormScroll>
      <FormFooter>
        <Button label={t('common.save')} onPress={handleSave} />
      </FormFooter>
      {discardDialog}
    </FormScreen>
  );
}

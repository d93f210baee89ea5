import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/common/Card';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Columns } from '../../../components/layout/Columns';
import { MIN_TOUCH_SIZE } from '../../../styles/theme';
import type { StrategyForm } from './strategyDraft';

export function AmountsCard({ form }: { form: StrategyForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { value: betTie, onChange: setBetTie } = useController({ control, name: 'betTie' }).field;
  const amountProps = { form, inputMode: 'numeric' } as const;
  const limitProps = { ...amountProps, placeholder: t('common.noLimit') };

  return (
    <Card>
      <Columns>
        <FormTextField {...amountProps} name="baseUnit" nextName="bankroll" label={t('rules.baseUnit')} />
        <FormTextField
          {...amountProps}
          name="bankroll"
          nextName="stopLoss"
          dependentNames={['baseUnit', 'stopLoss']}
          label={t('rules.bankroll')}
        />
      </Columns>
      <Columns>
        <FormTextField {...limitProps} name="stopLoss" nextName="takeProfit" label={t('rules.stopLoss')} />
        <FormTextField {...limitProps} name="takeProfit" label={t('rules.takeProfit')} />
      </Columns>
      <ChoiceRow
        role="checkbox"
        title={t('rules.betTie')}
        subtitle={t('editor.betTieHint')}
        isChecked={betTie}
        onPress={() => setBetTie(!betTie)}
        style={styles.checkbox}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ checkbox: { minHeight: MIN_TOUCH_SIZE, padding: 0 } });

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CommissionNotice } from '../../../components/common/CommissionNotice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SeedField } from '../../../components/forms/SeedField';
import { Columns } from '../../../components/layout/Columns';
import type { Shoe } from '../../../storage/records/shoeRecord';
import { parsePercentage } from '../../../utils/parseNumbers';
import type { SetupForm } from './setupDraft';

/** `recordedShoes` is null for random shoes. */
export function TableSettingsCard({
  form,
  recordedShoes,
}: {
  form: SetupForm;
  recordedShoes: Shoe[] | null;
}) {
  const { t } = useTranslation();
  const [commissionText, deckCount] = useWatch({
    control: form.control,
    name: ['commissionPct', 'deckCount'],
  });
  const commission = parsePercentage(commissionText);
  const hasSeed = recordedShoes === null;

  return (
    <Card>
      <Columns>
        <FormTextField
          form={form}
          name="commissionPct"
          nextName="tableMaximum"
          label={t('simulation.commissionField')}
          inputMode="decimal"
        />
        <FormTextField
          form={form}
          name="tableMaximum"
          nextName="shoesPerSession"
          label={t('simulation.tableMaximum')}
          placeholder={t('common.noLimit')}
          inputMode="numeric"
        />
      </Columns>
      {commission.ok && (
        <CommissionNotice
          commissionPct={commission.value}
          deckCount={recordedShoes?.at(0)?.deckCount ?? deckCount}
        />
      )}
      <Columns>
        <FormTextField
          form={form}
          name="shoesPerSession"
          nextName={hasSeed ? 'seed' : undefined}
          label={t('simulation.shoesPerSession')}
          inputMode="numeric"
        />
        {hasSeed && <SeedField form={form} name="seed" />}
      </Columns>
      <AppText variant="caption" color="secondaryText">
        {t('simulation.sessionHint')}
      </AppText>
    </Card>
  );
}

import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { VERBATIM_INPUT_PROPS } from './TextField';

export function SeedField<Draft extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Draft, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      {...props}
      label={t('game.optionalSeed')}
      placeholder={t('game.randomSeed')}
    />
  );
}

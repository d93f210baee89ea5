import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { FormTextField, type FormTextFieldProps } from '../../../components/forms/FormTextField';
import { VERBATIM_INPUT_PROPS } from '../../../components/forms/TextField';

export function PassphraseField<Draft extends FieldValues, Output>(props: FormTextFieldProps<Draft, Output>) {
  const { t } = useTranslation();
  const [isHidden, setIsHidden] = useState(true);
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      {...props}
      icon="key-outline"
      secureTextEntry={isHidden}
      trailing={
        <IconButton
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(isHidden ? 'transfer.showPassphrase' : 'transfer.hidePassphrase')}
          onPress={() => setIsHidden(!isHidden)}
        />
      }
    />
  );
}

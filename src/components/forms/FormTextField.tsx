import { type FieldPathByValue, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Draft extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  form: UseFormReturn<Draft, unknown, Output>;
  name: FieldPathByValue<Draft, string>;
  /** The field that the return key moves to. Without it, the key closes the keyboard. */
  nextName?: FieldPathByValue<Draft, string>;
  /** Fields whose errors depend on this one, and are validated again with it. */
  dependentNames?: FieldPathByValue<Draft, string>[];
}

export function FormTextField<Draft extends FieldValues, Output>({
  form,
  name,
  nextName,
  dependentNames,
  ...textFieldProps
}: FormTextFieldProps<Draft, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: dependentNames },
  });
  const { ref, value, onChange, onBlur } = field;
  // Text that is parsed into a list gets a sparse array of errors, one for each invalid entry.
  const [error] = [fieldState.error].flat().filter(Boolean);
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      returnKeyType={nextName ? 'next' : 'done'}
      // iOS adds this button above a number pad, and would otherwise label it in English.
      inputAccessoryViewButtonLabel={t(nextName ? 'common.next' : 'common.done')}
      submitBehavior={nextName ? 'submit' : undefined}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}

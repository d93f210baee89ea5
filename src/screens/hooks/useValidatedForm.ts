import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { convertIssue } from '../../utils/inputSchemas';
import type { InputError } from '../../utils/parseResult';

function translateInputError(t: TFunction, error: InputError): string {
  if (error.code === 'unexpected_character') return t('inputErrors.unexpected_character', error);
  return 'limit' in error ? t(`inputErrors.${error.code}`, error) : t(`inputErrors.${error.code}`);
}

/**
 * Returns a form whose draft `schema` validates and converts, with translated field errors.
 * A failed submit focuses the first invalid field of `fieldOrder`, which lists the text fields from top to
 * bottom. react-hook-form's own order is that of mounting, which is wrong for fields that appear later.
 */
export function useValidatedForm<Draft extends FieldValues, Output>(
  schema: z.ZodType<Output, Draft>,
  defaultValues: DefaultValues<Draft>,
  fieldOrder: readonly FieldPath<Draft>[],
) {
  const { t } = useTranslation();
  const form = useForm<Draft, unknown, Output>({
    defaultValues,
    shouldFocusError: false,
    resolver: zodResolver(schema, { error: (issue) => translateInputError(t, convertIssue(issue)) }),
  });

  function focusFirstError(errors: object) {
    const firstName = fieldOrder.find((name) => name in errors);
    if (firstName) form.setFocus(firstName);
  }

  function createSubmitHandler(onValid: (output: Output) => unknown): () => Promise<unknown> {
    return () => form.handleSubmit((output) => onValid(output), focusFirstError)();
  }

  return { form, createSubmitHandler };
}

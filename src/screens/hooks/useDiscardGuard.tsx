import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { useRootNavigation } from './useRootNavigation';

/**
 * Asks before any way of leaving a changed form. `markSaved` allows leaving until a value changes again.
 * While `isSubmitting`, leaving cancels the submission, because it could finish while the dialog is open.
 */
export function useDiscardGuard<Draft extends FieldValues, Output>(
  { control, subscribe }: UseFormReturn<Draft, unknown, Output>,
  { isSubmitting = false } = {},
) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isDirty } = useFormState({ control });
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(() => {
    function markUnsaved() {
      isSavedRef.current = false;
    }
    return subscribe({ formState: { values: true }, callback: markUnsaved });
  }, [subscribe]);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function markSaved() {
    isSavedRef.current = true;
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, markSaved };
}

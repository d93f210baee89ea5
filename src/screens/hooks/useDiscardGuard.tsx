import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { useRootNavigation } from './useRootNavigation';

/**
 * Asks before any way of leaving a changed form. Call `markSaved` before leaving after a save.
 * While `isSubmitting`, leaving cancels the submission at once, because it could finish behind the question.
 */
export function useDiscardGuard<Draft extends FieldValues, Output>(
  { control }: UseFormReturn<Draft, unknown, Output>,
  { isSubmitting = false } = {},
) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isDirty } = useFormState({ control });
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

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

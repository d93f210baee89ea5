import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { useRootNavigation } from './useRootNavigation';

/** Asks before any way of leaving a changed form. Call `markSaved` before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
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

import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/common/ToastHost';
import { StorageError } from '../../storage/recordStorage';
import { useRootNavigation } from './useRootNavigation';

export function showFailure(t: TFunction, error: unknown): void {
  if (error instanceof StorageError) {
    showToast('error', t('errors.storage'));
  } else {
    console.error(error);
    showToast('error', t('errors.unexpected'));
  }
}

/**
 * Returns a press handler that runs `action` and shows a toast when it fails.
 * It ignores the second tap of a double tap: a call while `action` runs, or after it has left the screen.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isRunningRef = useRef(false);

  return (...args) => {
    if (isRunningRef.current || !navigation.isFocused()) return;
    isRunningRef.current = true;
    action(...args)
      .catch((error: unknown) => showFailure(t, error))
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}

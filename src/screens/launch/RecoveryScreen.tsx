import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';

/** Replaces the navigator after a rendering error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  // An error in the first render would otherwise leave the splash screen on top.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <ScreenHeader title={t('app.name')} />
      <EmptyState
        icon="construct"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        actionLabel={t('errors.crashAction')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { combineLoadStates, type Loadable } from '../../utils/loadState';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** Shows `children` once all `sources` are loaded, and otherwise the loading or error state. */
export function LoadBoundary({ sources, children }: PropsWithChildren<{ sources: Loadable[] }>) {
  const { t } = useTranslation();
  const loadState = combineLoadStates(sources);

  if (loadState.status === 'loading') return <Spinner />;
  if (loadState.status === 'failed') {
    return (
      <EmptyState
        icon="alert"
        title={t('errors.loadFailedTitle')}
        message={t('errors.loadFailedMessage')}
        actionLabel={t('common.retry')}
        onAction={() => sources.forEach((source) => source.retryLoad())}
      />
    );
  }
  return (
    <>
      {loadState.unreadableCount > 0 && (
        <Banner icon="warning" text={t('errors.unreadable', { count: loadState.unreadableCount })} />
      )}
      {children}
    </>
  );
}

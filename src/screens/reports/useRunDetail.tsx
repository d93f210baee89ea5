import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Spinner } from '../../components/common/Spinner';
import { readRunDetail } from '../../stores/runs/runDetail';
import { useAsyncValue } from '../hooks/useAsyncValue';

/** Reads a run's reports on demand. While `detail` is null, `fallback` is the loading or error state. */
export function useRunDetail(runId: string) {
  const { t } = useTranslation();
  const result = useAsyncValue(useCallback(() => readRunDetail(runId), [runId]));
  const fallback =
    result.status === 'failed' ? (
      <EmptyState
        icon="alert"
        title={t('reports.unreadableTitle')}
        message={t('reports.unreadableMessage')}
        actionLabel={t('common.retry')}
        onAction={result.retryLoad}
      />
    ) : (
      <Spinner />
    );
  return { detail: result.status === 'ready' ? result.value : null, fallback };
}

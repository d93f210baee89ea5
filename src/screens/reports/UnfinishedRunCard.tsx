import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { Columns } from '../../components/layout/Columns';
import { useStores } from '../../context/AppContext';
import type { Run } from '../../storage/records/runRecords';
import { getRunTitle } from './describeRun';
import { RunProgress } from './RunProgress';

interface UnfinishedRunCardProps {
  run: Run;
  onResume: () => void;
  onDelete: () => void;
}

/** A run without a report: in progress, interrupted or failed. */
export function UnfinishedRunCard({ run, onResume, onDelete }: UnfinishedRunCardProps) {
  const { t } = useTranslation();
  const activeRunId = useStore(useStores().simulation, ({ activeRun }) => activeRun?.runId);

  if (run.id === activeRunId) {
    return (
      <RowCard
        icon="hourglass"
        title={getRunTitle(run)}
        subtitle={t('game.shoeCount', { count: run.shoeCount })}
      >
        <RunProgress />
      </RowCard>
    );
  }
  const hasFailed = run.status === 'failed';
  return (
    <RowCard
      icon={hasFailed ? 'alert-circle' : 'pause'}
      tone={hasFailed ? 'danger' : 'accent'}
      title={getRunTitle(run)}
      subtitle={t(hasFailed ? 'reports.failed' : 'reports.interrupted')}
    >
      <Columns>
        <Button isSmall variant="danger" label={t('common.delete')} onPress={onDelete} />
        <Button
          isSmall
          label={t(hasFailed ? 'common.retry' : 'reports.finish')}
          disabled={activeRunId !== undefined}
          onPress={onResume}
        />
      </Columns>
    </RowCard>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ErrorNotice, Notice } from '../../../components/common/Notice';
import { FormFooter } from '../../../components/layout/FormScreen';
import { RunProgress } from '../../reports/RunProgress';
import type { RunState } from './useStartRun';

interface RunFooterProps {
  /** Why the run cannot start, or null when it can. */
  blockingReason: string | null;
  runState: RunState;
  onRun: () => void;
}

export function RunFooter({ blockingReason, runState, onRun }: RunFooterProps) {
  const { t } = useTranslation();
  const hasFailed = runState === 'failed';
  return (
    <FormFooter>
      {runState === 'running' ? (
        <RunProgress />
      ) : (
        <>
          {blockingReason !== null && (
            <Notice tone="accent" icon="information-circle" text={blockingReason} />
          )}
          {hasFailed && <ErrorNotice text={t('simulation.failed')} />}
          <Button
            icon="play"
            label={t(hasFailed ? 'common.retry' : 'simulation.run')}
            disabled={blockingReason !== null}
            onPress={onRun}
          />
        </>
      )}
    </FormFooter>
  );
}

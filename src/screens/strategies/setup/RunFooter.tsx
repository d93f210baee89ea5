import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/common/Button';
import { ErrorNotice, Notice } from '../../../components/common/Notice';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useStores } from '../../../context/AppContext';
import { RunProgress } from '../../reports/RunProgress';

interface RunFooterProps {
  /** Why the run cannot start, or null when it can. */
  blockingReason: string | null;
  hasFailed: boolean;
  onRun: () => void;
}

export function RunFooter({ blockingReason, hasFailed, onRun }: RunFooterProps) {
  const { t } = useTranslation();
  const isRunning = useStore(useStores().simulation, ({ activeRun }) => activeRun !== null);
  return (
    <ScreenFooter>
      {isRunning ? (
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
    </ScreenFooter>
  );
}

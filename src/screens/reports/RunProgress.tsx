import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ProgressBar } from '../../components/common/ProgressBar';
import { SpacedRow } from '../../components/layout/SpacedRow';
import { useStores } from '../../context/AppContext';
import { usePolledValue } from '../../context/usePolledValue';
import { MIN_TOUCH_SIZE } from '../../styles/theme';

/** Chunks can finish every few milliseconds, and rendering each one would slow the run. */
const PROGRESS_INTERVAL_MS = 100;

/** The progress of the active run, with Cancel. */
export function RunProgress() {
  const { t } = useTranslation();
  const { simulation } = useStores();
  const [phase, setPhase] = useState<'running' | 'cancelling'>('running');
  const activeRun = usePolledValue(() => simulation.getState().activeRun, PROGRESS_INTERVAL_MS);

  function handleCancel() {
    setPhase('cancelling');
    // The new label is drawn first, because building and opening the partial report takes several frames.
    requestAnimationFrame(() => void simulation.cancelRun());
  }

  if (!activeRun) return null;
  const { dealtShoeCount, shoeCount } = activeRun;
  const label = t(`simulation.phases.${phase}`);

  // Cancel sits above the bar, so the second tap of a double tap on Run does not land on it.
  return (
    <>
      <Button
        variant="outline"
        label={t('common.cancel')}
        disabled={phase === 'cancelling'}
        onPress={handleCancel}
      />
      <View style={styles.progress}>
        <SpacedRow>
          <AppText variant="bodyBold" isFixed>
            {label}
          </AppText>
          <AppText variant="small" color="secondaryText" isFixed>
            {t('common.position', { position: dealtShoeCount, total: shoeCount })}
          </AppText>
        </SpacedRow>
        <ProgressBar fraction={dealtShoeCount / shoeCount} label={label} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'space-evenly' } });

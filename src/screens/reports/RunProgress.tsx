import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ProgressBar } from '../../components/common/ProgressBar';
import { SpacedRow } from '../../components/layout/SpacedRow';
import { useStores } from '../../context/AppContext';
import { MIN_TOUCH_SIZE } from '../../styles/theme';

/** The progress of the active run, with Cancel. */
export function RunProgress() {
  const { t } = useTranslation();
  const { simulation } = useStores();
  const activeRun = useStore(simulation, (state) => state.activeRun);

  if (activeRun === null) return null;
  const { phase, dealtShoeCount, shoeCount } = activeRun;
  const label = t(`simulation.phases.${phase}`);

  // Cancel sits above the bar, so the second tap of a double tap on Run does not land on it.
  return (
    <>
      <Button
        variant="outline"
        label={t('common.cancel')}
        disabled={phase === 'cancelling'}
        onPress={() => void simulation.cancelRun()}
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { StepSlider } from '../../../components/forms/StepSlider';
import { Columns } from '../../../components/layout/Columns';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { SPACING } from '../../../styles/theme';
import { SpeedSelector } from './PlaybackSelectors';
import { TransportButtons } from './TransportButtons';
import type { Playback } from './usePlayback';

interface PlaybackControlsProps {
  playback: Playback;
  handNumber: number;
  handCount: number;
  /** A control to show beside the speed. */
  children?: ReactNode;
}

export function PlaybackControls({ playback, handNumber, handCount, children }: PlaybackControlsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { stepIndex, lastStepIndex, isPlaying, seekToStep } = playback;

  const buttons = (
    <TransportButtons
      isAtStart={stepIndex === 0}
      isAtEnd={stepIndex === lastStepIndex}
      isPlaying={isPlaying}
      onMove={playback.moveBySteps}
      onToggle={playback.togglePlayback}
    />
  );

  return (
    <ScreenFooter>
      <View style={styles.sliderRow}>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="secondaryText"
          boldColor="text"
          isFixed
          style={isCompact ? styles.compactPosition : styles.position}
        >
          {t('replay.position', { handNumber, handCount })}
        </AppText>
        <StepSlider
          label={t('replay.slider')}
          value={stepIndex}
          maximum={lastStepIndex}
          onChange={seekToStep}
        />
        {isCompact && buttons}
      </View>
      {!isCompact && buttons}
      <Columns>
        {children}
        <SpeedSelector value={playback.stepsPerSecond} onChange={playback.setStepsPerSecond} />
      </Columns>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  // The label has a set width, so that the slider does not move under the finger as the hand number grows.
  position: { minWidth: 124 },
  compactPosition: { width: 60 },
});

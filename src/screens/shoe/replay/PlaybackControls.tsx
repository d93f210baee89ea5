import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { StepSlider } from '../../../components/forms/StepSlider';
import { Columns } from '../../../components/layout/Columns';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { RADII, SPACING } from '../../../styles/theme';
import { SpeedSelector } from './PlaybackSelectors';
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
  const stepButtonProps = { color: 'primaryText', fill: 'primaryTint' } as const;

  const buttons = (
    <View style={[styles.buttons, isCompact && styles.compactButtons]}>
      <IconButton
        {...stepButtonProps}
        icon="play-skip-back"
        label={t('replay.stepBack')}
        disabled={stepIndex === 0}
        onPress={() => seekToStep(stepIndex - 1)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'replay.pause' : 'replay.play')}
        color="onFill"
        fill="primary"
        iconSize={26}
        onPress={playback.togglePlayback}
        style={[styles.playButton, !isCompact && styles.largePlayButton]}
      />
      <IconButton
        {...stepButtonProps}
        icon="play-skip-forward"
        label={t('replay.stepForward')}
        disabled={stepIndex === lastStepIndex}
        onPress={() => seekToStep(stepIndex + 1)}
      />
    </View>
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
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.extraLarge },
  compactButtons: { gap: SPACING.tiny },
  playButton: { borderRadius: RADII.full },
  largePlayButton: { width: 58, height: 58 },
});

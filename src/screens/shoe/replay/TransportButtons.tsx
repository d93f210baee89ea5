import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { RADII, SPACING } from '../../../styles/theme';

interface TransportButtonsProps {
  isAtStart: boolean;
  isAtEnd: boolean;
  isPlaying: boolean;
  onMove: (stepCount: number) => void;
  onToggle: () => void;
}

export function TransportButtons({ isAtStart, isAtEnd, isPlaying, onMove, onToggle }: TransportButtonsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const stepButtonProps = { color: 'primaryText', fill: 'primaryTint' } as const;

  return (
    <View style={[styles.buttons, isCompact && styles.compactButtons]}>
      <IconButton
        {...stepButtonProps}
        icon="play-skip-back"
        label={t('replay.stepBack')}
        disabled={isAtStart}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'replay.pause' : 'replay.play')}
        color="onFill"
        fill="primary"
        iconSize={26}
        onPress={onToggle}
        style={[styles.playButton, !isCompact && styles.largePlayButton]}
      />
      <IconButton
        {...stepButtonProps}
        icon="play-skip-forward"
        label={t('replay.stepForward')}
        disabled={isAtEnd}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.extraLarge },
  compactButtons: { gap: SPACING.tiny },
  playButton: { borderRadius: RADII.full },
  largePlayButton: { width: 58, height: 58 },
});

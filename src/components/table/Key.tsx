import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ColorName, RADII } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { playLightHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useIsCompact } from '../layout/useIsCompact';

const KEY_MARGIN = 3;

interface KeyProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
  fill?: ColorName;
  /** The key's share of the row's width. */
  flex?: number;
  children: ReactNode;
}

/** A keypad key. Its touch area includes the margin around its face. */
export function Key({ label, disabled, onPress, fill = 'background', flex = 1, children }: KeyProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  function handlePress() {
    playLightHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={{ flex, padding: KEY_MARGIN }}
    >
      <View style={[styles.face, isCompact && styles.compactFace, { backgroundColor: colors[fill] }]}>
        {children}
      </View>
    </Touchable>
  );
}

export function UndoKey(props: Pick<KeyProps, 'disabled' | 'onPress'>) {
  const { t } = useTranslation();
  return (
    <Key label={t('shoe.undo')} fill="accentTint" {...props}>
      <Icon name="arrow-undo" color="accentText" size={18} />
      <AppText variant="label" color="accentText" allowFontScaling={false}>
        {t('shoe.undo')}
      </AppText>
    </Key>
  );
}

export function KeyRow({ isTall = false, children }: { isTall?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.row, isTall && styles.tallRow]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  face: {
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
    boxShadow: `0px 2px 0px ${colors.border}`,
  },
  compactFace: { minHeight: 42 },
  row: { flexDirection: 'row', margin: -KEY_MARGIN },
  tallRow: { height: 78 },
}));

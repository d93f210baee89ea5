import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CONTENT_WIDTH, RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { SuitPattern } from '../art/SuitPattern';
import { useIsCompact } from './useIsCompact';

interface SurfaceProps {
  /** A top panel spans the screen and has only its bottom corners rounded. */
  shape: 'card' | 'topPanel';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The patterned table surface. */
export function Surface({ shape, contentStyle, children }: SurfaceProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={[styles.surface, shape === 'topPanel' && styles.topPanel]}>
      <SuitPattern />
      <View
        style={[
          styles.content,
          isCompact && styles.compactContent,
          shape === 'topPanel' && styles.topPanelContent,
          contentStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { overflow: 'hidden', borderRadius: RADII.extraLarge, backgroundColor: colors.surface },
  topPanel: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  content: { ...CONTENT_WIDTH, gap: SPACING.medium, padding: SPACING.medium },
  compactContent: { gap: SPACING.small },
  topPanelContent: { paddingTop: 0, paddingHorizontal: SPACING.large },
}));

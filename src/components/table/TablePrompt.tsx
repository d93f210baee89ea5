import { View } from 'react-native';

import { RADII, SPACING } from '../../styles/theme';
import { TEXT_VARIANTS } from '../../styles/typography';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';
import { SpacedRow } from '../layout/SpacedRow';
import { useIsCompact } from '../layout/useIsCompact';

interface TablePromptProps {
  title: string;
  /** Shown at the end of the title's line. */
  note?: string;
  detail?: string;
  /** Lines reserved for `detail`, so that the controls below do not move when it changes. */
  detailLineCount?: number;
}

/** The caption under the cards on a `Surface`. */
export function TablePrompt({ title, note, detail, detailLineCount = 1 }: TablePromptProps) {
  const styles = useStyles();
  const [titleVariant, detailVariant] = useIsCompact()
    ? (['label', 'caption'] as const)
    : (['smallBold', 'small'] as const);
  const detailStyle = { minHeight: detailLineCount * TEXT_VARIANTS[detailVariant].lineHeight };
  useAnnouncement([title, detail, note].filter(Boolean).join('. '));

  return (
    <View style={styles.prompt}>
      <SpacedRow>
        <AppText variant={titleVariant} color="onSurface" isFixed style={styles.title}>
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant={detailVariant} color="onSurface" boldColor="onSurface" isFixed>
            {note}
          </AppText>
        )}
      </SpacedRow>
      {detail !== undefined && (
        <AppText variant={detailVariant} color="onSurface" isFixed style={detailStyle}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.medium,
    backgroundColor: colors.surfaceInset,
  },
  title: { flexShrink: 1 },
}));

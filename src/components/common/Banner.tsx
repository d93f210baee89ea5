import { View } from 'react-native';

import { CONTENT_WIDTH, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** A full-width strip under the header, which does not scroll away. */
export function Banner({ text, icon = 'information-circle' }: { text: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={styles.content}>
        <Icon name={icon} color="accentText" size={16} />
        <AppText variant="label" color="accentText" isFixed style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.accentTint },
  content: {
    ...CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  text: { flex: 1 },
}));

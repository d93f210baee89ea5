import { View } from 'react-native';

import { RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppMark } from '../art/AppMark';
import { SuitPattern } from '../art/SuitPattern';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({ icon, title, message, actionLabel, onAction }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={styles.disc}>
          <SuitPattern />
          <AppMark width={104} />
        </View>
        <View style={styles.iconBadge}>
          <Icon name={icon} color="onFill" size={22} />
        </View>
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="small" color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.large,
  },
  illustration: { marginBottom: SPACING.small },
  disc: {
    width: 136,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  iconBadge: {
    position: 'absolute',
    right: -SPACING.small,
    bottom: -SPACING.tiny,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.small, minWidth: 180 },
}));

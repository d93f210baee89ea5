import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, type Tone, TONES } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends Pick<ViewProps, 'role'> {
  /** May hold `<b>` spans, so it must not contain a user's own text. */
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({ text, tone = 'primary', icon, role }: NoticeProps) {
  const { colors } = useTheme();
  useAnnouncement(role && text);
  return (
    <View role={role} style={[styles.notice, { backgroundColor: colors[TONES[tone].tint] }]}>
      {icon && <Icon name={icon} color={TONES[tone].text} />}
      <AppText variant="small" boldColor="text" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function ErrorNotice({ text }: { text: string }) {
  return <Notice role="alert" tone="danger" icon="alert-circle" text={text} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.small, padding: SPACING.medium, borderRadius: RADII.medium },
  text: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '../../styles/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface RowCardProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'children'> {
  icon: IconName;
  tone?: Tone;
}

/** A card that starts with an icon, a title and a subtitle, and has its controls below them. */
export function RowCard({ icon, tone, children, ...rowProps }: RowCardProps) {
  return (
    <Card style={styles.card}>
      <ListRow leading={<IconTile name={icon} tone={tone} />} style={styles.row} {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.medium }, row: { padding: 0 } });

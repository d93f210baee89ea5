import { Children } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Card } from './Card';

/** A card of one or more rows, with a divider between them. */
export function ListCard({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  divider: { height: 1, marginHorizontal: SPACING.medium, backgroundColor: colors.border },
}));

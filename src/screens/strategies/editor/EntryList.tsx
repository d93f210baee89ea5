import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { RADII, SPACING } from '../../../styles/theme';
import { createThemedStyles } from '../../../styles/useTheme';

interface EntryListProps {
  sentences: string[];
  maxCount: number;
  addLabel: string;
  /** `index` is the length of the list for a new entry. */
  renderEditDialog: (index: number, onClose: () => void) => ReactNode;
  onRemove: (index: number) => void;
}

/** The numbered rows of a step or trigger table. The last remaining row cannot be removed. */
export function EntryList({ sentences, maxCount, addLabel, renderEditDialog, onRemove }: EntryListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <View style={styles.list}>
      {sentences.map((sentence, index) => (
        <View key={index} style={styles.row}>
          <Touchable onPress={() => setEditedIndex(index)} style={styles.entry}>
            <AppText variant="bodyBold" color="primaryText">
              {index + 1}
            </AppText>
            <AppText variant="small" style={styles.sentence}>
              {sentence}
            </AppText>
            <Icon name="create-outline" color="primaryText" />
          </Touchable>
          {sentences.length > 1 && (
            <IconButton
              icon="close"
              label={t('editor.removeEntry', { number: index + 1 })}
              onPress={() => onRemove(index)}
            />
          )}
        </View>
      ))}
      {sentences.length < maxCount && (
        <Button
          isSmall
          variant="outline"
          icon="add"
          label={addLabel}
          onPress={() => setEditedIndex(sentences.length)}
        />
      )}
      {editedIndex !== null && renderEditDialog(editedIndex, () => setEditedIndex(null))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.medium,
    backgroundColor: colors.background,
  },
  entry: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    paddingLeft: SPACING.medium,
  },
  sentence: { flex: 1 },
}));

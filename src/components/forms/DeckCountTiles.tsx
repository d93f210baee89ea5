import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_DECK_COUNT } from '../../engine/shuffle';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Field } from './Field';
import { buildOptions, type ValueProps } from './Option';
import { RadioGroup } from './RadioGroup';

const DECK_COUNTS = Array.from({ length: MAX_DECK_COUNT }, (_, index) => index + 1);

export function DeckCountTiles(props: ValueProps<number>) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTile(label: string, isSelected: boolean) {
    return (
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        <AppText variant="bodyBold" color={isSelected ? 'onFill' : 'text'}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <Field label={t('game.decks')}>
      <RadioGroup
        {...props}
        label={t('game.decks')}
        options={buildOptions(DECK_COUNTS, String)}
        style={styles.grid}
        optionStyle={styles.target}
        renderOption={renderTile}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.tiny },
  target: { width: '25%', padding: SPACING.tiny },
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
    backgroundColor: colors.background,
    boxShadow: `0px 2px 0px ${colors.border}`,
  },
  selectedTile: { backgroundColor: colors.accent },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Bead } from '../../../components/table/Bead';
import { KeyRow, UndoKey } from '../../../components/table/Key';
import { OutcomeKeys } from '../../../components/table/OutcomeKeys';
import { LIMITS } from '../../../config/limits';
import { SIDES } from '../../../engine/types';
import { RADII, SPACING } from '../../../styles/theme';
import { createThemedStyles } from '../../../styles/useTheme';
import { decodeOutcomes, encodeOutcomes } from '../../../utils/parseOutcomes';
import { formatWinners } from '../describeStrategy';

/** Builds a string of P and B letters by tapping. */
export function WinnersInput({
  letters,
  onChange,
}: {
  letters: string;
  onChange: (letters: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${t('editor.triggers.winners')}: ${formatWinners(t, letters)}`}
        style={styles.beads}
      >
        {decodeOutcomes(letters).map((outcome, index) => (
          <Bead key={index} outcome={outcome} size={28} />
        ))}
      </View>
      <KeyRow>
        <OutcomeKeys
          outcomes={SIDES}
          disabled={letters.length >= LIMITS.patternLength}
          onPress={(outcome) => onChange(letters + encodeOutcomes([outcome]))}
        />
        <UndoKey disabled={letters === ''} onPress={() => onChange(letters.slice(0, -1))} />
      </KeyRow>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  beads: {
    minHeight: 46,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.tiny,
    marginBottom: SPACING.tiny,
    padding: SPACING.small,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.medium,
  },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { Columns } from '../../../components/layout/Columns';
import { RADII, SPACING } from '../../../styles/theme';
import { useTheme } from '../../../styles/useTheme';
import { type Answer, ANSWERS } from './useDrillRound';

const APPEARANCES = {
  open: { text: 'primaryText', border: 'primaryText', fill: 'card', icon: null },
  correct: { text: 'successText', border: 'successText', fill: 'successTint', icon: 'checkmark-circle' },
  incorrect: { text: 'dangerText', border: 'dangerText', fill: 'dangerTint', icon: 'close-circle' },
  unused: { text: 'secondaryText', border: 'border', fill: 'card', icon: null },
} as const;

interface AnswerButtonsProps {
  /** Undefined until the user answers. */
  answer: Answer | undefined;
  correctAnswer: Answer;
  onAnswer: (answer: Answer) => void;
}

/** After an answer, both the chosen and the correct option are marked. */
export function AnswerButtons({ answer, correctAnswer, onAnswer }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getAppearance(option: Answer) {
    if (answer === undefined) return APPEARANCES.open;
    if (option === correctAnswer) return APPEARANCES.correct;
    return option === answer ? APPEARANCES.incorrect : APPEARANCES.unused;
  }

  return (
    <Columns>
      {ANSWERS.map((option) => {
        const { text, border, fill, icon } = getAppearance(option);
        return (
          <Touchable
            key={option}
            disabled={answer !== undefined}
            onPress={() => onAnswer(option)}
            style={[
              styles.button,
              answer && styles.answered,
              { borderColor: colors[border], backgroundColor: colors[fill] },
            ]}
          >
            {icon && <Icon name={icon} color={text} size={22} />}
            <AppText variant="bodyBold" color={text} isFixed>
              {t(`drill.answers.${option}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    borderWidth: 2,
    borderRadius: RADII.large,
  },
  answered: { opacity: 1 },
});

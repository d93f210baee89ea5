import { useTranslation } from 'react-i18next';

import { type Outcome, OUTCOMES } from '../../engine/types';
import { AppText } from '../common/AppText';
import { Key } from './Key';

interface OutcomeKeysProps {
  outcomes?: readonly Outcome[];
  /** Read by screen readers before each outcome's name. */
  labelPrefix?: string;
  disabled?: boolean;
  onPress: (outcome: Outcome) => void;
}

/** A coloured key for each outcome, for use in a `KeyRow`. */
export function OutcomeKeys({
  outcomes = OUTCOMES,
  labelPrefix,
  disabled = false,
  onPress,
}: OutcomeKeysProps) {
  const { t } = useTranslation();
  return outcomes.map((outcome) => {
    const name = t(`game.outcomes.${outcome}`);
    return (
      <Key
        key={outcome}
        label={labelPrefix ? `${labelPrefix}: ${name}` : name}
        fill={outcome}
        flex={1.7}
        disabled={disabled}
        onPress={() => onPress(outcome)}
      >
        <AppText variant="bodyBold" color="onOutcome" isFixed>
          {name}
        </AppText>
      </Key>
    );
  });
}

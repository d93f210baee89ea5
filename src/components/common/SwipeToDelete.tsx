import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps extends PropsWithChildren {
  itemName: string;
  onDelete: () => void;
}

export function SwipeToDelete({ itemName, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function renderAction(swipeable: SwipeableMethods) {
    return (
      <Touchable
        aria-label={t('common.deleteItem', { name: itemName })}
        aria-hidden={!isOpen}
        tabIndex={isOpen ? 0 : -1}
        style={styles.action}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}
      >
        <Icon name="trash" color="onOutcome" size={22} />
        <AppText variant="label" color="onOutcome" isFixed>
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderAction(swipeable)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  action: {
    width: 80,
    marginLeft: SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.large,
    backgroundColor: colors.banker,
  },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { HeaderButton } from '../../components/layout/ScreenHeader';

/** A header button that shows a shoe's seed as text that can be copied. */
export function SeedButton({ seed, deckCount }: { seed: string; deckCount: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton label={t('game.seed')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('game.seed')}
          message={t('shoe.seedExplanation', { decks: t('game.deckCount', { count: deckCount }) })}
          onDismiss={() => setIsOpen(false)}
        >
          <AppText variant="heading" color="primaryText" selectable>
            {seed}
          </AppText>
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

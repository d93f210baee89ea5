import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { useLoadable } from '../../context/useStoredValue';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';
import { ShoeList } from './ShoeList';
import { useNewShoe } from './useNewShoe';

export function ShoeHomeScreen() {
  const { t } = useTranslation();
  const shoeStore = useStores().shoes;
  const storedShoes = useLoadable(shoeStore);
  // This screen stays mounted under the table, where rendering the list for each card would slow the keys.
  const shoes = useValueWhileFocused(shoeStore);
  const { requestNewShoe, limitDialog } = useNewShoe(shoes);

  return (
    <Screen>
      <ScreenHeader title={t('shoe.homeTitle')} />
      <LoadBoundary sources={[storedShoes]}>
        {shoes.length === 0 ? (
          <ScreenScroll>
            <EmptyState
              icon="albums"
              title={t('shoe.emptyTitle')}
              message={t('shoe.emptyMessage')}
              actionLabel={t('shoe.new')}
              onAction={requestNewShoe}
            />
          </ScreenScroll>
        ) : (
          <>
            <ShoeList shoes={shoes} />
            <ScreenFooter>
              <Button icon="add" label={t('shoe.new')} onPress={requestNewShoe} />
            </ScreenFooter>
          </>
        )}
      </LoadBoundary>
      {limitDialog}
    </Screen>
  );
}

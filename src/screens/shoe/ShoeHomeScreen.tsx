import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { useStoredValue } from '../../context/useStoredValue';
import type { Shoe } from '../../storage/records/shoeRecord';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';
import { ShoeList } from './ShoeList';
import { useNewShoe } from './useNewShoe';

function ShoeHomeContent({ shoes }: { shoes: Shoe[] }) {
  const { t } = useTranslation();
  const { requestNewShoe, limitDialog } = useNewShoe(shoes);

  return (
    <>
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
      {limitDialog}
    </>
  );
}

export function ShoeHomeScreen() {
  const { t } = useTranslation();
  const { value: storedShoes, loadState, retryLoad } = useStoredValue(useStores().shoes);
  // This screen stays mounted under the table, where rendering the list for each card would slow the keys.
  const shoes = useValueWhileFocused(storedShoes);

  return (
    <Screen>
      <ScreenHeader title={t('shoe.homeTitle')} />
      <LoadBoundary sources={[{ loadState, retryLoad }]}>
        <ShoeHomeContent shoes={shoes} />
      </LoadBoundary>
    </Screen>
  );
}

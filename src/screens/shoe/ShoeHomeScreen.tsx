import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FadeUp } from '../../components/common/FadeUp';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { useStoredValue } from '../../context/useStoredValue';
import type { Shoe } from '../../storage/records/shoeRecord';
import { ShoeRow } from './ShoeRow';
import { useNewShoe } from './useNewShoe';

/** A status stands for the heading of the shoes that have it. */
type ListItem = Shoe | Shoe['status'];

function groupByStatus(shoes: Shoe[]): ListItem[] {
  return (['in_progress', 'ended'] as const).flatMap((status) => {
    const group = shoes.filter((shoe) => shoe.status === status);
    return group.length > 0 ? [status, ...group] : [];
  });
}

export function ShoeHomeScreen() {
  const { t } = useTranslation();
  const shoes = useStoredValue(useStores().shoes);
  const { requestNewShoe, limitDialog } = useNewShoe(shoes.value);

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (typeof item === 'string') return <SectionHeading title={t(`shoe.sections.${item}`)} />;
    return (
      <FadeUp index={index}>
        <ShoeRow shoe={item} />
      </FadeUp>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('shoe.homeTitle')} />
      <LoadBoundary sources={[shoes]}>
        <ScreenList
          data={groupByStatus(shoes.value)}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          renderItem={renderItem}
          ListEmptyComponent={
            <EmptyState
              icon="albums"
              title={t('shoe.emptyTitle')}
              message={t('shoe.emptyMessage')}
              actionLabel={t('shoe.new')}
              onAction={requestNewShoe}
            />
          }
        />
        {shoes.value.length > 0 && (
          <ScreenFooter>
            <Button icon="add" label={t('shoe.new')} onPress={requestNewShoe} />
          </ScreenFooter>
        )}
      </LoadBoundary>
      {limitDialog}
    </Screen>
  );
}

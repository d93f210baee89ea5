import { useTranslation } from 'react-i18next';

import { FadeUp } from '../../components/common/FadeUp';
import { SectionHeading } from '../../components/common/SectionHeading';
import { ScreenList } from '../../components/layout/ScreenContent';
import type { Shoe } from '../../storage/records/shoeRecord';
import { ShoeRow } from './ShoeRow';

/** A status stands for the heading of the shoes that have it. */
type ListItem = Shoe | Shoe['status'];

function groupByStatus(shoes: Shoe[]): ListItem[] {
  return (['in_progress', 'ended'] as const).flatMap((status) => {
    const group = shoes.filter((shoe) => shoe.status === status);
    return group.length > 0 ? [status, ...group] : [];
  });
}

export function ShoeList({ shoes }: { shoes: Shoe[] }) {
  const { t } = useTranslation();

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (typeof item === 'string') return <SectionHeading title={t(`shoe.sections.${item}`)} />;
    return (
      <FadeUp index={index}>
        <ShoeRow shoe={item} />
      </FadeUp>
    );
  }

  return (
    <ScreenList
      data={groupByStatus(shoes)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={renderItem}
    />
  );
}

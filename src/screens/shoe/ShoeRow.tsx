import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { RoadThumbnail } from '../../components/roads/RoadThumbnail';
import { Tallies } from '../../components/table/Tallies';
import { useDateFormatter } from '../../context/useDateFormatter';
import { listOutcomes } from '../../engine/shoe';
import type { Shoe } from '../../storage/records/shoeRecord';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { ShoeMenu } from './ShoeMenu';

export const ShoeRow = memo(function ShoeRow({ shoe }: { shoe: Shoe }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useRootNavigation();
  const outcomes = listOutcomes(shoe);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<RoadThumbnail outcomes={outcomes} />}
        title={shoe.name}
        subtitle={`${t(`shoe.modes.${shoe.mode}.name`)} · ${formatDate(shoe.createdAt)}`}
        trailing={false}
        onPress={() =>
          navigation.navigate(shoe.status === 'ended' ? 'ShoeReplay' : 'ShoeTable', { shoeId: shoe.id })
        }
        style={styles.row}
      >
        <Tallies outcomes={outcomes} isSmall />
      </ListRow>
      <ShoeMenu shoe={shoe} color="secondaryText" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  row: { flex: 1, paddingRight: 0 },
});

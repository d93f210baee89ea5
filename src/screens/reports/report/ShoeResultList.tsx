import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { ChipGroup } from '../../../components/forms/ChipGroup';
import { buildOptions } from '../../../components/forms/Option';
import { ScreenList } from '../../../components/layout/ScreenContent';
import type { StrategyReport } from '../../../stores/runs/runDetail';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../styles/theme';
import { createThemedStyles } from '../../../styles/useTheme';
import { formatMoney, formatNumber, formatSignedMoney } from '../../../utils/formatNumbers';
import { listShoeRows, SHOE_ORDERS, type ShoeOrder, type ShoeRow } from '../../../utils/shoeTable';

const CHEVRON_SIZE = 16;

interface ShoeResultListProps {
  report: StrategyReport;
  header: ReactNode;
  onOpenShoe: (shoeIndex: number) => void;
}

interface ShoeResultRowProps extends ShoeRow, Pick<ShoeResultListProps, 'onOpenShoe'> {
  isLast: boolean;
}

const ShoeResultRow = memo(function ShoeResultRow({
  shoeIndex,
  net,
  balance,
  isLast,
  onOpenShoe,
}: ShoeResultRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cells = {
    shoe: formatNumber(shoeIndex + 1),
    net: formatSignedMoney(net),
    balance: formatMoney(balance),
  };
  return (
    <Touchable
      aria-label={t('reports.shoeRow', cells)}
      onPress={() => onOpenShoe(shoeIndex)}
      style={[styles.row, isLast && styles.lastRow]}
    >
      <AppText variant="small" isFixed style={styles.numberCell}>
        {cells.shoe}
      </AppText>
      <AppText variant="smallBold" align="right" isFixed style={styles.amountCell}>
        {cells.net}
      </AppText>
      <AppText variant="small" color="secondaryText" align="right" isFixed style={styles.amountCell}>
        {cells.balance}
      </AppText>
      <Icon name="chevron-forward" color="secondaryText" size={CHEVRON_SIZE} />
    </Touchable>
  );
});

export function ShoeResultList({ report: { bankroll, shoeNets }, header, onOpenShoe }: ShoeResultListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [order, setOrder] = useState<ShoeOrder>('dealt');
  const rows = listShoeRows(bankroll, shoeNets, order);

  const listHeader = (
    <>
      {header}
      <ChipGroup
        label={t('reports.order')}
        options={buildOptions(SHOE_ORDERS, (name) => t(`reports.orders.${name}`))}
        value={order}
        onChange={setOrder}
      />
      <View style={[styles.row, styles.titleRow]}>
        {(['shoe', 'net', 'balance'] as const).map((column, index) => (
          <AppText
            key={column}
            variant="label"
            color="secondaryText"
            align={index > 0 ? 'right' : undefined}
            isFixed
            style={index > 0 ? styles.amountCell : styles.numberCell}
          >
            {t(`reports.columns.${column}`)}
          </AppText>
        ))}
      </View>
    </>
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={14}
      renderItem={({ item, index }) => (
        <ShoeResultRow {...item} isLast={index === rows.length - 1} onOpenShoe={onOpenShoe} />
      )}
      ListHeaderComponent={listHeader}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 0 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.medium,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  titleRow: {
    paddingRight: SPACING.medium + SPACING.tiny + CHEVRON_SIZE,
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
  },
  lastRow: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: RADII.large,
    borderBottomRightRadius: RADII.large,
  },
  numberCell: { flex: 3 },
  amountCell: { flex: 6 },
}));

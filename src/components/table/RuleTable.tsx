import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BANKER_ROW_TOTALS,
  CARD_VALUES,
  getCaseId,
  NATURAL_TOTALS,
  type RuleCase,
  SHARED_ROW_TOTAL,
} from '../../engine/ruleCases';
import { type Side, SIDES } from '../../engine/types';
import { type ColorName, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { SpacedRow } from '../layout/SpacedRow';

export interface CellAppearance {
  content: { text: string } | { icon: IconName };
  color: ColorName;
  fill: ColorName;
  isOutlined: boolean;
}

interface RuleTableProps {
  getAppearance: (ruleCase: RuleCase) => CellAppearance;
  /** Read by screen readers in place of the cells. */
  summary: string;
}

interface Grid {
  rowTitle: string;
  columnTitle: string;
  rows: { label: string; cases: RuleCase[] }[];
}

function getTwoCardCase(side: Side, total: number): RuleCase {
  if (NATURAL_TOTALS.includes(total)) return { kind: 'natural', side, total };
  return { kind: side === 'player' ? 'player' : 'banker_after_stand', total };
}

function buildGrids(t: TFunction): Grid[] {
  return [
    {
      rowTitle: t('game.table.twoCardRows'),
      columnTitle: t('game.table.twoCardColumns'),
      rows: SIDES.map((side) => ({
        label: t(`game.letters.${side}`),
        cases: CARD_VALUES.map((total) => getTwoCardCase(side, total)),
      })),
    },
    {
      rowTitle: t('game.table.bankerRows'),
      columnTitle: t('game.table.bankerColumns'),
      rows: BANKER_ROW_TOTALS.map((total) => ({
        label: total === SHARED_ROW_TOTAL ? `0–${total}` : String(total),
        cases: CARD_VALUES.map((thirdCardValue) => ({ kind: 'banker_table', total, thirdCardValue })),
      })),
    },
  ];
}

const Cell = memo(function Cell({ content, color, fill, isOutlined }: CellAppearance) {
  const { colors } = useTheme();
  return (
    <View style={styles.column}>
      <View
        style={[
          styles.cell,
          { backgroundColor: colors[fill], borderColor: colors[isOutlined ? 'text' : fill] },
        ]}
      >
        {'icon' in content ? (
          <Icon name={content.icon} color={color} size={14} />
        ) : (
          <AppText variant="label" color={color} isFixed>
            {content.text}
          </AppText>
        )}
      </View>
    </View>
  );
});

function HeaderCell({ label }: { label: string | number }) {
  return (
    <AppText
      variant="label"
      color="secondaryText"
      align="center"
      allowFontScaling={false}
      style={styles.header}
    >
      {label}
    </AppText>
  );
}

/** Every case of the drawing rules as a cell: the two-card totals, then Banker's table. */
export function RuleTable({ getAppearance, summary }: RuleTableProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={summary} style={styles.table}>
      {buildGrids(t).map(({ rowTitle, columnTitle, rows }) => (
        <View key={rowTitle} style={styles.grid}>
          <SpacedRow>
            {[rowTitle, columnTitle].map((title) => (
              <AppText key={title} variant="caption" color="secondaryText" isFixed>
                {title}
              </AppText>
            ))}
          </SpacedRow>
          <View style={styles.row}>
            {['', ...CARD_VALUES].map((label) => (
              <HeaderCell key={label} label={label} />
            ))}
          </View>
          {rows.map(({ label, cases }) => (
            <View key={label} style={styles.row}>
              <HeaderCell label={label} />
              {cases.map((ruleCase) => (
                <Cell key={getCaseId(ruleCase)} {...getAppearance(ruleCase)} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.medium },
  grid: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { flex: 1 },
  column: { flex: 1 },
  cell: {
    height: 26,
    marginHorizontal: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { useMeasuredSize } from '../../components/layout/useMeasuredSize';
import { SERIES_COLORS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { formatNumber, formatPercent, formatSignedMoney } from '../../utils/formatNumbers';
import type { RiskReport } from './sessionShares';

const LABEL_WIDTH = 98;
const MIN_COLUMN_WIDTH = 72;
const CHARACTER_WIDTH = 9;

/** Each row formats one figure of a report, or returns null for a figure that a locked strategy hides. */
const ROWS = {
  bankroll: ({ bankroll }) => formatNumber(bankroll),
  ahead: ({ risk }) => formatPercent(risk.aheadCount / risk.sessionCount),
  expected: ({ risk }) => formatSignedMoney(risk.expectedNet),
  bankrupt: ({ risk }) => formatPercent(risk.stopCounts.bankrupt / risk.sessionCount),
  median: ({ risk }) => formatSignedMoney(risk.median),
  mean: ({ risk }) => formatSignedMoney(risk.mean),
  worst: ({ risk }) => formatSignedMoney(risk.percentile5),
  wagered: (report) => (report.locked ? null : formatNumber(Math.round(report.risk.meanWagered))),
} satisfies Record<string, (report: RiskReport) => string | null>;

const ROW_NAMES = Object.keys(ROWS) as (keyof typeof ROWS)[];

function estimateColumnWidth(report: RiskReport): number {
  const textWidths = ROW_NAMES.map((rowName) => (ROWS[rowName](report)?.length ?? 0) * CHARACTER_WIDTH);
  return Math.max(MIN_COLUMN_WIDTH, ...textWidths);
}

/** The session figures side by side. When the columns do not fit, each label moves above its values. */
export function ComparisonTable({ reports }: { reports: RiskReport[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, onLayout } = useMeasuredSize();
  const columnWidths = reports.map(estimateColumnWidth);
  const isStacked =
    width < columnWidths.reduce((sum, columnWidth) => sum + columnWidth, LABEL_WIDTH + 2 * SPACING.medium);
  const labelStyle = isStacked ? styles.stackedLabel : styles.label;

  return (
    <Card onLayout={onLayout} style={styles.table}>
      <View style={styles.row}>
        <AppText variant="label" color="secondaryText" isFixed style={labelStyle}>
          {t('comparison.perSession')}
        </AppText>
        {reports.map(({ strategyId, name }, index) => (
          <AppText
            key={strategyId}
            variant="label"
            color={SERIES_COLORS[index]}
            align="right"
            isFixed
            numberOfLines={2}
            style={{ flex: columnWidths[index] }}
          >
            {name}
          </AppText>
        ))}
      </View>
      {ROW_NAMES.map((rowName) => {
        const label = t(`comparison.rows.${rowName}`);
        const values = reports.map((report) => ROWS[rowName](report) ?? t('rules.hidden'));
        const spokenValues = reports.map(({ name }, index) => `${name} ${values[index]}`).join('; ');
        return (
          <View
            key={rowName}
            accessible
            role="group"
            aria-label={`${label}: ${spokenValues}`}
            style={[styles.row, styles.divided]}
          >
            <AppText variant="caption" color="secondaryText" isFixed style={labelStyle}>
              {label}
            </AppText>
            {values.map((value, index) => (
              <AppText
                key={index}
                variant={isStacked ? 'label' : 'smallBold'}
                align="right"
                isFixed
                style={{ flex: columnWidths[index] }}
              >
                {value}
              </AppText>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: SPACING.small, paddingHorizontal: SPACING.medium },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.tiny },
  divided: { paddingTop: SPACING.small, borderTopWidth: 1, borderTopColor: colors.border },
  label: { width: LABEL_WIDTH },
  stackedLabel: { width: '100%' },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DotGrid } from '../../../components/charts/DotGrid';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { SPACING } from '../../../styles/theme';
import { formatSignedMoney } from '../../../utils/formatNumbers';
import { calculateSessionShares, type RiskReport } from '../sessionShares';

const ENDING_COLORS = {
  ahead: { dot: 'primaryText', text: 'primaryText' },
  levelOrBehind: { dot: 'strongBorder', text: 'secondaryText' },
  bankrupt: { dot: 'accent', text: 'accentText' },
} as const;

/** How 100 sessions end. The expected result is in the same card, so a high win rate never shows alone. */
export function SessionSharesCard({
  report: { risk, bankroll },
  shoesPerSession,
}: {
  report: RiskReport;
  shoesPerSession: number;
}) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const shares = calculateSessionShares(risk);
  const winsOftenButLoses = risk.aheadCount > risk.sessionCount / 2 && risk.expectedNet < 0;
  const expected = formatSignedMoney(risk.expectedNet);

  return (
    <Card
      title={t('risk.sharesTitle')}
      subtitle={t('risk.sharesSubtitle', {
        sessionCount: risk.sessionCount,
        count: shoesPerSession,
        bankroll,
      })}
    >
      <View style={styles.row}>
        <DotGrid
          size={isCompact ? 124 : 156}
          groups={shares.map(({ ending, count }) => ({ count, color: ENDING_COLORS[ending].dot }))}
        />
        <View style={styles.shares}>
          {shares.map(({ ending, label }) => (
            <View key={ending} accessible role="group" aria-label={`${label} ${t(`risk.endings.${ending}`)}`}>
              <AppText variant="title" color={ENDING_COLORS[ending].text}>
                {label}
              </AppText>
              <AppText variant="small">{t(`risk.endings.${ending}`)}</AppText>
            </View>
          ))}
        </View>
      </View>
      <Notice
        text={t(winsOftenButLoses ? 'risk.expectationDespiteWins' : 'risk.expectation', { expected })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.large },
  shares: { flex: 1 },
});

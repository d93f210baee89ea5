import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Touchable } from '../../components/common/Touchable';
import { Bead } from '../../components/table/Bead';
import { getTemplateRules, TEMPLATE_IDS, type TemplateId } from '../../data/templates';
import { playStreak } from '../../engine/streaks';
import type { StrategyRules } from '../../engine/types';
import { RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { decodeOutcomes } from '../../utils/parseOutcomes';

const BAR_COUNT = 5;
const ART_HEIGHT = 34;

/** Makes flat stakes half as high as the art. */
const MIN_SCALE_MULTIPLIER = 2;

/** Returns bar heights for the stakes of a losing or a winning streak, whichever raises them more. */
function calculateBarHeights(rules: StrategyRules): number[] {
  const losing = playStreak(rules, { lossCount: BAR_COUNT }).stakes;
  const winning = playStreak(rules, { winCount: BAR_COUNT }).stakes;
  const stakes = Math.max(...losing) >= Math.max(...winning) ? losing : winning;
  const largestStake = Math.max(...stakes, MIN_SCALE_MULTIPLIER * rules.baseUnit);
  return stakes.map((stake) => (stake / largestStake) * ART_HEIGHT);
}

function TemplateArt({ templateId }: { templateId: TemplateId }) {
  const styles = useStyles();
  const rules = getTemplateRules(templateId);
  return (
    <View style={styles.art}>
      {rules.historyTable
        ? decodeOutcomes(rules.historyTable[0].suffix).map((outcome, index) => (
            <Bead key={index} outcome={outcome} size={26} />
          ))
        : calculateBarHeights(rules).map((height, index) => (
            <View key={index} style={[styles.bar, { height }]} />
          ))}
    </View>
  );
}

export function TemplateCarousel({ onSelect }: { onSelect: (templateId: TemplateId) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={t('strategies.templatesTitle')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {TEMPLATE_IDS.map((templateId) => (
          <Touchable key={templateId} onPress={() => onSelect(templateId)} style={styles.card}>
            <TemplateArt templateId={templateId} />
            <AppText variant="bodyBold">{t(`templates.${templateId}.name`)}</AppText>
            <AppText variant="caption" color="secondaryText" style={styles.description}>
              {t(`templates.${templateId}.description`)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  carousel: { flexGrow: 0, marginHorizontal: -SPACING.large },
  cards: { gap: SPACING.medium, paddingHorizontal: SPACING.large },
  card: {
    padding: SPACING.medium,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADII.large,
    backgroundColor: colors.card,
  },
  art: {
    height: ART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.tiny,
    marginBottom: SPACING.small,
  },
  description: { width: 136 },
  bar: { width: 12, minHeight: 3, borderRadius: 3, backgroundColor: colors.primary },
}));

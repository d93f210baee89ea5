import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { ScreenFooter } from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/ScreenContent';
import { Surface } from '../../../components/layout/Surface';
import type { DrillProgress, DrillQuestion } from '../../../engine/drill';
import { getCaseId } from '../../../engine/ruleCases';
import { SPACING } from '../../../styles/theme';
import { DrillProgressCard } from './DrillProgressCard';
import { SolvedQuestion } from './DrillQuestionViews';

interface DrillSummaryProps {
  questionCount: number;
  misses: DrillQuestion[];
  progress: DrillProgress;
  onRestart: () => void;
}

export function DrillSummary({ questionCount, misses, progress, onRestart }: DrillSummaryProps) {
  const { t } = useTranslation();
  return (
    <>
      <Surface shape="topPanel" contentStyle={styles.score}>
        <AppText variant="display" color="onSurface" role="heading" align="center" isFixed>
          {t('drill.score', { correctCount: questionCount - misses.length, questionCount })}
        </AppText>
        <AppText variant="small" color="onSurface" align="center" isFixed>
          {t(misses.length === 0 ? 'drill.noMisses' : 'drill.missesReturn')}
        </AppText>
      </Surface>
      <ScreenScroll>
        {misses.length > 0 && <SectionHeading title={t('drill.missesTitle')} />}
        {misses.map((question) => (
          <SolvedQuestion key={getCaseId(question.ruleCase)} question={question} />
        ))}
        <DrillProgressCard progress={progress} currentCase={null} />
      </ScreenScroll>
      <ScreenFooter>
        <Button icon="refresh" label={t('drill.again')} onPress={onRestart} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  score: { gap: 0, paddingTop: SPACING.small, paddingBottom: SPACING.extraLarge },
});

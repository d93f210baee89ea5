import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { RowCard } from '../../../components/common/RowCard';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import { Surface } from '../../../components/layout/Surface';
import { describeRule } from '../../../components/table/describeHand';
import { HandView } from '../../../components/table/HandView';
import { TablePrompt } from '../../../components/table/TablePrompt';
import type { DrillQuestion } from '../../../engine/drill';
import { SPACING } from '../../../styles/theme';
import { getCorrectAnswer } from './useDrillRound';

function useSolution(question: DrillQuestion): { title: string; detail: string } {
  const { t } = useTranslation();
  const side = t(`game.outcomes.${question.side}`);
  return {
    title: t(`drill.solutions.${getCorrectAnswer(question)}`, { side }),
    detail: describeRule(t, question.ruleCase),
  };
}

export function QuestionSurface({
  question,
  position,
  total,
}: {
  question: DrillQuestion;
  position: number;
  total: number;
}) {
  const { t } = useTranslation();
  const positionLabel = t('common.position', { position, total });
  return (
    <Surface shape="topPanel">
      <View style={styles.progressRow}>
        <View style={styles.progressBar}>
          <ProgressBar
            fraction={position / total}
            label={positionLabel}
            height={6}
            color="surfaceHighlight"
            trackColor="surfaceLine"
          />
        </View>
        <AppText variant="label" color="onSurface" isFixed>
          {positionLabel}
        </AppText>
      </View>
      <HandView hand={question.hand} questionSide={question.side} />
      <TablePrompt title={t('drill.question', { side: t(`game.outcomes.${question.side}`) })} />
    </Surface>
  );
}

export function AnswerExplanation({ question, isCorrect }: { question: DrillQuestion; isCorrect: boolean }) {
  const { t } = useTranslation();
  const { title, detail } = useSolution(question);
  const verdict = t(isCorrect ? 'drill.correct' : 'drill.incorrect', { solution: title });
  useAnnouncement(`${verdict}. ${detail}`);
  return <RowCard icon="bulb" tone={isCorrect ? 'success' : 'accent'} title={verdict} subtitle={detail} />;
}

export function SolvedQuestion({ question }: { question: DrillQuestion }) {
  const solution = useSolution(question);
  return (
    <Surface shape="card">
      <HandView hand={question.hand} questionSide={question.side} />
      <TablePrompt {...solution} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  progressBar: { flex: 1 },
});

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '../../../components/common/Button';
import { LoadBoundary } from '../../../components/common/LoadBoundary';
import { Screen, ScreenFooter } from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/ScreenContent';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useStores } from '../../../context/AppContext';
import { useStoredValue } from '../../../context/useStoredValue';
import type { DrillProgress } from '../../../engine/drill';
import type { RootScreenProps } from '../../../navigation/types';
import { AnswerButtons } from './AnswerButtons';
import { DrillProgressCard } from './DrillProgressCard';
import { AnswerExplanation, QuestionSurface } from './DrillQuestionViews';
import { DrillSummary } from './DrillSummary';
import { getCorrectAnswer, useDrillRound } from './useDrillRound';

function DrillRound({ progress }: { progress: DrillProgress }) {
  const { t } = useTranslation();
  const { questions, questionIndex, answers, submitAnswer, advanceRound, restartRound } =
    useDrillRound(progress);
  const question = questions.at(questionIndex);
  const answer = answers.at(questionIndex);
  const scrollViewRef = useRef<ScrollView>(null);

  function handleNext() {
    advanceRound();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  if (!question) {
    const misses = questions.filter((asked, index) => answers[index] !== getCorrectAnswer(asked));
    return (
      <DrillSummary
        questionCount={questions.length}
        misses={misses}
        progress={progress}
        onRestart={restartRound}
      />
    );
  }
  return (
    <>
      <QuestionSurface question={question} position={questionIndex + 1} total={questions.length} />
      <ScreenScroll ref={scrollViewRef}>
        <AnswerButtons answer={answer} correctAnswer={getCorrectAnswer(question)} onAnswer={submitAnswer} />
        {answer && (
          <AnswerExplanation question={question} isCorrect={answer === getCorrectAnswer(question)} />
        )}
        <DrillProgressCard progress={progress} currentCase={answer ? question.ruleCase : null} />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t(questionIndex === questions.length - 1 ? 'drill.seeResults' : 'drill.next')}
          disabled={!answer}
          onPress={handleNext}
        />
      </ScreenFooter>
    </>
  );
}

export function DrillScreen({ navigation }: RootScreenProps<'Drill'>) {
  const { t } = useTranslation();
  const progress = useStoredValue(useStores().drillProgress);
  return (
    <Screen>
      <ScreenHeader title={t('drill.title')} onClose={navigation.goBack} />
      <LoadBoundary sources={[progress]}>
        <DrillRound progress={progress.value} />
      </LoadBoundary>
    </Screen>
  );
}

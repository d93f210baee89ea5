import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../context/AppContext';
import { type DrillProgress, type DrillQuestion, generateRound } from '../../../engine/drill';
import { getCaseId, isDrawCase } from '../../../engine/ruleCases';
import { playLightHaptic } from '../../../utils/haptics';
import { generateSeed } from '../../../utils/identifiers';
import { showFailure } from '../../hooks/useAction';

export const ANSWERS = ['draws', 'stands'] as const;
export type Answer = (typeof ANSWERS)[number];

interface Round {
  questions: DrillQuestion[];
  /** Equals the number of questions once the round is over. */
  questionIndex: number;
  answers: Answer[];
}

export function getCorrectAnswer({ ruleCase }: DrillQuestion): Answer {
  return isDrawCase(ruleCase) ? 'draws' : 'stands';
}

function createRound(progress: DrillProgress): Round {
  return { questions: generateRound(progress, generateSeed()), questionIndex: 0, answers: [] };
}

export function useDrillRound(progress: DrillProgress) {
  const { t } = useTranslation();
  const { drillProgress } = useStores();
  const [round, setRound] = useState(() => createRound(progress));

  function submitAnswer(answer: Answer) {
    const question = round.questions[round.questionIndex];
    const caseId = getCaseId(question.ruleCase);
    const result = answer === getCorrectAnswer(question) ? 'correct' : 'missed';
    playLightHaptic();
    setRound({ ...round, answers: [...round.answers, answer] });
    drillProgress
      .applyValue({ ...progress, [caseId]: result })
      .catch((error: unknown) => showFailure(t, error));
  }

  return {
    ...round,
    submitAnswer,
    advanceRound: () => setRound({ ...round, questionIndex: round.questionIndex + 1 }),
    restartRound: () => setRound(createRound(progress)),
  };
}

import { LESSON_IDS, type LessonId, LESSONS } from '../../src/data/lessons';
import { getCaseId, RULE_CASES } from '../../src/engine/ruleCases';
import { DRILL_PROGRESS_RECORD, LESSON_PROGRESS_RECORD } from '../../src/storage/records/learningRecords';
import { buildEntry } from '../../test/builders/recordBuilders';
import { pressButton, type Scene, type Step, waitForText } from './Scene';

function buildProgress() {
  const askedCases = RULE_CASES.filter((_, index) => index % 5 < 3);
  const results = askedCases.map(
    (ruleCase, index) => [getCaseId(ruleCase), index % 13 === 7 ? 'missed' : 'correct'] as const,
  );
  return [
    buildEntry(LESSON_PROGRESS_RECORD, { basics: Date.now(), drawing: Date.now() }),
    buildEntry(DRILL_PROGRESS_RECORD, Object.fromEntries(results)),
  ];
}

const advanceRoadFigures: Step = async ({ page, t }) => {
  const nextButtons = await page.getByRole('button', { name: t('learn.nextStep') }).all();
  for (const button of nextButtons) await button.click({ clickCount: 20 });
};

function buildLessonScene(lessonId: LessonId): Scene {
  const dealWorkedHand = pressButton('learn.nextStep', LESSONS[lessonId].workedHand.length - 1);
  return {
    isDense: true,
    steps: [
      pressButton(`lessons.list.${lessonId}.title`),
      waitForText('learn.workedHand'),
      dealWorkedHand,
      advanceRoadFigures,
    ],
  };
}

const START_DRILL = pressButton('drill.start');
const ANSWER = pressButton('drill.answers.draws');
const FIRST_NINE_QUESTIONS = Array.from({ length: 9 }, () => [ANSWER, pressButton('drill.next')]).flat();

export const LEARN_SCENES: Record<string, Scene> = {
  welcome: { isDense: true, isFirstLaunch: true, steps: [] },
  'welcome-unconfirmed': { isFirstLaunch: true, steps: [pressButton('welcome.continue')] },
  learn: { isDense: true, buildEntries: buildProgress, steps: [] },
  ...Object.fromEntries(LESSON_IDS.map((lessonId) => [`lesson-${lessonId}`, buildLessonScene(lessonId)])),
  'drill-question': { steps: [START_DRILL] },
  'drill-answer': { isDense: true, buildEntries: buildProgress, steps: [START_DRILL, ANSWER] },
  'drill-summary': { steps: [START_DRILL, ...FIRST_NINE_QUESTIONS, ANSWER, pressButton('drill.seeResults')] },
};

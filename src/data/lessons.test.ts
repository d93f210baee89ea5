import { listHandBoundaries } from '../engine/shoe';
import { LESSON_IDS, LESSONS } from './lessons';

it.each(LESSON_IDS)('works through exactly one complete hand in %s', (lessonId) => {
  const { workedHand } = LESSONS[lessonId];

  expect(listHandBoundaries(workedHand)).toEqual([0, workedHand.length]);
});

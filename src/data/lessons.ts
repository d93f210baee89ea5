import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { Rank } from '../engine/types';
import type { lessons as lessonText } from '../i18n/en/lessons';

export type LessonId = keyof typeof lessonText.list;

export type FigureName =
  | 'cardValues'
  | 'payouts'
  | 'drawingTable'
  | 'houseEdge'
  | 'flatBettors'
  | 'martingaleStakes'
  | 'losingStreak'
  | 'tableMaximum'
  | 'mainRoads'
  | 'derivedRoads';

interface Lesson {
  icon: IoniconsIconName;
  /** Each is a heading and a text from the translations, and an optional figure below them. */
  sections: { textKey: keyof typeof lessonText.sections; figure?: FigureName }[];
  /** The cards of one complete hand, in dealing order. */
  workedHand: Rank[];
}

/** In reading order. Read marks are stored under these ids, so they must not change. */
export const LESSONS: Record<LessonId, Lesson> = {
  basics: {
    icon: 'book',
    sections: [
      { textKey: 'twoHands' },
      { textKey: 'cardValues', figure: 'cardValues' },
      { textKey: 'naturals' },
      { textKey: 'payouts', figure: 'payouts' },
    ],
    workedHand: [9, 13, 9, 5],
  },
  drawing: {
    icon: 'git-network',
    sections: [
      { textKey: 'playerRule' },
      { textKey: 'bankerAfterStand' },
      { textKey: 'bankerTable' },
      { textKey: 'memoryAid', figure: 'drawingTable' },
    ],
    workedHand: [2, 6, 3, 13, 4],
  },
  edge: {
    icon: 'pie-chart',
    sections: [
      { textKey: 'exactOdds' },
      { textKey: 'houseEdge', figure: 'houseEdge' },
      { textKey: 'commission' },
      { textKey: 'turnover' },
    ],
    workedHand: [1, 6, 13, 11, 6, 2],
  },
  variance: {
    icon: 'pulse',
    sections: [
      { textKey: 'oneShoe' },
      { textKey: 'flatBettors', figure: 'flatBettors' },
      { textKey: 'longRun' },
    ],
    workedHand: [7, 2, 13, 3, 3],
  },
  progressions: {
    icon: 'trending-up',
    sections: [
      { textKey: 'martingale', figure: 'martingaleStakes' },
      { textKey: 'losingStreaks', figure: 'losingStreak' },
      { textKey: 'tableMaximum', figure: 'tableMaximum' },
      { textKey: 'noSystem' },
    ],
    workedHand: [1, 12, 3, 3, 8],
  },
  roads: {
    icon: 'grid',
    sections: [
      { textKey: 'beadRoad' },
      { textKey: 'bigRoad', figure: 'mainRoads' },
      { textKey: 'derivedRoads', figure: 'derivedRoads' },
      { textKey: 'noPrediction' },
    ],
    workedHand: [1, 6, 3, 11, 2],
  },
};

export const LESSON_IDS = Object.keys(LESSONS) as LessonId[];

/** The shoe length that the lessons calculate with. An eight-deck shoe averages 83.6 hands. */
export const LESSON_HANDS_PER_SHOE = 84;

/** The shoe that the roads lesson builds. It has a tie, a double tie and a dragon tail. */
export const LESSON_ROAD_LETTERS = 'BBPTPBPPPBBBBBBBBPBTTBPP';

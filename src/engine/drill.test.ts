import { calculateTotal, getCardValue, getNextAction, isNatural } from './drawingRules';
import { type DrillProgress, type DrillQuestion, generateRound } from './drill';
import { getCaseId, isDrawCase, RULE_CASES, type RuleCase } from './ruleCases';
import { getTableState } from './shoe';
import { SIDES } from './types';

const ALL_CORRECT: DrillProgress = Object.fromEntries(
  RULE_CASES.map((ruleCase) => [getCaseId(ruleCase), 'correct']),
);

function generateQuestions(progress: DrillProgress = {}) {
  return Array.from({ length: 500 }, (_, index) => generateRound(progress, `round ${index}`)).flat();
}

function countCase(questions: DrillQuestion[], caseId: string) {
  return questions.filter(({ ruleCase }) => getCaseId(ruleCase) === caseId).length;
}

/** Derives the case from the cards alone. */
function classifyQuestion({ hand, side }: DrillQuestion): RuleCase {
  const naturalSide = SIDES.find((candidate) => isNatural(hand[`${candidate}Cards`]));
  const total = calculateTotal(hand[`${naturalSide ?? side}Cards`]);
  if (naturalSide) return { kind: 'natural', side: naturalSide, total };
  if (side === 'player') return { kind: 'player', total };
  if (hand.playerCards.length === 2) return { kind: 'banker_after_stand', total };
  return {
    kind: 'banker_table',
    total: Math.max(total, 2),
    thirdCardValue: getCardValue(hand.playerCards[2]),
  };
}

describe('every generated question', () => {
  const questions = generateQuestions();

  it('is a hand that dealing its cards in order reproduces', () => {
    const dealtHands = questions.map(
      ({ hand: { playerCards, bankerCards } }) =>
        getTableState(playerCards.flatMap((rank, index) => [rank, ...bankerCards.slice(index, index + 1)]))
          .hand,
    );

    expect(dealtHands).toMatchObject(questions.map(({ hand }) => hand));
  });

  it('is of the case that it claims', () => {
    expect(questions.map(classifyQuestion)).toEqual(questions.map(({ ruleCase }) => ruleCase));
  });

  it('has the answer that the table gives', () => {
    const tableAnswers = questions.map(({ hand, side }) => {
      const action = getNextAction(hand);
      return action.kind === 'deal' && action.side === side;
    });

    expect(questions.map(({ ruleCase }) => isDrawCase(ruleCase))).toEqual(tableAnswers);
  });
});

it('asks ten distinct cases in a round', () => {
  expect(new Set(generateRound({}, 'abc').map(({ ruleCase }) => ruleCase)).size).toBe(10);
});

it('reaches every case', () => {
  expect(new Set(generateQuestions().map(({ ruleCase }) => ruleCase)).size).toBe(RULE_CASES.length);
});

it('asks a borderline case more often than an obvious one', () => {
  const questions = generateQuestions();

  expect(countCase(questions, 'banker_table:3:8')).toBeGreaterThan(
    1.5 * countCase(questions, 'banker_table:7:0'),
  );
});

it.each([
  ['a missed', 'missed'],
  ['an unseen', undefined],
] as const)('asks %s case more often than a known one', (_, result) => {
  const questions = generateQuestions({ ...ALL_CORRECT, 'player:0': result });

  expect(countCase(questions, 'player:0')).toBeGreaterThan(2 * countCase(questions, 'player:1'));
});

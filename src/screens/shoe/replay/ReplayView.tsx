import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Surface } from '../../../components/layout/Surface';
import { Scoreboard } from '../../../components/roads/Scoreboard';
import { BeadStrip } from '../../../components/table/BeadStrip';
import { describeProgress, describeReason } from '../../../components/table/describeHand';
import { HandView } from '../../../components/table/HandView';
import { TablePrompt } from '../../../components/table/TablePrompt';
import type { HandBet } from '../../../engine/replayBets';
import {
  type CardShoe,
  countRemainingCards,
  getTableState,
  listHandBoundaries,
  type ResultShoe,
  type ShoeContent,
} from '../../../engine/shoe';
import { describeBet } from './describeBet';
import { PlaybackControls } from './PlaybackControls';
import { type StepSize, StepSizeSelector } from './PlaybackSelectors';
import { usePlayback } from './usePlayback';

interface ReplayProps<Shoe> {
  shoe: Shoe;
  /** Null shows the shoe alone. */
  bets: HandBet[] | null;
}

function listPositionsUpTo(lastPosition: number): number[] {
  return Array.from({ length: lastPosition + 1 }, (_, position) => position);
}

/** A position is the number of cards dealt. */
function CardReplay({ shoe, bets }: ReplayProps<CardShoe>) {
  const { t } = useTranslation();
  const [stepSize, setStepSize] = useState<StepSize>('hand');
  const boundaries = listHandBoundaries(shoe.cards);
  const cardPositions = listPositionsUpTo(shoe.cards.length);
  const playback = usePlayback(stepSize === 'hand' ? boundaries : cardPositions);

  const cards = shoe.cards.slice(0, playback.position);
  const { hand, handNumber, earlierCards, outcomes } = getTableState(cards);
  const prompt = bets
    ? describeBet(t, bets, handNumber - 1, outcomes.length === handNumber)
    : { title: describeProgress(t, hand) };

  return (
    <>
      <Surface shape="topPanel">
        <HandView hand={hand} earlierCards={earlierCards} isAnimated={stepSize === 'card'} />
        <TablePrompt {...prompt} detail={describeReason(t, hand)} />
      </Surface>
      <Scoreboard
        outcomes={outcomes}
        note={t('shoe.cardsLeft', { count: countRemainingCards({ ...shoe, cards }) })}
        isAnimated={playback.isPlaying || stepSize === 'card'}
      />
      <PlaybackControls playback={playback} handNumber={handNumber} handCount={boundaries.length - 1}>
        <StepSizeSelector value={stepSize} onChange={setStepSize} />
      </PlaybackControls>
    </>
  );
}

/** A position is the number of results. */
function ResultReplay({ shoe, bets }: ReplayProps<ResultShoe>) {
  const { t } = useTranslation();
  const positions = listPositionsUpTo(shoe.outcomes.length);
  const playback = usePlayback(positions);
  const { seekToStep } = playback;

  const outcomes = shoe.outcomes.slice(0, playback.position);
  const latestOutcome = outcomes.at(-1);
  const handNumber = Math.max(outcomes.length, 1);
  const result = t(latestOutcome ? `game.results.${latestOutcome}` : 'replay.start');

  return (
    <>
      <Surface shape="topPanel">
        <BeadStrip
          outcomes={outcomes}
          showsNextSlot={outcomes.length < shoe.outcomes.length}
          onPressBead={(index) => seekToStep(index + 1)}
        />
        {bets ? (
          <TablePrompt {...describeBet(t, bets, handNumber - 1, outcomes.length > 0)} detail={result} />
        ) : (
          <TablePrompt title={result} />
        )}
      </Surface>
      <Scoreboard
        outcomes={outcomes}
        note={t('shoe.results.count', { count: outcomes.length })}
        isAnimated={playback.isPlaying}
      />
      <PlaybackControls playback={playback} handNumber={handNumber} handCount={shoe.outcomes.length} />
    </>
  );
}

/** Everything below the header of a replay screen. */
export function ReplayView({ shoe, bets }: ReplayProps<ShoeContent>) {
  return shoe.mode === 'results' ? (
    <ResultReplay shoe={shoe} bets={bets} />
  ) : (
    <CardReplay shoe={shoe} bets={bets} />
  );
}

import type { FigureName } from '../../../data/lessons';
import { DERIVED_ROAD_NAMES } from '../../../engine/roads';
import type { RuleCase } from '../../../engine/ruleCases';
import { CardValuesFigure } from './CardValuesFigure';
import { DrawingTable } from './DrawingTable';
import { FlatBettorsFigure } from './FlatBettorsFigure';
import { HouseEdgeFigure } from './HouseEdgeFigure';
import { LosingStreakFigure, MartingaleStakesFigure, TableMaximumFigure } from './MartingaleFigures';
import { PayoutsFigure } from './PayoutsFigure';
import { RoadBuilderFigure } from './RoadBuilderFigure';

/** `decidingCase` is that of the lesson's worked hand. */
export function LessonFigure({ name, decidingCase }: { name: FigureName; decidingCase: RuleCase | null }) {
  switch (name) {
    case 'cardValues':
      return <CardValuesFigure />;
    case 'payouts':
      return <PayoutsFigure />;
    case 'drawingTable':
      return <DrawingTable decidingCase={decidingCase} />;
    case 'houseEdge':
      return <HouseEdgeFigure />;
    case 'flatBettors':
      return <FlatBettorsFigure />;
    case 'martingaleStakes':
      return <MartingaleStakesFigure />;
    case 'losingStreak':
      return <LosingStreakFigure />;
    case 'tableMaximum':
      return <TableMaximumFigure />;
    case 'mainRoads':
      return <RoadBuilderFigure sourceRoad="bead" targetRoads={['big']} />;
    case 'derivedRoads':
      return <RoadBuilderFigure sourceRoad="big" targetRoads={DERIVED_ROAD_NAMES} />;
  }
}

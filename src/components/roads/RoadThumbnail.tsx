import { View } from 'react-native';

import type { Outcome } from '../../engine/types';
import { RoadGrid } from './RoadGrid';
import { buildMarks } from './roadMarks';

const COLUMN_COUNT = 9;
const CELL_SIZE = 9;

/**
 * The first columns of a shoe's big road, with the big eye's thicker rings so that they show at this size.
 */
export function RoadThumbnail({ outcomes }: { outcomes: readonly Outcome[] }) {
  const marks = buildMarks('big', outcomes).filter(({ column }) => column < COLUMN_COUNT);
  return (
    <View aria-hidden>
      <RoadGrid road="bigEye" marks={marks} columnCount={COLUMN_COUNT} cellSize={CELL_SIZE} />
    </View>
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line } from 'react-native-svg';

import type { RoadName } from '../../engine/roads';
import { useTheme } from '../../styles/useTheme';
import { SvgLabel } from '../art/SvgLabel';
import type { Mark } from './roadMarks';

/** The side of a road cell in SVG user units. */
export const CELL_UNITS = 20;

/** The derived roads reuse Banker's red and Player's blue, though they stand for neither side. */
const COLOR_NAMES = {
  player: 'player',
  banker: 'banker',
  tie: 'tie',
  red: 'banker',
  blue: 'player',
} as const;

export const RoadMark = memo(function RoadMark({
  road,
  column,
  row,
  value,
  tieCount,
}: Mark & { road: RoadName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const colorName = COLOR_NAMES[value];
  const color = colors[colorName];
  const x = (column + 0.5) * CELL_UNITS;
  const y = (row + 0.5) * CELL_UNITS;
  const slash = { x1: x - 7, y1: y + 7, x2: x + 7, y2: y - 7, strokeLinecap: 'round' } as const;

  switch (road) {
    case 'bead':
      return (
        <>
          <Circle cx={x} cy={y} r={9} fill={color} />
          <SvgLabel x={x} y={y} size={10.5} weight={800} color="onOutcome">
            {t(`game.letters.${colorName}`)}
          </SvgLabel>
        </>
      );
    case 'big':
      return (
        <>
          {value !== 'tie' && <Circle cx={x} cy={y} r={7.4} fill="none" stroke={color} strokeWidth={2} />}
          {tieCount > 0 && <Line {...slash} stroke={colors.tie} strokeWidth={2} />}
          {tieCount > 1 && (
            <>
              <Circle cx={x} cy={y} r={5.4} fill={colors.card} />
              <SvgLabel x={x} y={y} size={9.5} weight={800} color="tie">
                {String(tieCount)}
              </SvgLabel>
            </>
          )}
        </>
      );
    case 'bigEye':
      return <Circle cx={x} cy={y} r={6.8} fill="none" stroke={color} strokeWidth={3} />;
    case 'small':
      return <Circle cx={x} cy={y} r={8} fill={color} />;
    case 'cockroach':
      return <Line {...slash} stroke={color} strokeWidth={3.4} />;
  }
});

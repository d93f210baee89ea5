import { useTranslation } from 'react-i18next';
import { Path, Text } from 'react-native-svg';

import type { RoadName, RoadPosition } from '../../engine/roads';
import { OUTCOMES } from '../../engine/types';
import { getFontStyle, hasHanCharacter } from '../../styles/typography';
import { useTheme } from '../../styles/useTheme';
import { BASELINE_OFFSET, SvgLabel } from '../art/SvgLabel';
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

/** `outline` is path data relative to a cell's centre. A `strokeWidth` of 0 fills the shape. */
interface Shape {
  outline: string;
  strokeWidth: number;
}

function defineCircle(radius: number, strokeWidth: number): Shape {
  const halves = [1, -1].map((direction) => `a${radius} ${radius} 0 1 0 ${2 * radius * direction} 0`);
  return { outline: `m${-radius} 0${halves.join('')}`, strokeWidth };
}

function defineSlash(strokeWidth: number): Shape {
  return { outline: 'm-7 7l14 -14', strokeWidth };
}

const ROAD_SHAPES: Record<RoadName, Shape> = {
  bead: defineCircle(9, 0),
  big: defineCircle(7.4, 2),
  bigEye: defineCircle(6.8, 3),
  small: defineCircle(8, 0),
  cockroach: defineSlash(3.4),
};
const TIE_SLASH = defineSlash(2);
const TIE_COUNT_BACKGROUND = defineCircle(5.4, 0);

const LETTER_SIZE = 10.5;

/** The width of P, B and T as a fraction of the font size. */
const LATIN_WIDTH_RATIO = 0.63;

function getCenter({ column, row }: RoadPosition) {
  return { x: (column + 0.5) * CELL_UNITS, y: (row + 0.5) * CELL_UNITS };
}

function RepeatedShape({
  shape,
  color,
  positions,
}: {
  shape: Shape;
  color: string;
  positions: RoadPosition[];
}) {
  if (positions.length === 0) return null;
  const path = positions
    .map(getCenter)
    .map(({ x, y }) => `M${x} ${y}${shape.outline}`)
    .join('');
  return shape.strokeWidth === 0 ? (
    <Path d={path} fill={color} />
  ) : (
    <Path d={path} fill="none" stroke={color} strokeWidth={shape.strokeWidth} strokeLinecap="round" />
  );
}

/** One text element for each letter, with a list of glyph positions. */
function BeadLetters({ marks }: { marks: Mark[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return OUTCOMES.map((outcome) => {
    const letter = t(`game.letters.${outcome}`);
    const centers = marks.filter(({ value }) => value === outcome).map(getCenter);
    // react-native-svg anchors a text as a whole, so each glyph is centred by its width instead.
    const letterWidth = LETTER_SIZE * (hasHanCharacter(letter) ? 1 : LATIN_WIDTH_RATIO);
    return (
      centers.length > 0 && (
        <Text
          key={outcome}
          x={centers.map(({ x }) => x - letterWidth / 2).join(' ')}
          y={centers.map(({ y }) => y + LETTER_SIZE * BASELINE_OFFSET).join(' ')}
          fontSize={LETTER_SIZE}
          fill={colors.onOutcome}
          {...getFontStyle(800, letter)}
        >
          {letter.repeat(centers.length)}
        </Text>
      )
    );
  });
}

/**
 * The SVG elements of `marks`. Each colour is one path, because on a phone every element is a native view.
 */
export function MarkShapes({ road, marks }: { road: RoadName; marks: Mark[] }) {
  const { colors } = useTheme();
  const tiedMarks = road === 'big' ? marks.filter(({ tieCount }) => tieCount > 0) : [];
  const countedMarks = tiedMarks.filter(({ tieCount }) => tieCount > 1);

  return (
    <>
      {OUTCOMES.map((colorName) => (
        <RepeatedShape
          key={colorName}
          shape={ROAD_SHAPES[road]}
          color={colors[colorName]}
          positions={marks.filter(({ value }) => COLOR_NAMES[value] === colorName)}
        />
      ))}
      <RepeatedShape shape={TIE_SLASH} color={colors.tie} positions={tiedMarks} />
      <RepeatedShape shape={TIE_COUNT_BACKGROUND} color={colors.card} positions={countedMarks} />
      {countedMarks.map((mark, index) => (
        <SvgLabel key={index} {...getCenter(mark)} size={9.5} weight={800} color="tie">
          {String(mark.tieCount)}
        </SvgLabel>
      ))}
      {road === 'bead' && <BeadLetters marks={marks} />}
    </>
  );
}

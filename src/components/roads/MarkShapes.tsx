import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import type { RoadName, RoadPosition } from '../../engine/roads';
import { OUTCOMES } from '../../engine/types';
import type { Language } from '../../i18n/languages';
import type { ColorName } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { SvgLabel } from '../art/SvgLabel';
import {
  BEAD_LETTERS,
  CELL_UNITS,
  MARK_OUTLINES,
  type Outline,
  TIE_COUNT_BACKGROUND,
  TIE_SLASH,
} from './markOutlines';
import type { Mark } from './roadMarks';

/** The derived roads reuse Banker's red and Player's blue, though they stand for neither side. */
const COLOR_NAMES = {
  player: 'player',
  banker: 'banker',
  tie: 'tie',
  red: 'banker',
  blue: 'player',
} as const;

/** One outline in one colour, repeated in the cells at `positions`. */
interface Layer {
  outline: Outline;
  color: ColorName;
  positions: RoadPosition[];
}

function getCenter({ column, row }: RoadPosition) {
  return { x: (column + 0.5) * CELL_UNITS, y: (row + 0.5) * CELL_UNITS };
}

function listCountedMarks(road: RoadName, marks: Mark[]): Mark[] {
  return road === 'big' ? marks.filter(({ tieCount }) => tieCount > 1) : [];
}

/** Returns the layers from bottom to top. */
function listLayers(road: RoadName, marks: Mark[], language: Language): Layer[] {
  const markLayers = OUTCOMES.map((color) => ({
    outline: MARK_OUTLINES[road],
    color,
    positions: marks.filter(({ value }) => COLOR_NAMES[value] === color),
  }));
  if (road === 'bead') {
    return markLayers.flatMap((layer): Layer[] => [
      layer,
      { outline: BEAD_LETTERS[language][layer.color], color: 'onOutcome', positions: layer.positions },
    ]);
  }
  if (road !== 'big') return markLayers;
  return [
    ...markLayers,
    { outline: TIE_SLASH, color: 'tie', positions: marks.filter(({ tieCount }) => tieCount > 0) },
    { outline: TIE_COUNT_BACKGROUND, color: 'card', positions: listCountedMarks(road, marks) },
  ];
}

function buildPathData({ outline, positions }: Layer): string {
  return positions
    .map(getCenter)
    .map(({ x, y }) => `M${x} ${y}${outline.pathData}`)
    .join('');
}

const LayerPath = memo(function LayerPath({ pathData, strokeWidth, color }: Outline & { color: ColorName }) {
  const { colors } = useTheme();
  return strokeWidth === 0 ? (
    <Path d={pathData} fill={colors[color]} />
  ) : (
    <Path
      d={pathData}
      fill="none"
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** The SVG elements of `marks`. Each layer is one path, because on a phone every element is a native view. */
export function MarkShapes({ road, marks }: { road: RoadName; marks: Mark[] }) {
  const language = useTranslation().i18n.language as Language;
  return (
    <>
      {listLayers(road, marks, language)
        .filter(({ positions }) => positions.length > 0)
        .map((layer, index) => (
          <LayerPath
            key={index}
            pathData={buildPathData(layer)}
            strokeWidth={layer.outline.strokeWidth}
            color={layer.color}
          />
        ))}
      {listCountedMarks(road, marks).map((mark, index) => (
        <SvgLabel key={index} {...getCenter(mark)} size={9.5} weight={800} color="tie">
          {String(mark.tieCount)}
        </SvgLabel>
      ))}
    </>
  );
}

import { DERIVED_ROAD_NAMES, ROAD_ROW_COUNT, type RoadName } from '../../engine/roads';
import { SPACING } from '../../styles/theme';
import { TEXT_VARIANTS } from '../../styles/typography';

export interface RoadRow {
  /** Side by side, at equal widths. */
  roads: readonly RoadName[];
  /** The row's cell size, relative to that of the bead and big road. */
  scale: number;
  hasCaptions: boolean;
}

export interface RoadPage {
  name: 'main' | 'bead' | 'big' | 'derived';
  rows: RoadRow[];
}

const DERIVED_SCALE = 0.6;
const MIN_STACKED_CELL_SIZE = 14;
const MIN_CELL_SIZE = 8;

/** Enough for the bead road of a whole eight-deck shoe. */
const MIN_COLUMN_COUNT = 15;

const BEAD_ROW: RoadRow = { roads: ['bead'], scale: 1, hasCaptions: false };
const BIG_ROW: RoadRow = { roads: ['big'], scale: 1, hasCaptions: false };

function buildDerivedRow(roads: readonly RoadName[]): RoadRow {
  return { roads, scale: DERIVED_SCALE, hasCaptions: true };
}

const TALL_PAGES: RoadPage[] = [
  { name: 'main', rows: [BEAD_ROW, BIG_ROW].map((row) => ({ ...row, hasCaptions: true })) },
  { name: 'derived', rows: [BIG_ROW, buildDerivedRow(['bigEye']), buildDerivedRow(['small', 'cockroach'])] },
];

const MEDIUM_PAGES: RoadPage[] = [
  { name: 'main', rows: [BEAD_ROW, BIG_ROW] },
  { name: 'derived', rows: [BIG_ROW, buildDerivedRow(DERIVED_ROAD_NAMES)] },
];

const SHORT_PAGES: RoadPage[] = [
  { name: 'bead', rows: [BEAD_ROW] },
  { name: 'big', rows: [BIG_ROW] },
  { name: 'derived', rows: [buildDerivedRow(DERIVED_ROAD_NAMES)] },
];

function fitCellSize({ rows }: RoadPage, height: number): number {
  const captionsHeight =
    rows.filter(({ hasCaptions }) => hasCaptions).length * TEXT_VARIANTS.caption.lineHeight;
  const gapsHeight = (rows.length - 1) * SPACING.small;
  const scaleSum = rows.reduce((sum, { scale }) => sum + scale, 0);
  return (height - captionsHeight - gapsHeight) / (scaleSum * ROAD_ROW_COUNT);
}

/** Returns the pages that show the most roads at once while their cells stay readable in `height`. */
export function choosePages(height: number): RoadPage[] {
  // The height is 0 until the panel has been laid out.
  if (height === 0) return TALL_PAGES;
  return (
    [TALL_PAGES, MEDIUM_PAGES].find((pages) =>
      pages.every((page) => fitCellSize(page, height) >= MIN_STACKED_CELL_SIZE),
    ) ?? SHORT_PAGES
  );
}

export function calculateCellSize(page: RoadPage, width: number, height: number): number {
  // `Road` can round the cell size up, so one point of `height` is reserved for its bottom border.
  return Math.max(Math.min(fitCellSize(page, height - 1), width / MIN_COLUMN_COUNT), MIN_CELL_SIZE);
}

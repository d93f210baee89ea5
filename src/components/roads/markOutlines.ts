import type { RoadName } from '../../engine/roads';
import type { Outcome } from '../../engine/types';
import type { Language } from '../../i18n/languages';

/** The side of a road cell in SVG user units. */
export const CELL_UNITS = 20;

export interface Outline {
  /** SVG path data, relative to the centre of a cell. */
  pathData: string;
  /** 0 fills the outline. */
  strokeWidth: number;
}

function defineCircle(radius: number, strokeWidth: number): Outline {
  const halves = [1, -1].map((direction) => `a${radius} ${radius} 0 1 0 ${2 * radius * direction} 0`);
  return { pathData: `m${-radius} 0${halves.join('')}`, strokeWidth };
}

function defineSlash(strokeWidth: number): Outline {
  return { pathData: 'm-7 7l14 -14', strokeWidth };
}

export const MARK_OUTLINES: Record<RoadName, Outline> = {
  bead: defineCircle(9, 0),
  big: defineCircle(7.4, 2),
  bigEye: defineCircle(6.8, 3),
  small: defineCircle(8, 0),
  cockroach: defineSlash(3.4),
};

export const TIE_SLASH = defineSlash(2);
export const TIE_COUNT_BACKGROUND = defineCircle(5.4, 0);

/** P, B, T and 闲, 庄, 和 as strokes. SVG text would lay out every bead's letter again after each hand. */
export const BEAD_LETTERS: Record<Language, Record<Outcome, Outline>> = {
  en: {
    player: { pathData: 'm-1.9 3.3v-6.6h2.4a2 2 0 0 1 0 4h-2.4', strokeWidth: 1.5 },
    banker: {
      pathData: 'm-2.1 3.3v-6.6h2.3a1.55 1.55 0 0 1 0 3.1h-2.3h2.7a1.75 1.75 0 0 1 0 3.5z',
      strokeWidth: 1.5,
    },
    tie: { pathData: 'm-2.5 -3.1h5m-2.5 0v6.6', strokeWidth: 1.5 },
  },
  zh: {
    player: {
      pathData:
        'm-3.7 -4.7l.8 .9m-1.1 1.3v7m3 -8.5h5v7.7q0 .8 -1.3 .8m-4.9 -5.6h4.4m-2.2 -1.4v6.1m0 -4.4l-2.3 3.1m2.3 -2.7l2.2 2.5',
      strokeWidth: 1.1,
    },
    banker: {
      pathData: 'm.2 -5.1l.3 1.2m3.9 .3h-7.9v4q0 2.6 -1.1 4.1m3 -4.3h5.4m-2.7 -2.1v5.9m-3.2 0h6.6',
      strokeWidth: 1.1,
    },
    tie: {
      pathData:
        'm-.5 -4.4l-3.8 .6m-.3 2.4h4.3m-2 -2.7v8.7m0 -5.8l-2.4 3.7m2.4 -2.8l1.8 1.9m1.7 2.4v-7.3h3.2v7.3m0 -1.1h-3.2',
      strokeWidth: 1.1,
    },
  },
};

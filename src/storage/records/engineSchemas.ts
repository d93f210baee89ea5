import { z } from 'zod';

import { STOPS } from '../../engine/types';
import { createIntegerListSchema } from './integerList';

export const progressionSchema = z.object({
  multiplier: z.int(),
  stepIndex: z.int(),
  cycleProfit: z.int(),
  line: createIntegerListSchema(),
});

export const stopCountsSchema = z.record(z.enum(STOPS), z.int());

export const figuresSchema = z.object({
  peak: z.int(),
  low: z.int(),
  maxDrawdown: z.int(),
  wins: z.int(),
  losses: z.int(),
  ties: z.int(),
  longestLosingStreak: z.int(),
  playerHands: z.int(),
  bankerHands: z.int(),
  tieHands: z.int(),
  handsPlayed: z.int(),
});

type Triple = [number, number, number];

function isTriple(value: unknown): value is Triple {
  return Array.isArray(value) && value.length === 3 && value.every(Number.isFinite);
}

/** Stores a list of points as triples of numbers, which take less than half the space of objects. */
export function createPointListCodec<Point>(
  encodePoint: (point: Point) => Triple,
  decodePoint: (triple: Triple) => Point,
) {
  const triplesSchema = z.custom<Triple[]>((list) => Array.isArray(list) && list.every(isTriple));
  return z.codec(triplesSchema, z.custom<Point[]>(), {
    encode: (points) => points.map(encodePoint),
    decode: (triples) => triples.map(decodePoint),
  });
}

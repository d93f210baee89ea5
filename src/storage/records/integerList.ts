import { z } from 'zod';

/** One check for the whole list, which is many times faster on Hermes than a zod schema for each element. */
export function createIntegerListSchema(minimum = -Infinity, maximum = Infinity) {
  return z.custom<number[]>(
    (list) =>
      Array.isArray(list) &&
      list.every((value) => Number.isInteger(value) && value >= minimum && value <= maximum),
  );
}

'worklet';

/** The 128-bit state of an sfc32 generator, as four 32-bit words. */
export interface RandomState {
  a: number;
  b: number;
  c: number;
  counter: number;
}

export const WORD_RANGE = 2 ** 32;

/** Discarded after seeding, so that seeds which differ in one character give unrelated words. */
const WARM_UP_WORD_COUNT = 12;

/** Returns the next `wordCount` unsigned 32-bit words and advances `state`. */
export function generateWords(state: RandomState, wordCount: number): Uint32Array {
  const words = new Uint32Array(wordCount);
  let { a, b, c, counter } = state;
  for (let index = 0; index < wordCount; index++) {
    const word = (a + b + counter) | 0;
    counter = (counter + 1) | 0;
    a = b ^ (b >>> 9);
    b = (c + (c << 3)) | 0;
    c = (((c << 21) | (c >>> 11)) + word) | 0;
    words[index] = word;
  }
  state.a = a;
  state.b = b;
  state.c = c;
  state.counter = counter;
  return words;
}

/** The MurmurHash3 finalizer: a one-to-one mapping in which each input bit affects every output bit. */
function mixBits(word: number): number {
  const first = Math.imul(word ^ (word >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/** Hashes `seed` into all 128 bits of a generator state. */
export function createRandomState(seed: string): RandomState {
  // The initial words are the first hexadecimal digits of the fraction of pi.
  let a = 0x243f6a88;
  let b = 0x85a308d3;
  let c = 0x13198a2e;
  let counter = 0x03707344;
  for (let index = 0; index < seed.length; index++) {
    const mixedWord = mixBits((a ^ seed.charCodeAt(index)) + counter);
    a = b;
    b = c;
    c = counter;
    counter = mixedWord;
  }
  const state = { a, b, c, counter };
  generateWords(state, WARM_UP_WORD_COUNT);
  return state;
}

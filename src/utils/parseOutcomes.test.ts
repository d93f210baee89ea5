import * as fc from 'fast-check';

import { OUTCOMES, SIDES } from '../engine/types';
import { encodeOutcomes, parseOutcomes, parsePattern } from './parseOutcomes';

const SPELLINGS = { player: 'PpＰｐ闲閒', banker: 'BbＢｂ庄莊', tie: 'TtＴｔ和' };
const SEPARATORS = ['', ' ', ',', '，', '、', '-', '\n', '\r\n', '\t', '\u3000'];

function generateTokens(outcomes: readonly (keyof typeof SPELLINGS)[]) {
  const token = fc
    .constantFrom(...outcomes)
    .chain((outcome) =>
      fc
        .tuple(fc.constantFrom(...SPELLINGS[outcome]), fc.constantFrom(...SEPARATORS))
        .map((parts) => ({ outcome, text: parts.join('') })),
    );
  return fc.array(token, { minLength: 1 }).map((tokens) => ({
    text: tokens.map(({ text }) => text).join(''),
    value: tokens.map(({ outcome }) => outcome),
  }));
}

it('reads results in any supported spelling', () => {
  fc.assert(
    fc.property(generateTokens(OUTCOMES), ({ text, value }) => {
      expect(parseOutcomes(text)).toEqual({ ok: true, value });
    }),
  );
});

it('reads a pattern in any supported spelling', () => {
  fc.assert(
    fc.property(generateTokens(SIDES), ({ text, value }) => {
      expect(parsePattern(text)).toEqual({ ok: true, value: encodeOutcomes(value) });
    }),
  );
});

it('names the first unreadable character and its position', () => {
  fc.assert(
    fc.property(generateTokens(OUTCOMES), fc.constantFrom(...'x7?对🂡'), ({ text }, character) => {
      expect(parseOutcomes(`${text}${character}z`)).toMatchObject({
        error: { character, position: text.length + 1 },
      });
    }),
  );
});

it('ignores a byte order mark', () => {
  expect(parseOutcomes('\uFEFFB')).toEqual({ ok: true, value: ['banker'] });
});

it('rejects more results than maxCount', () => {
  expect(parseOutcomes('BPB', 2)).toMatchObject({ error: { code: 'too_many_results', limit: 2 } });
});

it('rejects a tie in a pattern', () => {
  expect(parsePattern('BTP')).toMatchObject({ error: { code: 'tie_in_pattern' } });
});

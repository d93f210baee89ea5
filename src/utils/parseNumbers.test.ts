import * as fc from 'fast-check';

import { convertToFullWidth } from '../../test/builders/textBuilders';
import { parsePercentage, parseSequence, parseWholeNumber } from './parseNumbers';

const widths = fc.constantFrom(String, convertToFullWidth);

describe('parseWholeNumber', () => {
  it.each(['1000', '1,000', '1 000', '１０００', '1，000', ' 1000\n', '1\u202F000', '\u200E1000'])(
    'reads %j',
    (text) => {
      expect(parseWholeNumber(text)).toEqual({ ok: true, value: 1000 });
    },
  );

  it.each([
    ['', 'required'],
    ['1,00', 'bad_grouping'],
    ['0,500', 'bad_grouping'],
    ['1e3', 'unexpected_character'],
    ['10³', 'unexpected_character'],
    ['10.5', 'not_whole'],
    ['1.000', 'not_whole'],
    ['-5', 'negative'],
  ])('rejects %j as %s', (text, code) => {
    expect(parseWholeNumber(text)).toMatchObject({ error: { code } });
  });

  it('refuses text over the input limit', () => {
    expect(parseWholeNumber('1'.repeat(1_000_000))).toMatchObject({ error: { code: 'too_long' } });
  });

  it('reads any number in any supported form', () => {
    fc.assert(
      fc.property(
        fc.maxSafeNat(),
        fc.constantFrom('', ',', ' '),
        widths,
        (value, separator, convertWidth) => {
          const text = convertWidth(value.toLocaleString('en-US').replaceAll(',', separator));

          expect(parseWholeNumber(text)).toEqual({ ok: true, value });
        },
      ),
    );
  });

  it('never drops a character that changes the number', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...'.eEkx/+-万'), fc.nat(), (first, character, second) => {
        expect(parseWholeNumber(`${first}${character}${second}`).ok).toBe(false);
      }),
    );
  });
});

describe('parsePercentage', () => {
  it.each(['2.5', '2,5', '２。５', '2.5%', '2.50 ％'])('reads %j', (text) => {
    expect(parsePercentage(text)).toEqual({ ok: true, value: 2.5 });
  });

  it.each([
    ['2.555', 'too_many_decimals'],
    ['2.5.1', 'not_a_number'],
    ['2 5', 'not_a_number'],
    ['%', 'not_a_number'],
    ['-1', 'negative'],
  ])('rejects %j as %s', (text, code) => {
    expect(parsePercentage(text)).toMatchObject({ error: { code } });
  });

  it('reads any number of basis points in any supported form', () => {
    fc.assert(
      fc.property(
        fc.nat(2500),
        fc.constantFrom(...'.,。'),
        fc.constantFrom('', '%'),
        widths,
        (basisPoints, mark, suffix, convertWidth) => {
          const text = convertWidth((basisPoints / 100).toFixed(2).replace('.', mark) + suffix);

          expect(parsePercentage(text)).toEqual({ ok: true, value: basisPoints / 100 });
        },
      ),
    );
  });
});

describe('parseSequence', () => {
  it('takes a comma as a separator even before three digits', () => {
    expect(parseSequence('1,200')).toEqual({ ok: true, value: [1, 200] });
  });

  it('names a decimal point and its position', () => {
    expect(parseSequence('1, 2.5')).toMatchObject({ error: { character: '.', position: 5 } });
  });

  it('reads any list with any supported separator', () => {
    const separators = fc.constantFrom(' ', '-', ',', ', ', '，', '、', ' - ');
    fc.assert(
      fc.property(
        fc.array(fc.nat(10_000), { minLength: 1 }),
        separators,
        widths,
        (value, separator, convertWidth) => {
          expect(parseSequence(convertWidth(value.join(separator)))).toEqual({ ok: true, value });
        },
      ),
    );
  });
});

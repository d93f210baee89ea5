import * as fc from 'fast-check';

import { convertToFullWidth } from '../../test/builders/textBuilders';
import { parseSeed } from './text';

it('reads a padded, full-width seed like the plain one', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[!-~]{1,64}$/), (seed) => {
      expect(parseSeed(` ${convertToFullWidth(seed)}\n`, 64)).toEqual({ ok: true, value: seed });
    }),
  );
});

it('reads a blank seed as none', () => {
  expect(parseSeed(' ', 64)).toEqual({ ok: true, value: null });
});

it('rejects a seed over maxLength', () => {
  expect(parseSeed('x'.repeat(65), 64)).toMatchObject({ error: { code: 'too_long', limit: 64 } });
});

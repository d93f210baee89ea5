import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as en from './en';
import { resolveLanguage } from './languages';
import * as zh from './zh';

function listPlaceholders(text: unknown): unknown {
  if (typeof text === 'string') return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
  return Object.fromEntries(
    Object.entries(text as object).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

/** Returns the dotted keys of `texts`, without plural suffixes. */
function listKeys(texts: object): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? key.replace(/_(one|other)$/, '')
      : listKeys(value as object).map((child) => `${key}.${child}`),
  );
}

it('interpolates the same values in both languages', () => {
  expect(listPlaceholders(zh)).toEqual(listPlaceholders(en));
});

it.each([
  [['zh', 'en'], 'zh'],
  [['ja', 'zh'], 'zh'],
  [['fr', null], 'en'],
])('follows the system languages %j with %s', (systemCodes, expected) => {
  expect(resolveLanguage('system', systemCodes)).toBe(expected);
});

it('has no key that the source never names', () => {
  const sourceDirectory = join(__dirname, '..');
  const source = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/^i18n.(en|zh)|\.test\./.test(path))
    .map((path) => readFileSync(join(sourceDirectory, path), 'utf8'))
    .join('\n');
  // A key is named whole, or by a template literal whose variable parts occur elsewhere in the source.
  const keyPatterns = source
    .match(/(?<=['`])\w+(\.(\w+|\$\{.*?\}))+(?=['`])/g)!
    .map((literal) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '\\w+')}(\\.|$)`));

  const unusedKeys = listKeys(en).filter(
    (key) =>
      !keyPatterns.some((pattern) => pattern.test(key)) ||
      key.split('.').some((part) => !source.includes(part)),
  );

  expect(unusedKeys).toEqual([]);
});

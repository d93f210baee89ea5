import * as en from './en';
import { resolveLanguage } from './languages';
import * as zh from './zh';

function listPlaceholders(text: unknown): unknown {
  if (typeof text === 'string') return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
  return Object.fromEntries(
    Object.entries(text as object).map(([key, value]) => [key, listPlaceholders(value)]),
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

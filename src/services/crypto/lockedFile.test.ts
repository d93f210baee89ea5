import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { buildRules, LARGEST_RULE_FIELDS } from '../../../test/builders/engineBuilders';
import { decryptWithNode, encryptWithNode } from '../../../test/builders/nodeLockedFile';
import { deviceCryptoBox } from './deviceCryptoBox';
import { createLockedFile, parseLockedFile, unlockStrategy } from './lockedFile';

const PASSPHRASE = 'testpass1 密码';
const V1_TEXT = readFileSync(require.resolve('../../../test/fixtures/lockedStrategyV1.json'), 'utf8').trim();
const V1_FIELDS = JSON.parse(V1_TEXT) as Record<string, string>;

const RULES = buildRules({ ...LARGEST_RULE_FIELDS, sideRule: 'history_table', stakingRule: 'step_table' });
const CONTENT = { name: '孖宝缆 🂡', notes: 'First line\nSecond line', rules: RULES };
const PLAINTEXT = { name: CONTENT.name, notes: CONTENT.notes, ...RULES };

async function exportText(passphrase = PASSPHRASE) {
  return Buffer.from(await createLockedFile(deviceCryptoBox, CONTENT, passphrase, 0)).toString();
}

async function importText(text: string, passphrase = PASSPHRASE) {
  const data = parseLockedFile(new TextEncoder().encode(text));
  return data ? unlockStrategy(deviceCryptoBox, data, passphrase) : { kind: 'invalid_file' };
}

it('writes a file that node:crypto decrypts', async () => {
  expect(decryptWithNode(await exportText(), PASSPHRASE)).toEqual(PLAINTEXT);
});

it('opens a file that node:crypto wrote', async () => {
  expect(await importText(encryptWithNode(PLAINTEXT, PASSPHRASE))).toEqual({
    kind: 'unlocked',
    content: CONTENT,
  });
});

it('opens the committed version 1 file', async () => {
  expect(await importText(V1_TEXT)).toMatchObject({
    content: { name: '楼梯 Sample', rules: { pattern: 'BBP', stopLoss: 500 } },
  });
});

it('writes exactly the fields of version 1', async () => {
  expect(Object.keys(JSON.parse(await exportText()) as object)).toEqual([
    'format',
    'version',
    'salt',
    'iv',
    'ciphertext',
    'createdAt',
  ]);
});

it('uses a new salt and IV for each file', async () => {
  const saltsAndIvs = `${await exportText()}${await exportText()}`.match(/"(salt|iv)": ".*"/g);

  expect(new Set(saltsAndIvs).size).toBe(4);
});

it.each([
  ['accepts a full-width passphrase', 'ｔｅｓｔｐａｓｓ１　密码', 'unlocked'],
  ['does not trim a passphrase', `${PASSPHRASE} `, 'incorrect_passphrase'],
])('%s', async (_, passphrase, kind) => {
  expect(await importText(V1_TEXT, passphrase)).toMatchObject({ kind });
});

it.each([
  ['a byte order mark', `\uFEFF${V1_TEXT}`],
  ['CRLF line ends', V1_TEXT.replaceAll('\n', '\r\n')],
  ['reordered keys on one line', JSON.stringify(Object.fromEntries(Object.entries(V1_FIELDS).reverse()))],
  ['another date format', JSON.stringify({ ...V1_FIELDS, createdAt: '2027-01-08 12:00:00+0800' })],
  ['escaped slashes', V1_TEXT.replaceAll('/', '\\/')],
])('opens the file with %s', async (_, text) => {
  expect(await importText(text)).toMatchObject({ kind: 'unlocked' });
});

it.each([{ format: 'other' }, { version: 2 }, { salt: 'AAAA' }, { iv: '!' }, { ciphertext: '' }])(
  'refuses a file with %j',
  async (fields) => {
    expect(await importText(JSON.stringify({ ...V1_FIELDS, ...fields }))).toEqual({ kind: 'invalid_file' });
  },
);

it.each([
  ['a link to a missing step', { stepTable: [{ multiplier: 1, nextIndexOnWin: 1, nextIndexOnLoss: 0 }] }],
  ['a missing table', { historyTable: undefined }],
  ['a repeated suffix', { historyTable: [RULES.historyTable![0], RULES.historyTable![0]] }],
])('refuses decrypted rules with %s', async (_, fields) => {
  expect(await importText(encryptWithNode({ ...PLAINTEXT, ...fields }, PASSPHRASE))).toEqual({
    kind: 'invalid_file',
  });
});

it('refuses the file truncated anywhere', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(V1_TEXT.length - 1), async (length) => {
      expect(await importText(V1_TEXT.slice(0, length))).toEqual({ kind: 'invalid_file' });
    }),
  );
});

it.each(['salt', 'iv', 'ciphertext'])(
  'fails authentication when a bit of the %s is altered',
  async (field) => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(7), async (byteIndex, bitIndex) => {
        const bytes = Buffer.from(V1_FIELDS[field], 'base64');
        bytes[byteIndex % bytes.length] ^= 1 << bitIndex;

        const result = await importText(JSON.stringify({ ...V1_FIELDS, [field]: bytes.toString('base64') }));

        expect(result).toEqual({ kind: 'incorrect_passphrase' });
      }),
      { numRuns: 4 },
    );
  },
);

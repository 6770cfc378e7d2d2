import { importFiles, picked } from '@test/database';
import { sample, sampleText } from '@test/sample';
import { backupText, synthetic } from '@test/synthetic';

import { MOST_BYTES } from './format';
import { readBackupFile } from './read';

const paddedTo = (bytes) => sampleText + ' '.repeat(bytes - Buffer.byteLength(sampleText));

test('a file of exactly 16 MB is accepted', async () => {
  expect((await importFiles(paddedTo(MOST_BYTES))).workspace).toEqual(sample());
});

test('one byte more is refused without being read', async () => {
  const file = { ...picked(''), size: MOST_BYTES + 1, bytes: jest.fn() };
  await expect(readBackupFile(file)).rejects.toThrow('too large: 16,777,217 bytes');
  expect(file.bytes).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', () => '', 'empty'],
  ['a truncated file', () => sampleText.slice(0, 5000), 'not JSON'],
  ['a photo', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46]), 'not JSON'],
  ['Windows-1252 text', () => Buffer.from(sampleText, 'latin1'), 'save it as UTF-8'],
  ['a CSV', () => 'date,recipe\r\n', /^This file is not a backup/],
  ['one of 201 parts', () => backupText(sample(), { part: { index: 1, of: 201 } }), 'at most 200'],
  ['other JSON', () => '{"schema":1,"app":"bread-log"}', 'not a backup from this app'],
  ['a list', () => '[1]', 'not a backup from this app'],
  ['nested brackets', () => '['.repeat(MOST_BYTES), 'not a backup from this app'],
  ['a flood of records', () => `{"a":[${'{},'.repeat(5e6)}{}]}`, 'over the record limits'],
  ['a newer schema', () => backupText(sample(), { schema: 2 }), 'schema 2, from a newer version'],
  ['no schema', () => backupText(sample(), { schema: undefined }), 'has no schema'],
  ['a schema in quotes', () => backupText(sample(), { schema: '1' }), 'schema is "1"'],
  ['no export time', () => backupText(sample(), { exportedAt: 'today' }), 'are damaged'],
  ['a part past the end', () => backupText(sample(), { part: { index: 3, of: 2 } }), 'are damaged'],
  ['a missing list', () => backupText({ ...sample(), caves: undefined }), 'no list for: caves'],
  [
    'too many lots',
    () => backupText(synthetic({ lots: 2001 })),
    '2,001 milkLots, and the limit is 2,000',
  ],
])('%s is refused with its reason', async (_, content, reason) => {
  await expect(importFiles(content())).rejects.toThrow(reason);
});

test('brackets inside notes are only text', async () => {
  const data = sample();
  data.caves[0].notes = '[{\\"'.repeat(1_000_000);
  expect((await importFiles(backupText(data))).workspace.caves).toEqual(data.caves);
});

const rewritten = (change) => JSON.stringify(JSON.parse(sampleText, change));
const isInstant = (value) => typeof value === 'string' && /^\d{4}-.*Z$/.test(value);

test.each([
  ['a byte-order mark', `\uFEFF${sampleText}`],
  [
    'CRLF and indentation',
    JSON.stringify(JSON.parse(sampleText), null, '\t').replace(/\n/g, '\r\n'),
  ],
  ['no appVersion', backupText(sample(), { appVersion: undefined })],
  [
    'absent values left out',
    rewritten((_, value) => (value === null || value === '' ? undefined : value)),
  ],
  ['empty text as null', rewritten((_, value) => (value === '' ? null : value))],
  [
    'no milliseconds',
    rewritten((_, value) => (isInstant(value) ? value.replace('.000', '') : value)),
  ],
  [
    'a space for the T, and offsets without a colon',
    rewritten((_, value) =>
      isInstant(value) ? value.replace('T', ' ').replace('Z', '+0000') : value
    ),
  ],
  [
    'offsets',
    rewritten((_, value) =>
      isInstant(value)
        ? new Date(Date.parse(value) + 7_200_000).toISOString().replace('Z', '+02:00')
        : value
    ),
  ],
  [
    'keys in another order',
    rewritten((_, value) =>
      value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value
    ),
  ],
])('a file with %s imports as the clean one does', async (_, content) => {
  expect(await importFiles(content)).toMatchObject({ workspace: sample(), unknown: [] });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import { LIMITS } from '#server/features/catalog/rules/import/problems.js';
import { readContents } from '#server/features/catalog/rules/import/readContents.js';
import { fixture } from './importing.js';
import { options, read } from './reading.js';
import { toCsv, toXlsx } from './rosters.js';

const assertRefuses = (reading, reason) => assert.rejects(reading, { reason });

const workbook = await toXlsx([['professor'], ['Lina Haddar']]);

test('a file that cannot be read is refused with the cause', async () => {
  const banner = await fixture('banner9.json');
  for (const [bytes, reason] of [
    ['', 'empty'],
    ['professor\n', 'empty'],
    ['{"success":true,"data":[]}', 'empty'],
    [Buffer.from('professor\nHélène Marchâl', 'latin1'), 'not_text'],
    [Buffer.from('professor\nLina Haddar', 'utf16le'), 'not_text'],
    ['Lina Haddar,Physics\nOmar Veltri,Law', 'no_header'],
    ['type,value\nprofessor,Lina Haddar\nroom,A-101', 'no_header'],
    ['code,name\nART 101,Drawing', 'unclear_column'],
    ['professor,code\n"Lina Haddar,ART 101', 'bad_quotes'],
    [banner.subarray(0, 500), 'bad_json'],
    [`# saved today\n${banner}`, 'no_header'],
    [Buffer.from(`\uFEFF${banner}`, 'utf16le'), 'json_not_utf8'],
    ['[{"colour":"red"},null]', 'unknown_json'],
    [`[${'{},'.repeat(LIMITS.jsonValues)}{}]`, 'too_large'],
    [gzipSync(`professor${'\n'.repeat(9e6)}`), 'too_large'],
    [
      toCsv([
        ['professor', 'department'],
        ...Array.from({ length: 101 }, (_, room) => [
          'Lina Haddar',
          `A-${room}`,
        ]),
      ]),
      'wrong_columns',
    ],
    [gzipSync(banner).subarray(0, 100), 'bad_gzip'],
    [workbook.subarray(0, 900), 'bad_workbook'],
    [zipSync({ 'notes.txt': new Uint8Array(9) }), 'bad_workbook'],
  ]) {
    await assertRefuses(read(bytes), reason);
  }
});

test('an endless row is refused before it is held whole', async () => {
  const endless = (piece) => piece.repeat(2 * LIMITS.rowBytes);
  await assertRefuses(read(`professor,code\n${endless(',')}`), 'too_large');
  await assertRefuses(read(`professor\n"${endless('\n')}"`), 'bad_quotes');
});

test('archives that unpack to too much are refused, even if they declare less', async () => {
  const megabyte = gzipSync(Buffer.alloc(1024 * 1024));
  await assertRefuses(
    readContents(Buffer.concat(Array(2000).fill(megabyte)), options),
    'too_large'
  );

  const sheet = new Uint8Array(LIMITS.workbookBytes + 1);
  const zip = Buffer.from(
    zipSync({ 'xl/worksheets/sheet1.xml': sheet }, { level: 1 })
  );
  await assertRefuses(readContents(zip, options), 'too_large');
  const DECLARED_SIZE_AT = 22;
  zip.writeUInt32LE(100, DECLARED_SIZE_AT);
  await assertRefuses(readContents(zip, options), 'too_large');
});

test('a small workbook with a cell a billion rows down stops at the memory limit', async () => {
  const parts = unzipSync(workbook);
  parts['xl/worksheets/sheet1.xml'] = Buffer.from(
    '<worksheet><sheetData><row r="999999999"><c r="A999999999"><v>1</v></c></row></sheetData></worksheet>'
  );
  await assertRefuses(
    readContents(Buffer.from(zipSync(parts)), options),
    'too_large'
  );
});

import { readSource } from '@/lib/catalog/readSource';
import { i18n } from '@/lib/i18n';
import { readReason, writeReason } from '@/lib/moderation/reasons';

test("a report's topic is read in the moderator's language", () => {
  const reason = writeReason('spam', 'Sells: notes');
  expect(readReason(i18n.getFixedT('en'), 'person', reason)).toBe(
    'Spam or selling: Sells: notes'
  );
  expect(
    readReason(i18n.getFixedT('ar'), 'review', writeReason('other', ''))
  ).toBe('سبب آخر');
});

test('a reason without a topic is read as it was written', () => {
  expect(readReason(i18n.t, 'review', 'Untrue: all of it')).toBe(
    'Untrue: all of it'
  );
});

test.each([
  ['fall, 2027.csv, line 3', { file: 'fall, 2027.csv', line: '3' }],
  [
    'a.xlsx, sheet Staff, all, row 9',
    { file: 'a.xlsx', sheet: 'Staff, all', line: '9' },
  ],
  ['a.json, record 12', { file: 'a.json', record: '12' }],
  ['sample', { file: 'sample' }],
])('the source "%s" is taken apart', (source, place) => {
  expect(readSource(source)).toEqual(place);
});

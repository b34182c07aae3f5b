import { i18n } from '@/lib/i18n';
import { labelDirection } from '@/lib/i18n/direction';
import { errorMessage, fieldMessage } from '@/lib/i18n/errors';
import { FORMATTERS } from '@/lib/i18n/format';

afterEach(() => i18n.changeLanguage('en'));

test('a name in the other script is isolated, and nothing is HTML-escaped', () => {
  expect(i18n.t('pickers.remove', { course: 'R&D <1>' })).toBe(
    'Remove R&D <1>'
  );
  expect(i18n.t('pickers.remove', { course: 'فقه 101' })).toBe(
    'Remove \u2068فقه 101\u2069'
  );
  i18n.changeLanguage('ar');
  expect(i18n.t('pickers.remove', { course: 'MTH 103' })).toBe(
    'إزالة \u2068MTH 103\u2069'
  );
});

test('a label keeps its own direction only when it has none of the interface’s letters', () => {
  expect(labelDirection('rtl', 'Calculus (I)')).toBe('ltr');
  expect(labelDirection('rtl', 'Pro لمدة شهر')).toBe('rtl');
  expect(labelDirection('rtl', '4.5')).toBe('rtl');
});

test('known errors are translated, and others fall back to the server’s words', () => {
  expect(fieldMessage({ code: 'too_short', min: 30 }, 'ar')).toBe(
    'اكتب 30 حرفًا على الأقل.'
  );
  expect(fieldMessage({ code: 'novel', message: 'Not so.' })).toBe('Not so.');
  expect(errorMessage({ status: 409, code: 'novel', message: 'Not so.' })).toBe(
    'Not so.'
  );
  expect(errorMessage({ status: 502, message: 'Bad gateway' })).toMatch(
    /on our side/
  );
});

test('any field says when contact details were refused', () => {
  const messageFor = (kind) =>
    fieldMessage({ code: 'text_refused', problems: [{ kind, words: ['x'] }] });
  expect(messageFor('phone')).toMatch(/phone number/);
  expect(messageFor('email')).toMatch(/email address/);
  expect(messageFor('abuse')).toMatch(/rephrase/);
});

test('Gulf time reads the same in any time zone', () => {
  const { time, date, inGulfTime } = FORMATTERS.en;
  const start = inGulfTime('2027-03-09T21:30:00Z');
  expect([date(start), time(start)]).toEqual(['10 Mar 2027', '01:30']);
});

test('days are named by the calendar, not by 24 hours', () => {
  const now = new Date(2027, 2, 10, 0, 5);
  expect(FORMATTERS.en.dayTime(new Date(2027, 2, 9, 23, 55), now)).toBe(
    'Yesterday 23:55'
  );
});

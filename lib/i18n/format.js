import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { GULF_OFFSET } from '@/domain/time';
import { serverNow } from '@/lib/api/clock';
import { i18n } from './index';

const NEAR_DAYS = {
  '-1': 'time.tomorrow',
  0: 'time.today',
  1: 'time.yesterday',
};

/** A date whose local fields read as the clock in the UAE does at `time`. */
function inGulfTime(time) {
  const gulf = new Date(new Date(time).getTime() + GULF_OFFSET);
  return new Date(gulf.toISOString().slice(0, -1));
}

// Digits are Western in both languages, as on UAE timetables and course codes.
function createFormatters(language, locale) {
  const t = i18n.getFixedT(language);
  const pattern = (shape) => (time) => format(time, shape, { locale });
  const date = pattern('d MMM yyyy');
  const clock = pattern('HH:mm');
  const weekday = pattern('EEEE');

  function day(time, now = serverNow(), { midSentence } = {}) {
    const daysAgo = differenceInCalendarDays(now, time);
    if (daysAgo in NEAR_DAYS) {
      const name = t(NEAR_DAYS[daysAgo]);
      return midSentence ? name.toLowerCase() : name;
    }
    return daysAgo > 0 && daysAgo < 7 ? weekday(time) : date(time);
  }

  return {
    inGulfTime,
    date,
    weekday,
    day,
    time: clock,
    month: pattern('MMMM yyyy'),
    shortDate: pattern(language === 'ar' ? 'EEEE d MMMM' : 'EEE d MMM'),
    dayTime: (time, now, style) => `${day(time, now, style)} ${clock(time)}`,
    number: (value) => value.toLocaleString('en-US'),
    score: (value) => value.toFixed(1),
  };
}

export const FORMATTERS = {
  en: createFormatters('en', enUS),
  ar: createFormatters('ar', ar),
};

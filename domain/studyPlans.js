import * as z from 'zod';
import { id, line } from './fields.js';
import { DAY, GULF_OFFSET, toIso } from './time.js';

export const MAX_PLAN_DAYS = 364;
export const MAX_HOURS_PER_WEEK = 40;
export const MAX_TOPICS = 60;
export const MAX_TOPIC_LENGTH = 100;

export const planSchema = z.object({
  courseId: id,
  examDate: z.iso.date(),
  hoursPerWeek: z.int().min(1).max(MAX_HOURS_PER_WEEK),
  topics: z.array(line(1, MAX_TOPIC_LENGTH)).max(MAX_TOPICS).optional(),
});

/** The Gulf date, as `YYYY-MM-DD`, so many days after `now`. */
export const gulfDate = (now, days = 0) =>
  toIso(now + GULF_OFFSET + days * DAY).slice(0, 10);

/** The first and last exam date that a plan made at `now` may have. */
export const examDateRange = (now) => ({
  min: gulfDate(now, 1),
  max: gulfDate(now, MAX_PLAN_DAYS),
});

/**
 * The weeks from today to the eve of the exam. A short last week gets its share
 * of the hours, and at least one.
 */
export function layOutWeeks({ examDate, hoursPerWeek }, now) {
  const days = (Date.parse(examDate) - Date.parse(gulfDate(now))) / DAY;
  return Array.from({ length: Math.ceil(days / 7) }, (_, index) => {
    const length = Math.min(7, days - index * 7);
    return {
      week: index + 1,
      startsOn: gulfDate(now, index * 7),
      hours: Math.max(1, Math.round((hoursPerWeek * length) / 7)),
    };
  });
}

/** Shares topics out in order, by hours. With few topics, one spans several weeks. */
export function assignTopics(weeks, topics) {
  const total = weeks.reduce((sum, { hours }) => sum + hours, 0);
  const topicAt = (hours) => Math.floor((hours * topics.length) / total);
  let spent = 0;
  return weeks.map((week) => {
    const first = topicAt(spent);
    spent += week.hours;
    const end = Math.max(first + 1, topicAt(spent));
    return { ...week, topics: topics.slice(first, end) };
  });
}

import * as z from 'zod';
import { optionalText } from '#server/support/schemas.js';

export const allowance = z.object({
  limit: z.int().nullable(),
  remaining: z.int().nullable(),
  resetsAt: z.string(),
});

export const thread = z.object({
  id: z.string(),
  title: z.string(),
  courseId: optionalText,
  courseCode: optionalText,
  courseTitle: optionalText,
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  reported: z.boolean(),
  createdAt: z.string(),
});

export const answer = message.extend({ question: message, allowance });

export const planSummary = z.object({
  id: z.string(),
  courseId: z.string(),
  courseCode: z.string(),
  courseTitle: z.string(),
  examDate: z.string(),
  hoursPerWeek: z.int(),
  saved: z.boolean(),
  createdAt: z.string(),
});

export const plan = planSummary.extend({
  weeks: z.array(
    z.object({
      week: z.int(),
      startsOn: z.string(),
      topics: z.array(z.string()),
      hours: z.int(),
    })
  ),
});

/** What a moderator sees of a thread: one exchange, and not whose it is. */
export const reportedAnswer = z.object({
  id: z.string(),
  question: z.string(),
  answer: z.string(),
  reason: z.string(),
  createdAt: z.string(),
});

import * as z from 'zod';
import { courseBrief, optionalText } from '#server/support/schemas.js';

const state = z.enum(['none', 'requested', 'incoming', 'connected']);

/**
 * What any signed-in user may know of another. The verified mark is left out:
 * anonymous reviews carry it, so it would narrow down their authors.
 */
export const person = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: optionalText,
  universityId: z.string(),
  universityName: z.string(),
  universityNameAr: optionalText,
  major: optionalText,
  year: z.int().nullable(),
});

export const relatedPerson = person.extend({ state });

export const suggestion = relatedPerson.extend({
  sharedCourses: z.int(),
  mutualCount: z.int(),
  sameMajorAndYear: z.boolean(),
});

export const profile = relatedPerson.extend({
  bio: optionalText,
  isTutor: z.boolean(),
  blocked: z.boolean(),
  courses: z.array(courseBrief.extend({ shared: z.boolean() })),
  mutualCount: z.int(),
  mutuals: z.array(person),
});

export const connectionAnswer = z.object({ state });

export const connectionCounts = z.object({
  incoming: z.int(),
  requested: z.int(),
  connected: z.int(),
});

export const userReport = z.object({
  id: z.string(),
  user: person,
  reason: z.string(),
  bio: optionalText,
  messageText: optionalText,
  messageSentAt: optionalText,
  openReports: z.int(),
  createdAt: z.string(),
});

export const suspendedPerson = person.extend({ suspendedAt: z.string() });

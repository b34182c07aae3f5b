import * as z from 'zod';
import { briefRating } from '#domain/ratings.js';
import { briefRatingFields } from '#server/features/reviews/responses.js';
import { courseBrief, optionalText } from '#server/support/schemas.js';

export const universitySummary = z.object({
  id: z.string(),
  name: z.string(),
  nameAr: optionalText,
  emirate: z.string(),
  city: z.string(),
  logoUrl: optionalText,
  aliases: z.array(z.string()),
  ...briefRatingFields,
});

export const presentUniversity = (row) => ({
  ...row,
  ...briefRating('university', row),
});

export const universityRecord = universitySummary
  .omit({ reviewCount: true, overall: true })
  .extend({ websiteDomain: optionalText, emailDomains: z.array(z.string()) });

const entry = z.object({
  id: z.string(),
  universityId: z.string(),
  universityName: z.string(),
  universityNameAr: optionalText,
  addedByStudent: z.boolean(),
});

export const professorSummary = entry.extend({
  name: z.string(),
  department: optionalText,
  status: z.string(),
  ...briefRatingFields,
});

export const presentProfessor = (row) =>
  Object.assign(row, briefRating('professor', row));

export const courseSummary = entry.extend({
  code: z.string(),
  title: z.string(),
});

/** What moderators see: also where an entry came from, and what it was called. */
export const professorRecord = professorSummary.extend({
  source: optionalText,
  aliases: z.array(z.string()),
  courses: z.array(courseBrief),
});

export const courseRecord = courseSummary.extend({
  source: optionalText,
  aliases: z.array(z.string()),
});

export const departmentSummary = z.object({
  name: z.string(),
  professorCount: z.int(),
});

/** 201 with the new entry, or 200 with the one that was already there. */
export function addedOrExisting(summary) {
  const answer = summary.extend({ existing: z.boolean() });
  return { 200: answer, 201: answer };
}

export function sendAddition(reply, added) {
  reply.code(added.existing ? 200 : 201);
  return added;
}

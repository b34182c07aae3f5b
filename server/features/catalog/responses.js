import * as z from 'zod';
import { ENTRY_TYPES, QUEUE_KINDS } from '#domain/catalog.js';
import { briefRating } from '#domain/ratings.js';
import { briefRatingFields } from '#server/features/reviews/responses.js';
import { pageOf } from '#server/support/paging.js';
import {
  courseBrief,
  optionalText,
  universityBrief,
} from '#server/support/schemas.js';

export const universitySummary = universityBrief.extend({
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

export const coverage = pageOf(
  universityRecord
    .pick({ id: true, name: true, nameAr: true, emirate: true, logoUrl: true })
    .extend({ professorCount: z.int(), courseCount: z.int() })
).extend({
  totals: z.object({
    universities: z.int(),
    covered: z.int(),
    professors: z.int(),
    courses: z.int(),
  }),
});

export const queueItem = z.object({
  id: z.string(),
  kind: z.enum(QUEUE_KINDS),
  text: optionalText,
  day: z.string(),
  entry: professorSummary
    .pick({ department: true, universityName: true, universityNameAr: true })
    .partial()
    .extend({ type: z.enum(ENTRY_TYPES), id: z.string(), name: z.string() }),
  lookAlikes: z.array(professorSummary),
});

export const duplicatePair = z.object({
  id: z.string(),
  professors: z.array(professorSummary),
});

const counts = z.object({ added: z.int(), matched: z.int() });

export const importReport = z.object({
  dryRun: z.boolean(),
  format: z.string(),
  rows: z.int(),
  columns: z.array(z.object({ header: z.string(), field: optionalText })),
  universities: counts,
  professors: counts,
  courses: counts,
  links: counts,
  filledIn: z.int(),
  examples: z.array(z.string()),
  skippedCount: z.int(),
  skipped: z.array(
    z.object({
      sheet: z.string().optional(),
      line: z.int().optional(),
      record: z.int().optional(),
      reason: z.string(),
      value: z.string(),
      message: z.string(),
    })
  ),
});

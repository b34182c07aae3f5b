import * as z from 'zod';

const optionalText = z.string().nullable();

export const universitySummary = z.object({
  id: z.string(),
  name: z.string(),
  nameAr: optionalText,
  emirate: z.string(),
  city: z.string(),
  logoUrl: optionalText,
});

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
});

export const courseSummary = entry.extend({
  code: z.string(),
  title: z.string(),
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

import * as z from 'zod';
import { RESULT_TYPES } from '#domain/search/query.js';

const someText = z.string().nullable().optional();

/** One shape for all three types; each leaves out the fields of the others. */
export const searchResult = z.object({
  type: z.enum(RESULT_TYPES),
  id: z.string(),
  name: z.string(),
  // Professors and universities
  reviewCount: z.int().optional(),
  overall: z.number().nullable().optional(),
  // Professors and courses
  universityId: z.string().optional(),
  universityName: z.string().optional(),
  universityNameAr: someText,
  addedByStudent: z.boolean().optional(),
  // Professors
  department: someText,
  // Courses
  code: z.string().optional(),
  title: z.string().optional(),
  // Universities
  nameAr: someText,
  emirate: z.string().optional(),
  city: z.string().optional(),
  logoUrl: someText,
});

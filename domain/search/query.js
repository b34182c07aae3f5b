import * as z from 'zod';
import { EMIRATES } from '../emirates.js';
import { id, text } from '../fields.js';

const MAX_QUERY_LENGTH = 200;
export const RESULT_TYPES = ['professor', 'university', 'course'];

export const searchSchema = z.object({
  q: text(0, MAX_QUERY_LENGTH),
  type: z.enum(RESULT_TYPES).optional(),
  emirate: z.enum(EMIRATES).optional(),
  universityId: id.optional(),
});

export const similarProfessorsSchema = z.object({
  name: text(0, MAX_QUERY_LENGTH),
  universityId: id,
});

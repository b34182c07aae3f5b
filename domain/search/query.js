import * as z from 'zod';
import { EMIRATES } from '../emirates.js';
import { clearable, id, text } from '../fields.js';

const MAX_QUERY_LENGTH = 200;
export const RESULT_TYPES = ['professor', 'university', 'course'];

export const searchSchema = z.object({
  q: text(0, MAX_QUERY_LENGTH),
  type: clearable(z.enum(RESULT_TYPES)),
  emirate: clearable(z.enum(EMIRATES)),
  universityId: clearable(id),
});

export const similarProfessorsSchema = z.object({
  name: text(0, MAX_QUERY_LENGTH),
  universityId: id,
});

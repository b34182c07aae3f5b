import * as z from 'zod';
import { PAID_TIERS } from '#domain/tiers.js';
import { optionalText } from '#server/support/schemas.js';

export const recording = z.object({
  id: z.string(),
  courseId: z.string(),
  courseCode: z.string(),
  courseTitle: z.string(),
  universityName: z.string(),
  universityNameAr: optionalText,
  professorId: optionalText,
  professorName: optionalText,
  title: z.string(),
  durationSec: z.int(),
  positionSec: z.int(),
  minTier: z.enum(PAID_TIERS),
  locked: z.boolean(),
  createdAt: z.string(),
});

export const playback = z.object({
  url: z.string(),
  expiresAt: z.string(),
  positionSec: z.int(),
});

import * as z from 'zod';
import { PAID_TIERS, tierIncludes } from '#domain/tiers.js';
import { toIso } from '#domain/time.js';

export const recording = z.object({
  id: z.string(),
  courseId: z.string(),
  courseCode: z.string(),
  courseTitle: z.string(),
  professorId: z.string().nullable(),
  professorName: z.string().nullable(),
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

export const presentRecording = (row, tier) => ({
  id: row.id,
  courseId: row.courseId,
  courseCode: row.courseCode,
  courseTitle: row.courseTitle,
  title: row.title,
  durationSec: row.durationSec,
  minTier: row.minTier,
  professorName: row.professorName,
  // A withdrawn professor's page is gone, and so is the link to it.
  professorId: row.professorName && row.professorId,
  positionSec: row.positionSec ?? 0,
  locked: !tierIncludes(tier, row.minTier),
  createdAt: toIso(row.createdAt),
});

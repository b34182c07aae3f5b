import { tierIncludes } from '#domain/tiers.js';
import { toIso } from '#domain/time.js';

export const presentRecording = (row, tier) => ({
  id: row.id,
  courseId: row.courseId,
  courseCode: row.courseCode,
  courseTitle: row.courseTitle,
  universityName: row.universityName,
  universityNameAr: row.universityNameAr,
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

import { toIso } from '#domain/time.js';

export const dated = (row) => ({ ...row, createdAt: toIso(row.createdAt) });

export const presentThread = (row) => ({
  id: row.id,
  title: row.title,
  courseId: row.courseId,
  courseCode: row.courseCode,
  courseTitle: row.courseTitle,
  createdAt: toIso(row.createdAt),
  updatedAt: toIso(row.updatedAt),
});

export const presentMessage = (row) => ({
  id: row.id,
  threadId: row.threadId,
  role: row.role,
  text: row.text,
  reported: Boolean(row.reportId),
  createdAt: toIso(row.createdAt),
});

export const presentPlan = (row) => ({
  ...dated(row),
  weeks: JSON.parse(row.weeks),
});

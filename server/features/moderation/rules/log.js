import { truncate } from '#domain/text.js';
import { toIso } from '#domain/time.js';
import { toPage } from '#server/support/paging.js';
import { findWithTarget, listAuditEntries } from '../queries.js';
import { audit } from './audit.js';

const EXCERPT_LENGTH = 140;

export function excerptOf(text) {
  const start = truncate(text, EXCERPT_LENGTH);
  return start === text ? text : `${start}…`;
}

/** An entry names the review and what it is about, and nothing of its author. */
export async function auditReview(tx, moderator, action, id, details) {
  const review = await findWithTarget(tx.db, id);
  await audit(tx, moderator, action, {
    ...details,
    type: 'review',
    id,
    name: review?.targetName ?? undefined,
  });
}

function presentEntry(row) {
  const { name, ...details } = JSON.parse(row.details);
  return {
    ...row,
    targetName: name ?? row.targetName,
    details,
    excerpt: row.reviewText ? excerptOf(row.reviewText) : null,
    undoable:
      details.rulingId !== undefined &&
      details.rulingId === row.standingRulingId,
    createdAt: toIso(row.createdAt),
  };
}

export const readLog = async ({ db }, query) =>
  toPage(
    await listAuditEntries(db, query),
    query.limit,
    ({ createdAt, id }) => [createdAt, id],
    presentEntry
  );

import { toIso } from '#domain/time.js';
import { toPage } from '#server/support/paging.js';
import { audit } from '../audit.js';
import { findWithTarget, listAuditEntries } from '../queries.js';

/** An entry names the review and what it is about, and nothing of its author. */
export async function auditReview(tx, moderator, action, id) {
  const review = await findWithTarget(tx.db, id);
  await audit(tx, moderator, action, {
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

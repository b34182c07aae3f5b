import { setImmediate as nextTurn } from 'node:timers/promises';
import { transaction } from '#server/db/transaction.js';
import { audit } from '#server/features/moderation/audit.js';
import { toPage } from '#server/support/paging.js';
import { requireProfessor } from '../professors/moderation.js';
import { findListedProfessors } from '../professors/queries.js';
import { presentProfessor } from '../responses.js';
import { listDistinctFrom, listNames, markDistinct } from './queries.js';

const LIKELY_DUPLICATE = 0.9;
const NAMES_PER_PAGE = 250;

/** The colleagues who may be this professor, less those ruled to be someone else. */
export async function findLookAlikes(
  { db, search },
  { id, name, universityId }
) {
  const hits = await search.similarProfessors({
    name,
    universityId,
    excludeId: id,
  });
  const likely = hits.filter(({ closeness }) => closeness >= LIKELY_DUPLICATE);
  if (likely.length === 0) return [];
  const distinct = await listDistinctFrom(db, id);
  const ids = likely
    .map((hit) => hit.id)
    .filter((other) => !distinct.includes(other));
  return (await findListedProfessors(db, ids)).map(presentProfessor);
}

async function findPairs(context, professor) {
  const pairs = [];
  for (const other of await findLookAlikes(context, professor)) {
    // Where each of two finds the other, only one of them brings the pair.
    const mutual =
      other.id < professor.id ? await findLookAlikes(context, other) : [];
    if (mutual.some(({ id }) => id === professor.id)) continue;
    const [one] = await findListedProfessors(context.db, [professor.id]);
    if (one)
      pairs.push({
        id: `${one.id}-${other.id}`,
        professors: [presentProfessor(one), other],
      });
  }
  return pairs;
}

/**
 * Pairs of professors who may be one person, worked out on request so that they
 * are never stale. A page covers a stretch of names, so it may be empty and have a next.
 */
export async function listDuplicates(context, { limit, ...query }) {
  const names = await listNames(context.db, {
    ...query,
    limit: NAMES_PER_PAGE,
  });
  const items = [];
  let compared = 0;
  while (
    compared < Math.min(names.length, NAMES_PER_PAGE) &&
    items.length < limit
  ) {
    items.push(...(await findPairs(context, names[compared++])));
    await nextTurn();
  }
  const { nextCursor } = toPage(names, compared, (row) => [
    row.universityId,
    row.nameKey,
    row.id,
  ]);
  return { items, nextCursor };
}

export const keepApart = (context, moderator, { id, otherId }) =>
  transaction(context, async (tx) => {
    const one = await requireProfessor(tx.db, id);
    const other = await requireProfessor(tx.db, otherId);
    await markDistinct(tx.db, one.id, other.id);
    await audit(tx, moderator, 'professor.kept_apart', {
      type: 'professor',
      id: one.id,
      name: one.name,
      otherName: other.name,
    });
  });

import { setImmediate as nextTurn } from 'node:timers/promises';
import { transaction } from '#server/db/transaction.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { toPage } from '#server/support/paging.js';
import { findListedProfessors } from '../queries/professors.js';
import { listDistinct, listNames, markDistinct } from '../queries/queue.js';
import { presentProfessor } from '../responses.js';
import { requireProfessor } from './professorAdmin.js';

const NAMES_PER_PAGE = 250;
// A few milliseconds of work, after which other requests get their turn.
const NAMES_PER_TURN = 50;

const pairId = (id, otherId) => `${id}-${otherId}`;

/** For each professor, the ids of likely twins, less those ruled to be someone else. */
async function findTwinIds({ db, search }, professors) {
  const twinIds = [];
  for (let at = 0; at < professors.length; at += NAMES_PER_TURN) {
    if (at > 0) await nextTurn();
    const some = professors.slice(at, at + NAMES_PER_TURN);
    twinIds.push(...(await search.twinsOf(some)));
  }
  const rulings = await listDistinct(db, twinIds.flat());
  const apart = new Set(
    rulings.map(({ professorId, otherId }) => pairId(otherId, professorId))
  );
  return new Map(
    professors.map(({ id }, index) => [
      id,
      twinIds[index].filter((other) => !apart.has(pairId(id, other))),
    ])
  );
}

async function mapListed(db, ids) {
  const rows = await findListedProfessors(db, ids);
  return new Map(rows.map((row) => [row.id, presentProfessor(row)]));
}

/** Maps each professor's id to the colleagues who may be the same person. */
export async function findLookAlikes(context, professors) {
  const twinIds = await findTwinIds(context, professors);
  const listed = await mapListed(context.db, [...twinIds.values()].flat());
  return new Map(
    [...twinIds].map(([id, others]) => [
      id,
      others.flatMap((other) => listed.get(other) ?? []),
    ])
  );
}

/** For each professor, the pairs that they bring. Where two find each other, only one does. */
async function findPairs(context, professors) {
  const twinIds = await findTwinIds(context, professors);
  const found = [...twinIds].flatMap(([id, others]) =>
    others.map((other) => [id, other])
  );
  const listed = await mapListed(context.db, [...new Set(found.flat())]);
  const live = found.filter((ids) => ids.every((id) => listed.has(id)));
  const inReturn = await context.search.twinsOf(
    live.map(([, other]) => listed.get(other))
  );
  const brought = live.filter(
    ([id, other], index) => id < other || !inReturn[index].includes(id)
  );
  return professors.map((professor) =>
    brought
      .filter((ids) => ids[0] === professor.id)
      .map((ids) => ({
        id: pairId(...ids),
        professors: ids.map((id) => listed.get(id)),
      }))
  );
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
  const pairs = await findPairs(context, names.slice(0, NAMES_PER_PAGE));
  const items = [];
  let compared = 0;
  while (compared < pairs.length && items.length < limit)
    items.push(...pairs[compared++]);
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

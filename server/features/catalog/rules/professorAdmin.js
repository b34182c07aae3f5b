import { audit } from '#server/features/moderation/rules/audit.js';
import { found } from '#server/support/errors.js';
import { runHook } from '#server/support/hooks.js';
import { toPage } from '#server/support/paging.js';
import { addAliases, deleteAliases, listAliases } from '../queries/aliases.js';
import { professorColumns } from '../queries/columns.js';
import { redirectEntry } from '../queries/entries.js';
import { listCoursesOf, moveLinks } from '../queries/links.js';
import {
  findCurrentProfessor,
  findProfessor,
  listRestrictedProfessors,
  updateProfessor,
} from '../queries/professors.js';
import {
  dropAddition,
  moveDistinct,
  moveQueueItems,
} from '../queries/queue.js';
import { presentProfessor } from '../responses.js';
import { changeEntries } from './change.js';
import { requireMergeable } from './merging.js';
import { withdrawnError } from './professors.js';

const STATUS_ACTIONS = {
  active: 'professor.reopened',
  locked: 'professor.locked',
  withdrawn: 'professor.withdrawn',
};

export const requireProfessor = async (db, id) =>
  found(await findCurrentProfessor(db, id));

export async function describeProfessor(db, id) {
  const professor = await requireProfessor(db, id);
  const aliases = (await listAliases(db, professor.id))
    .filter(({ nameKey }) => nameKey !== professor.nameKey)
    .map(({ name }) => name);
  return {
    ...presentProfessor(professor),
    aliases: [...new Set(aliases)],
    courses: await listCoursesOf(db, professor.id),
  };
}

export const browseRestricted = async ({ db }, query) =>
  toPage(
    await listRestrictedProfessors(db, query),
    query.limit,
    (row) => [row.status, row.nameKey, row.id],
    presentProfessor
  );

/** Runs `work(tx, professor, revision)`, logs the details that it gives, and describes the result. */
export const moderateProfessor = (
  context,
  moderator,
  id,
  action,
  work,
  otherIds = []
) =>
  changeEntries(context, [id, ...otherIds], async (tx, revision) => {
    const professor = await requireProfessor(tx.db, id);
    await audit(tx, moderator, action, {
      type: 'professor',
      id: professor.id,
      name: professor.name,
      ...(await work(tx, professor, revision)),
    });
    return describeProfessor(tx.db, professor.id);
  });

export const editProfessor = (context, moderator, id, changes) =>
  moderateProfessor(
    context,
    moderator,
    id,
    'professor.edited',
    async ({ db }, before, revision) => {
      const after = professorColumns({ ...before, ...changes });
      const isMoved = after.department !== before.department;
      if (isMoved || after.nameKey !== before.nameKey) {
        await addAliases(db, before.id, [before]);
      }
      await updateProfessor(db, before.id, {
        ...after,
        ...(isMoved && { departmentOrigin: 'moderator' }),
        revision,
      });
      return { changes };
    }
  );

export const setProfessorStatus = (context, moderator, id, status) =>
  moderateProfessor(
    context,
    moderator,
    id,
    STATUS_ACTIONS[status],
    async ({ db }, professor, revision) => {
      await updateProfessor(db, professor.id, { status, revision });
      if (status === 'withdrawn') await dropAddition(db, professor.id);
    }
  );

/** The page that stays keeps its department, unless only the other has one. */
function inheritedDepartment(from, into) {
  if (into.department || into.departmentOrigin === 'moderator') return {};
  const { department, departmentKey, departmentOrigin } = from;
  return { department, departmentKey, departmentOrigin };
}

export const mergeProfessors = (context, moderator, id, intoId) =>
  moderateProfessor(
    context,
    moderator,
    id,
    'professor.merged',
    async (tx, from, revision) => {
      const { db } = tx;
      const into = requireMergeable(from, await findProfessor(db, intoId));
      // The reviews of a withdrawn page must not come back on another.
      if (from.status === 'withdrawn' && into.status !== 'withdrawn') {
        throw withdrawnError('intoId');
      }

      const merge = { fromId: from.id, intoId };
      await addAliases(db, intoId, [from, ...(await listAliases(db, from.id))]);
      await deleteAliases(db, from.id);
      await redirectEntry(db, 'professors', merge, {
        status: 'merged',
        revision,
      });
      await updateProfessor(db, intoId, {
        ...inheritedDepartment(from, into),
        // A lock was asked for by the person, whichever page is theirs.
        ...(from.status === 'locked' &&
          into.status === 'active' && { status: 'locked' }),
        revision,
      });
      await runHook(tx, 'professor.merging', merge);
      await moveLinks(db, 'professorId', merge);
      await moveQueueItems(db, merge);
      await moveDistinct(db, merge);
      return { intoId, intoName: into.name };
    },
    [intoId]
  );

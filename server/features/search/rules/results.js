import { briefRating } from '#domain/ratings.js';
import { toPage } from '#server/support/paging.js';
import {
  courseResults,
  professorResults,
  universityResults,
} from '../queries/results.js';

/** Whoever has scrolled this far is better served by typing another letter. */
export const MAX_RESULTS = 500;

const RESULTS_OF = {
  professor: professorResults,
  university: universityResults,
  course: courseResults,
};

// The index holds only names. All that is shown is read now, so it is never stale.
async function describe(db, hits) {
  const results = new Array(hits.length);
  for (const [type, resultsOf] of Object.entries(RESULTS_OF)) {
    const places = new Map();
    hits.forEach(
      (hit, place) => hit.type === type && places.set(hit.id, place)
    );
    if (places.size === 0) continue;
    for (const row of await resultsOf(db, [...places.keys()])) {
      results[places.get(row.id)] = {
        type,
        ...row,
        ...(type !== 'course' && briefRating(type, row)),
      };
    }
  }
  return results.filter(Boolean);
}

export async function searchCatalog({ db, search }, user, query) {
  const { cursor: [offset] = [0], limit } = query;
  const end = offset + limit;
  const hits = await search.find({
    ...query,
    prefer: query.universityId ?? user.universityId,
    limit: Math.min(end + 1, MAX_RESULTS),
  });
  const page = toPage(hits.slice(offset), limit, () => [end]);
  return { ...page, items: await describe(db, page.items) };
}

export async function listSimilarProfessors({ db, search }, query) {
  const hits = await search.similarProfessors(query);
  const professors = hits.map(({ id }) => ({ type: 'professor', id }));
  return { items: await describe(db, professors), nextCursor: null };
}

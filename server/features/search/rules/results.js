import { briefRating } from '#domain/ratings.js';
import { findCourses } from '#server/features/catalog/queries/courses.js';
import { findListedProfessors } from '#server/features/catalog/queries/professors.js';
import { findUniversities } from '#server/features/catalog/queries/universities.js';
import { toPage } from '#server/support/paging.js';

/** Whoever has scrolled this far is better served by typing another letter. */
export const MAX_RESULTS = 500;

const RESULTS_OF = {
  professor: findListedProfessors,
  university: findUniversities,
  course: findCourses,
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
        ...(type === 'course' ? { name: row.title } : briefRating(type, row)),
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

import { fold } from '#domain/search/fold.js';

// Sources disagree on the small words: "The British University in Dubai".
const nameKey = (name) =>
  fold(name).replace(/\b(?:the|of|in|at|and|campus)\b| /g, '');

/**
 * Gives a function from a slug, name, Arabic name or alias to the university's
 * id. A slug beats a name, a name beats an alias, and a shared alias finds nothing.
 */
export function indexUniversityNames(universities) {
  const layers = [
    ({ id }) => [id],
    ({ name, nameAr }) => [name, nameAr ?? ''],
    ({ aliases }) => aliases,
  ].map((namesOf) => {
    const ids = new Map();
    for (const university of universities) {
      for (const key of namesOf(university).map(nameKey).filter(Boolean)) {
        const isShared = ids.has(key) && ids.get(key) !== university.id;
        ids.set(key, isShared ? null : university.id);
      }
    }
    return ids;
  });
  const find = (name) => {
    const key = nameKey(name);
    return layers.find((ids) => ids.has(key))?.get(key) ?? null;
  };
  return (name) => find(name) ?? find(name.replace(/\([^()]*\)$/, ''));
}

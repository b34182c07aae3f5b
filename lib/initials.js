const MINOR_WORDS = /^(of|the|and|for|in|at|al|el|bin|bint|dr|prof)$/i;

/** The first and last initial. Arabic gets one, since two would join as a word. */
export function initialsOf(name) {
  const words = (name.match(/\p{L}[\p{L}\p{M}'’]*/gu) ?? []).filter(
    (word) => !MINOR_WORDS.test(word)
  );
  const letters = words.map((word) => Array.from(word)[0].toUpperCase());
  if (letters.length < 2 || /[\u0600-\u06FF]/.test(letters[0]))
    return letters[0] ?? '';
  return letters[0] + letters.at(-1);
}

/** The capitals that students know a university by, such as AUS. */
export const capitalsOf = (name) => name.replace(/[^A-Z]/g, '');

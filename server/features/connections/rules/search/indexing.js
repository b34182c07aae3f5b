import { joinCompounds, splitWords } from '#domain/search/words.js';
import { findUser } from '#server/features/accounts/queries/users.js';
import {
  listNameKeys,
  replaceNameKeys,
  WHOLE_NAME,
} from '../../queries/nameKeys.js';

export const NAME_INDEXED = 'name.indexed';

// Pairs grow with the square of the words, so a long name gives up middle ones.
const MAX_WORDS = 6;

function wordPairs(all) {
  const words =
    all.length > MAX_WORDS ? [...all.slice(0, MAX_WORDS - 1), all.at(-1)] : all;
  if (words.length === 1) return [[words[0], '']];
  return words.flatMap((word, at) =>
    words.filter((_, place) => place !== at).map((other) => [word, other])
  );
}

/** The rows by which search finds a user. A suspended user has none. */
export function nameKeysOf({ id, displayName, universityId, suspendedAt }) {
  if (suspendedAt) return [];
  const words = splitWords(displayName);
  const pairs = [
    [WHOLE_NAME, words.join('')],
    ...wordPairs(words),
    ...wordPairs(joinCompounds(words)),
  ];
  const distinct = new Map(pairs.map((pair) => [pair.join(), pair]));
  return [...distinct.values()].map(([word, other]) => ({
    userId: id,
    universityId,
    word,
    other,
  }));
}

const fingerprint = (rows) =>
  rows
    .map(({ universityId, word, other }) => `${universityId} ${word} ${other}`)
    .sort()
    .join();

export async function indexName({ db, bus }, { userId }) {
  const user = await findUser(db, userId);
  if (!user) return;
  const rows = nameKeysOf(user);
  if (fingerprint(rows) === fingerprint(await listNameKeys(db, userId))) return;
  await replaceNameKeys(db, userId, rows);
  bus.publish(NAME_INDEXED, { userId }, rows);
}

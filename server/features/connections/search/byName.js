import { findByWords } from '../queries/nameKeys.js';
import { lastResorts, likelyLookUps } from './lookUps.js';

// About what the viewer's own university is worth in a score.
const CONNECTED_BONUS = 0.04;
const LOOK_UPS_AMONG_CONNECTIONS = 4;

/** Runs look-ups in order until `enough` people are found, so the work is bounded. */
async function gather(db, lookUps, scopes, { enough, hidden, ...values }) {
  const people = new Map();
  for (const lookUp of lookUps) {
    for (const scope of scopes) {
      const rows = await findByWords(db, lookUp, {
        ...values,
        scope,
        limit: enough + hidden.size,
      });
      for (const row of rows) {
        if (!hidden.has(row.id)) people.set(row.id, row);
        if (people.size === enough) return [...people.values()];
      }
    }
  }
  return [...people.values()];
}

/** People anywhere who may be called `words`, as `{ id, score, closeness }`. */
export async function findByName({ db, nameWords }, words, search) {
  const scopes = ['university', 'everywhere'];
  const likely = likelyLookUps(words, nameWords.vocabulary);
  const strangers = await gather(db, likely, scopes, search);
  if (strangers.length === 0) {
    const unlikely = lastResorts(words, nameWords.vocabulary);
    strangers.push(...(await gather(db, unlikely, scopes, search)));
  }
  const connections = await gather(
    db,
    likely.slice(0, LOOK_UPS_AMONG_CONNECTIONS),
    ['connections'],
    search
  );

  const isConnected = new Set(connections.map(({ id }) => id));
  const people = [...connections, ...strangers];
  return nameWords
    .rank(words.join(' '), people, search.universityId)
    .map((hit) => ({
      ...hit,
      score: hit.score + (isConnected.has(hit.id) ? CONNECTED_BONUS : 0),
    }));
}

/** The same among the students of `search.universityId`. */
export async function findByNameAt({ db, nameWords }, words, search) {
  const likely = likelyLookUps(words, nameWords.vocabulary);
  const people = await gather(db, likely, ['university'], search);
  return nameWords.rank(words.join(' '), people);
}

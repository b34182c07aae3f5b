import { findByWords } from '../queries/nameKeys.js';
import { lookUpRounds } from './lookUps.js';

// A little more than the viewer's own university is worth in a score.
const CONNECTED_BONUS = 0.04;
// The closeness of a word's start. A round that reaches it is the last.
const PLAUSIBLE = 0.85;
const LEAST_FROM_AFAR = 15;

/** Runs look-ups in order until `enough` people are found, so the work is bounded. */
async function gather(db, lookUps, scope, search) {
  const { viewerId, universityId, enough, hidden } = search;
  const values = { viewerId, universityId, limit: enough + hidden.size };
  const people = new Map();
  for (const lookUp of lookUps) {
    for (const row of await findByWords(db, lookUp, scope, values)) {
      if (!hidden.has(row.id)) people.set(row.id, row);
      if (people.size === enough) return [...people.values()];
    }
  }
  return [...people.values()];
}

/** Where a name is too common to take everyone, those near the viewer come first. */
async function gatherNearFirst(db, lookUps, search) {
  const anyone = await gather(db, lookUps, 'everywhere', search);
  if (anyone.length < search.enough) return anyone;
  const near = [
    ...(await gather(db, lookUps, 'connections', search)),
    ...(await gather(db, lookUps, 'university', search)),
  ];
  const room = Math.max(LEAST_FROM_AFAR, search.enough - near.length);
  const people = [...near, ...anyone.slice(0, room)];
  return [...new Map(people.map((one) => [one.id, one])).values()];
}

function rank(nameWords, words, people, universityId) {
  const hits = nameWords.rank(words.join(' '), people, universityId);
  const connections = people.filter(({ isConnected }) => isConnected);
  for (const hit of hits) {
    if (connections.some(({ id }) => id === hit.id))
      hit.score += CONNECTED_BONUS;
  }
  return hits;
}

/** People who may be called `words`, as `{ id, score, closeness }`. */
export async function findByName({ db, nameWords }, words, search) {
  const hits = [];
  for (const lookUps of lookUpRounds(words, nameWords.vocabulary)) {
    const people = await gatherNearFirst(db, lookUps, search);
    hits.push(...rank(nameWords, words, people, search.universityId));
    if (search.isStrict || hits.some((hit) => hit.closeness >= PLAUSIBLE))
      break;
  }
  return hits;
}

/** The likely ones among the students of `search.universityId`. */
export async function findByNameAt({ db, nameWords }, words, search) {
  const [likely] = lookUpRounds(words, nameWords.vocabulary);
  return rank(nameWords, words, await gather(db, likely, 'university', search));
}

import { splitWords } from '#domain/search/words.js';
import {
  findCandidates,
  findConnectedCandidates,
} from '../../queries/lookUps.js';
import { lookUpRounds } from './lookUps.js';

const CANDIDATES = 30;
const LEAST_FROM_AFAR = 15;
// A little more than the viewer's own university is worth in a score.
const CONNECTED_BONUS = 0.04;
// More than a connection and the viewer's own university together.
const AS_TYPED_BONUS = 0.1;
// The closeness of a word's start. A round that reaches it is the last.
const PLAUSIBLE = 0.85;

const at = (universityId, lookUps) =>
  lookUps.map((lookUp) => ({ ...lookUp, universityId }));

/** Runs look-ups in order until it has enough to rank. `isCut` if there may be more. */
async function gather(db, lookUps, { viewerId, hidden }) {
  const limit = CANDIDATES + hidden.size;
  const people = new Map();
  let isCut = false;
  for (const lookUp of lookUps) {
    const rows = await findCandidates(db, [lookUp], { viewerId, limit });
    for (const row of rows) if (!hidden.has(row.id)) people.set(row.id, row);
    isCut = rows.length === limit || people.size >= CANDIDATES;
    if (isCut) break;
  }
  return { people: [...people.values()].slice(0, CANDIDATES), isCut };
}

/** Where a name is too common to take everyone, those near the viewer come first. */
async function gatherNearFirst(db, lookUps, search) {
  const anyone = await gather(db, lookUps, search);
  if (!anyone.isCut) return anyone;
  const friends = await findConnectedCandidates(db, lookUps, {
    viewerId: search.viewerId,
    limit: CANDIDATES,
  });
  const campus = await gather(db, at(search.universityId, lookUps), search);
  const near = [...friends, ...campus.people];
  const room = Math.max(LEAST_FROM_AFAR, CANDIDATES - near.length);
  const all = [...near, ...anyone.people.slice(0, room)];
  const people = [...new Map(all.map((one) => [one.id, one])).values()];
  return { people, isCut: true };
}

function rank(nameWords, words, { people, isCut }, lookUps, universityId) {
  const typed = words.join(' ');
  const hits = nameWords.rank(typed, people, universityId);
  for (const hit of hits) {
    const { name, isConnected } = people.find(({ id }) => id === hit.id);
    if (isConnected) hit.score += CONNECTED_BONUS;
    const isWhole = hit.closeness === 1 && hit.coverage === 1;
    if (isWhole && splitWords(name).join(' ') === typed)
      hit.score += AS_TYPED_BONUS;
  }
  // If most of those ranked fit the query, so do those that there was no room for.
  const hasMore = isCut && hits.length * 2 >= people.length;
  return { hits, more: hasMore ? lookUps : [] };
}

/**
 * People who may be called `words`, as a list of `{ hits, more }`. A hit is
 * `{ id, score, closeness }`, and the look-ups in `more` find their namesakes.
 */
export async function findByName({ db, nameWords }, words, search) {
  const findings = [];
  for (const lookUps of lookUpRounds(words, nameWords.vocabulary)) {
    const gathered = await gatherNearFirst(db, lookUps, search);
    const finding = rank(
      nameWords,
      words,
      gathered,
      lookUps,
      search.universityId
    );
    findings.push(finding);
    if (
      search.isStrict ||
      finding.hits.some((hit) => hit.closeness >= PLAUSIBLE)
    )
      break;
  }
  return findings;
}

/** One such finding, of the likely ones among a university's students. */
export async function findByNameAt(
  { db, nameWords },
  words,
  universityId,
  search
) {
  const [likely] = lookUpRounds(words, nameWords.vocabulary);
  const lookUps = at(universityId, likely);
  const gathered = await gather(db, lookUps, search);
  return rank(nameWords, words, gathered, lookUps, universityId);
}

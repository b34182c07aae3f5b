import { withoutStragglers } from '#domain/search/ranking.js';
import { splitWords, withoutTitles } from '#domain/search/words.js';
import { toPage } from '#server/support/paging.js';
import { listEstranged } from '../../queries/blocks.js';
import { listMatches } from '../../queries/lookUps.js';
import { listPeople } from '../../queries/people.js';
import { findByName, findByNameAt } from './byName.js';
import { everyoneAt } from './lookUps.js';

const MAX_WORDS = 8;
const MAX_UNIVERSITIES = 4;
const NAMES_A_UNIVERSITY = 0.85;
const CONVINCING = 0.97;
const AS_CLOSE = 0.05;
// "Sara Zayed" is rather Sara Zayed than a Sara at Zayed University.
const NARROWED_PENALTY = 0.17;

const NO_KEY = ['', '', ''];

const hitsOf = (findings) => findings.flatMap(({ hits }) => hits);
const hasConvincing = (hits) => hits.some((hit) => hit.closeness >= CONVINCING);

async function universitiesCalled({ search }, words, prefer) {
  const q = words.join(' ');
  if (q.length < 2) return [];
  const hits = await search.find({
    q,
    type: 'university',
    prefer,
    limit: MAX_UNIVERSITIES,
  });
  const floor = Math.max(NAMES_A_UNIVERSITY, hits[0]?.closeness - AS_CLOSE);
  return hits.filter((hit) => hit.closeness >= floor);
}

/** Reads the query's end as a university, as in "sara aus". */
async function findNarrowed(context, words, search) {
  for (let cut = 1; cut < Math.min(words.length, 4); cut++) {
    const [name, place] = [words.slice(0, cut), words.slice(cut)];
    if (place.join('').length < 2) break;
    const places = await universitiesCalled(
      context,
      place,
      search.universityId
    );
    const findings = [];
    for (const { id } of places) {
      findings.push(await findByNameAt(context, name, id, search));
    }
    for (const hit of hitsOf(findings)) {
      hit.score -= NARROWED_PENALTY;
      hit.closeness -= AS_CLOSE;
    }
    if (hitsOf(findings).length > 0) return findings;
  }
  return [];
}

/** The `ids` of the best matches, and the `lookUps` that find everyone else. */
async function planSearch(context, viewer, words) {
  const { id: viewerId, universityId } = viewer;
  const universities = await universitiesCalled(context, words, universityId);
  const estranged = await listEstranged(context.db, { userId: viewerId });
  const search = {
    viewerId,
    universityId,
    hidden: new Set([viewerId, ...estranged.map(({ id }) => id)]),
    // A query that plainly names a university needs no loose reading as a name.
    isStrict: hasConvincing(universities),
  };

  await context.nameWords.ready();
  const findings = await findByName(context, withoutTitles(words), search);
  if (!search.isStrict && !hasConvincing(hitsOf(findings))) {
    findings.push(...(await findNarrowed(context, words, search)));
  }
  const best = withoutStragglers(hitsOf(findings));
  // "Sara Zayed University" asks for no list of all its students.
  const named = universities.filter(
    ({ isPartial }) => !isPartial || best.length === 0
  );
  return {
    ids: [...new Set(best.map(({ id }) => id))],
    lookUps: [
      ...findings.flatMap(({ hits, more }) =>
        best.includes(hits[0]) ? more : []
      ),
      ...named.map(({ id }) => everyoneAt(id)),
    ],
  };
}

/**
 * The best matches by name, their other namesakes, and then the students of each
 * university that the query names. A cursor is `[place, word, other, id]`: a place
 * in `ids` and `lookUps` together, and within a look-up the last key shown.
 */
export async function searchPeople(context, viewer, { q, cursor, limit }) {
  const { db } = context;
  const words = splitWords(q).slice(0, MAX_WORDS);
  if (words.length === 0) return toPage([], limit);
  const [start, ...lastKey] = cursor ?? [0, ...NO_KEY];
  const { ids, lookUps } = await planSearch(context, viewer, words);

  const ranked = ids.slice(start, start + limit + 1);
  const rows = await listPeople(db, ranked, { viewerId: viewer.id });
  for (const row of rows) row.next = [ids.indexOf(row.id) + 1, ...NO_KEY];

  for (const [index, lookUp] of lookUps.entries()) {
    const place = ids.length + index;
    if (place < start || rows.length > limit) continue;
    const matches = await listMatches(
      db,
      [lookUp, ...lookUps.slice(0, index)],
      {
        viewerId: viewer.id,
        shownIds: JSON.stringify(ids),
        cursor: place === start && lastKey,
        limit: limit - rows.length,
      }
    );
    for (const row of matches) row.next = [place, row.word, row.other, row.id];
    rows.push(...matches);
  }
  return toPage(rows, limit, (row) => row.next);
}

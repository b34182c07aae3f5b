// A score is the mean closeness of the typed words plus these. Their sizes set the order:
// exact words, then the whole name, then the preferred group, then the words' places.
const EXACT = 0.1;
const WHOLE_NAME = 0.05;
const PREFERRED = 0.03;
const SAME_END = 0.007;
const COVERAGE = 0.012;

const NEARLY_EXACT = 0.95;
const LEAST_CLOSENESS = 0.65;
// Once a name fits well, look-alikes this far behind it are noise.
const LARGEST_GAP = 0.2;
// A name that fits every word this well hides those that fit only some.
export const FAIRLY_CLOSE = 0.8;
const MAX_WORDS = 30;

const byScore = (a, b) => b.score - a.score || (a.id < b.id ? -1 : 1);

/** Scores the entries that a search meets, and keeps the best `limit` ids. */
export class Ranking {
  #hits = new Map();
  #lowestKept = 0;
  #limit;
  #preferred;
  bestCloseness = 0;

  constructor({ limit, preferred }) {
    this.#limit = limit;
    this.#preferred = preferred;
  }

  /** Each term in turn takes the closest word of the name that is still free. */
  consider(entry, query) {
    const { terms, firstTerm, lastTerm, penalty, isPartial, loosely } = query;
    const { words } = entry;
    const count = Math.min(words.length, MAX_WORDS);
    let taken = 0;
    let covered = 0;
    let total = 0;
    let bonus = 0;

    for (const term of terms) {
      let best = 0;
      let place = -1;
      for (let at = 0; at < count; at += 1) {
        if (taken & (1 << at)) continue;
        const value = term.closenessTo(words[at], loosely);
        if (value > best) {
          best = value;
          place = at;
        }
      }
      const inContext = term.closenessToContextOf(entry);
      if (best === 0 && inContext === 0) return;
      total += Math.max(best, inContext);
      if (inContext > best) continue;

      taken |= 1 << place;
      covered += 1;
      if (term === firstTerm && place === 0) bonus += SAME_END;
      if (term === lastTerm && place === count - 1) bonus += SAME_END;
    }

    const closeness = total / terms.length - penalty;
    if (covered === 0 || closeness < LEAST_CLOSENESS) return;
    if (closeness === 1) bonus += EXACT;
    if (covered === count && closeness >= NEARLY_EXACT) bonus += WHOLE_NAME;
    if (entry.group === this.#preferred) bonus += PREFERRED;
    const coverage = covered / count;
    const score = closeness + bonus + COVERAGE * coverage;
    if (score >= this.#lowestKept) {
      this.#keep({ id: entry.id, score, closeness, coverage, isPartial });
    }
  }

  #keep(hit) {
    if (hit.score <= (this.#hits.get(hit.id)?.score ?? 0)) return;
    this.#hits.set(hit.id, hit);
    this.bestCloseness = Math.max(this.bestCloseness, hit.closeness);

    if (this.#hits.size >= this.#limit * 2 + 100) {
      const best = this.#best();
      this.#hits = new Map(best.map((kept) => [kept.id, kept]));
      this.#lowestKept = best[best.length - 1].score;
    }
  }

  #best() {
    return [...this.#hits.values()].sort(byScore).slice(0, this.#limit);
  }

  results() {
    return withoutStragglers(this.#best());
  }
}

/** Sorts hits, of one index or of several, and drops those far behind the closest. */
export function withoutStragglers(hits) {
  const best = Math.max(...hits.map((hit) => hit.closeness));
  const hasFullMatch = hits.some(
    (hit) => !hit.isPartial && hit.closeness >= FAIRLY_CLOSE
  );
  return hits
    .filter((hit) => hit.closeness >= best - LARGEST_GAP)
    .filter((hit) => !(hit.isPartial && hasFullMatch))
    .sort(byScore);
}

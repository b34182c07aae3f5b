import { FAIRLY_CLOSE, Ranking } from './ranking.js';
import {
  plainReadings,
  regroupedReadings,
  shortenedReadings,
} from './readings.js';
import { Term } from './term.js';

// A search that has found a name this close tries nothing looser.
const CONVINCING = 0.97;
const PLAUSIBLE = 0.85;

// One word meets its closest names first, so beyond these only the preferred group can win.
const ONE_WORD_CANDIDATES = 500;
const LOOSE_CANDIDATES = 300;

// Marks the entries that a pass has met, which is cheaper than keeping a set of them.
let pass = 0;

const rarestOf = ({ terms }) =>
  terms.reduce((a, b) => (b.reach < a.reach ? b : a));

/** One query's walk through an index: strict first, then looser until something fits. */
export class Search {
  #terms = new Map();
  #vocabulary;
  #accept;
  #preferred;
  #ranking;

  constructor(vocabulary, { accept, preferred, limit }) {
    this.#vocabulary = vocabulary;
    this.#accept = accept;
    this.#preferred = preferred;
    this.#ranking = new Ranking({ limit, preferred });
  }

  /** `rival` is the closeness already reached elsewhere, which makes guessing pointless. */
  run(typed, rival) {
    const plain = plainReadings(typed);
    const [{ words }] = plain;
    const isBelow = (closeness) => this.#ranking.bestCloseness < closeness;

    plain.forEach(this.#matchClosely);
    if (isBelow(CONVINCING)) {
      regroupedReadings(words, this.#vocabulary).forEach(this.#matchClosely);
    }
    if (rival >= PLAUSIBLE) return this.#ranking.results();

    if (isBelow(PLAUSIBLE)) plain.forEach(this.#matchLoosely);
    if (isBelow(FAIRLY_CLOSE))
      shortenedReadings(words).forEach(this.#matchClosely);
    return this.#ranking.results();
  }

  /**
   * The near spellings of a whole name among one group's entries, which `byWord` holds
   * for each word. The work does not depend on how many other names there are.
   */
  runAmong(typed, byWord) {
    const match = (reading) => {
      const query = this.#prepare(reading, { loosely: false, doubted: true });
      for (const word of rarestOf(query).words()) {
        if (byWord.has(word)) this.#visit([byWord.get(word)], query);
      }
    };
    const plain = plainReadings(typed);
    plain.forEach(match);
    regroupedReadings(plain[0].words, this.#vocabulary).forEach(match);
    return this.#ranking.results();
  }

  /** Every term must fit, so the rarest one leads to all the matches. */
  #matchClosely = (reading) => {
    const query = this.#prepare(reading, { loosely: false });
    const rarest = rarestOf(query);
    if (query.terms.length > 1) {
      this.#visit(rarest.words(), query);
      this.#visit(rarest.contexts(), query);
      return;
    }
    const metAll = this.#visit(rarest.words(), query, ONE_WORD_CANDIDATES);
    if (this.#preferred && (rarest.isBroad || !metAll)) {
      this.#visit([this.#preferred], query);
    }
  };

  /** Takes the names closest to each term, and measures the other terms against them. */
  #matchLoosely = (reading) => {
    if (reading.words.length < 2) return;
    const query = this.#prepare(reading, { loosely: true });
    for (const term of query.terms) {
      this.#visit(term.words(), query, LOOSE_CANDIDATES);
    }
  };

  /** Ranks the entries of some words or contexts. False if the budget ran out first. */
  #visit(holders, query, budget = Infinity) {
    let left = budget;
    for (const { entries } of holders) {
      for (const entry of entries) {
        if (entry.pass === query.pass) continue;
        entry.pass = query.pass;
        if (this.#accept && !this.#accept(entry.id, entry.group.id)) continue;
        this.#ranking.consider(entry, query);
        left -= 1;
        if (left === 0) return false;
      }
    }
    return true;
  }

  #prepare({ words, penalty, isPartial = false }, { loosely, doubted }) {
    const terms = words.map((text) => {
      if (!this.#terms.has(text)) {
        this.#terms.set(text, new Term(text, this.#vocabulary, { doubted }));
      }
      return this.#terms.get(text);
    });
    pass += 1;
    return {
      firstTerm: terms[0],
      lastTerm: terms[terms.length - 1],
      // Longest first, so that an initial cannot take a full word's place.
      terms: terms.sort((a, b) => b.text.length - a.text.length),
      penalty,
      isPartial,
      loosely,
      pass,
    };
  }
}

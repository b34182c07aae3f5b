import { Ranking } from './ranking.js';
import {
  plainReadings,
  regroupedReadings,
  shortenedReadings,
} from './readings.js';
import { Term } from './term.js';
import { Vocabulary } from './vocabulary.js';
import {
  joinCompounds,
  splitWords,
  withoutFillers,
  withoutTitles,
} from './words.js';

const MAX_TERMS = 8;
// A search that has found a name this close tries nothing looser.
const CONVINCING = 0.97;
const PLAUSIBLE = 0.85;
const LOOSE_CANDIDATES = 400;

const acceptAll = () => true;

/**
 * Finds names however they are spelt. `kind` is 'person', whose titles are ignored in a
 * query, or 'thing', whose "of" and "in" are ignored everywhere.
 */
export class NameIndex {
  #vocabulary;
  #entriesById = new Map();
  #groups = new Map();
  #contexts = new Map();
  #pass = 0;
  #isPerson;

  constructor({ kind = 'person', vocabulary = new Vocabulary() } = {}) {
    this.#vocabulary = vocabulary;
    this.#isPerson = kind === 'person';
  }

  /**
   * Adds or replaces `id`, found by any of `names`. Words of `context` (a department) or
   * of its `group` (a university) may narrow a query, but find nothing alone.
   */
  set(id, { names, context = [], group = null }) {
    this.delete(id);
    const entries = names
      .flatMap((name) => this.#storedReadings(name))
      .map((words) => ({
        id,
        words,
        group: this.#group(group),
        context: this.#context(context),
        pass: 0,
      }));
    for (const entry of entries) {
      for (const word of entry.words) word.entries.push(entry);
    }
    this.#entriesById.set(id, entries);
  }

  delete(id) {
    for (const entry of this.#entriesById.get(id) ?? []) {
      for (const { entries } of entry.words) {
        entries[entries.lastIndexOf(entry)] = entries[entries.length - 1];
        entries.pop();
      }
    }
    this.#entriesById.delete(id);
  }

  /** Gives a group the names by which a query may mention it. */
  describeGroup(group, names) {
    this.#group(group).words = this.#contextWords(names);
  }

  /**
   * The best `limit` matches as `{ id, score, closeness }`. `accept(id, group)` filters
   * them, and the group `prefer` leads among matches that are about as close.
   */
  search(query, { accept = acceptAll, prefer, limit = 20 } = {}) {
    const all = this.#split(query);
    const typed = (this.#isPerson ? withoutTitles(all) : all).slice(
      0,
      MAX_TERMS
    );
    if (typed.length === 0) return [];

    const ranking = new Ranking({ limit, prefer });
    const search = { ranking, accept, terms: new Map() };
    const plain = plainReadings(typed);
    const [{ words }] = plain;
    const tryAll = (readings) =>
      readings.forEach((reading) => this.#matchClosely(reading, search));

    tryAll(plain);
    if (ranking.bestCloseness < CONVINCING) {
      tryAll(regroupedReadings(words, this.#vocabulary));
    }
    if (ranking.bestCloseness < PLAUSIBLE) {
      plain.forEach((reading) => this.#matchLoosely(reading, search));
      tryAll(shortenedReadings(words));
    }
    return ranking.results();
  }

  /** Every term must be among the vocabulary's matches, so the rarest leads to them all. */
  #matchClosely(reading, search) {
    const prepared = this.#prepare(reading, search);
    const inName = prepared.terms.filter((term) => !term.mayBeContext);
    const anchors =
      inName.length > 0
        ? [inName.reduce((a, b) => (b.entryCount < a.entryCount ? b : a))]
        : prepared.terms;
    this.#pass += 1;
    for (const term of anchors) {
      this.#visit(term.words(), Infinity, search, (entry) =>
        search.ranking.consider(entry, prepared, false)
      );
    }
  }

  /** Takes the names closest to each term, and measures the other terms against them. */
  #matchLoosely(reading, search) {
    if (reading.words.length < 2) return;
    const prepared = this.#prepare(reading, search);
    this.#pass += 1;
    for (const term of prepared.terms) {
      this.#visit(term.closestWords(), LOOSE_CANDIDATES, search, (entry) =>
        search.ranking.consider(entry, prepared, true)
      );
    }
  }

  #visit(words, budget, { accept }, consider) {
    let left = budget;
    for (const word of words) {
      for (const entry of word.entries) {
        if (entry.pass === this.#pass) continue;
        entry.pass = this.#pass;
        if (!accept(entry.id, entry.group.id)) continue;
        consider(entry);
        left -= 1;
        if (left === 0) return;
      }
    }
  }

  #prepare({ words, penalty, isPartial = false }, search) {
    const terms = words.map((text) => {
      if (!search.terms.has(text)) {
        search.terms.set(text, new Term(text, this.#vocabulary));
      }
      return search.terms.get(text);
    });
    return {
      firstTerm: terms[0],
      lastTerm: terms[terms.length - 1],
      terms: terms.sort((a, b) => b.text.length - a.text.length),
      penalty,
      isPartial,
    };
  }

  #split(text) {
    const words = splitWords(text);
    return this.#isPerson ? words : withoutFillers(words);
  }

  #storedReadings(name) {
    return plainReadings(this.#split(name)).map(({ words }) =>
      words.map((text) => this.#vocabulary.add(text))
    );
  }

  #contextWords(names) {
    const texts = names.flatMap((name) => {
      const words = splitWords(name);
      return [...words, ...joinCompounds(words)];
    });
    const words = [...new Set(texts)].map((text) => this.#vocabulary.add(text));
    for (const word of words) word.isContext = true;
    return words;
  }

  #group(id) {
    if (!this.#groups.has(id)) this.#groups.set(id, { id, words: [] });
    return this.#groups.get(id);
  }

  #context(names) {
    const key = names.join('\n');
    if (!this.#contexts.has(key)) {
      this.#contexts.set(key, { words: this.#contextWords(names) });
    }
    return this.#contexts.get(key);
  }
}

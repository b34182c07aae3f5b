import { Contexts } from './contexts.js';
import { plainReadings } from './readings.js';
import { Search } from './search.js';
import { Vocabulary } from './vocabulary.js';
import { splitWords, withoutFillers, withoutTitles } from './words.js';

const MAX_TERMS = 8;

function groupByWord(entries) {
  const byWord = new Map();
  for (const entry of entries) {
    for (const word of entry.words) {
      if (!byWord.has(word)) byWord.set(word, { entries: [] });
      byWord.get(word).entries.push(entry);
    }
  }
  return byWord;
}

/**
 * Finds names however they are spelt. `kind` is 'person', whose titles are ignored in a
 * query, or 'thing', whose "of" and "in" are ignored everywhere.
 */
export class NameIndex {
  #entriesById = new Map();
  // Made when a group is first searched for twins, and dropped when it changes.
  #wordsByGroup = new Map();
  #isPerson;
  #vocabulary;
  #groups;
  #contexts;

  constructor({ kind = 'person', vocabulary = new Vocabulary() } = {}) {
    this.#isPerson = kind === 'person';
    this.#vocabulary = vocabulary;
    this.#groups = new Contexts(vocabulary);
    this.#contexts = new Contexts(vocabulary);
  }

  /**
   * Adds or replaces `id`, found by any of `names`. Words of `context` (a department) or
   * of its `group` (a university) may narrow a query, but find nothing alone.
   */
  set(id, { names, context = [], group = null }) {
    this.delete(id);
    const entries = names
      .flatMap((name) => plainReadings(this.#split(name)))
      .map(({ words }) => ({
        id,
        words: words.map((text) => this.#vocabulary.add(text)),
        group: this.#groups.get(group),
        context: this.#contexts.get(context.join('\n'), context),
        pass: 0,
      }));
    for (const entry of entries) {
      for (const word of entry.words) word.entries.push(entry);
      entry.group.entries.add(entry);
      if (context.length > 0) entry.context.entries.add(entry);
    }
    this.#entriesById.set(id, entries);
    this.#wordsByGroup.delete(group);
  }

  delete(id) {
    for (const entry of this.#entriesById.get(id) ?? []) {
      for (const { entries } of entry.words) {
        entries[entries.lastIndexOf(entry)] = entries[entries.length - 1];
        entries.pop();
      }
      entry.group.entries.delete(entry);
      entry.context.entries.delete(entry);
      this.#wordsByGroup.delete(entry.group.id);
    }
    this.#entriesById.delete(id);
  }

  /** Gives a group the names by which a query may mention it. */
  describeGroup(group, names) {
    this.#groups.describe(group, names);
  }

  /**
   * The best `limit` matches as `{ id, score, closeness }`. `accept(id, group)` filters
   * them, and the group `prefer` leads among matches that are about as close. `rival`
   * is the best closeness that another index has found for the same query.
   */
  search(query, { accept, prefer, limit = 20, rival = 0 } = {}) {
    const all = this.#split(query);
    const words = this.#isPerson ? withoutTitles(all) : all;
    if (words.length === 0) return [];

    const preferred = prefer ? this.#groups.get(prefer) : null;
    const search = new Search(this.#vocabulary, { accept, preferred, limit });
    return search.run(words.slice(0, MAX_TERMS), rival);
  }

  /** The entries of `group` whose name is a near spelling of all of `name`. */
  findTwins(name, { group, accept, limit }) {
    const words = this.#split(name).slice(0, MAX_TERMS);
    if (words.length === 0) return [];
    if (!this.#wordsByGroup.has(group)) {
      const { entries } = this.#groups.get(group);
      this.#wordsByGroup.set(group, groupByWord(entries));
    }
    const search = new Search(this.#vocabulary, { accept, limit });
    return search.runAmong(words, this.#wordsByGroup.get(group));
  }

  #split(text) {
    const words = splitWords(text);
    return this.#isPerson ? words : withoutFillers(words);
  }
}

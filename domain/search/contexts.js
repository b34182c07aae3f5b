import { joinCompounds, splitWords } from './words.js';

/**
 * What many entries share, such as a university or a department. A context's words may
 * narrow a query, but find nothing alone.
 */
export class Contexts {
  #byId = new Map();
  #vocabulary;

  constructor(vocabulary) {
    this.#vocabulary = vocabulary;
  }

  /** The one record of a context. Its `entries` are for the index to fill. */
  get(id, names = []) {
    if (!this.#byId.has(id)) {
      this.#byId.set(id, { id, words: [], entries: new Set() });
      this.describe(id, names);
    }
    return this.#byId.get(id);
  }

  describe(id, names) {
    const context = this.get(id);
    for (const word of context.words) word.contexts.delete(context);
    context.words = names
      .map(splitWords)
      .flatMap((words) => [...words, ...joinCompounds(words)])
      .map((text) => this.#vocabulary.add(text));
    for (const word of context.words)
      (word.contexts ??= new Set()).add(context);
  }
}

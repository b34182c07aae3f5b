import { closeness, describeWord, prefixCloseness } from './closeness.js';
import { MAX_PREFIX_WORDS } from './vocabulary.js';
import { variantOf } from './words.js';

// Beside a word that fits well, another may be further off than it could be alone.
const LOOSELY_CLOSE = 0.55;
const CLOSE_IN_CONTEXT = 0.8;
const CONTEXT_WEIGHT = 0.8;

/** One typed word, and how close it is to the words of an index, for one search. */
export class Term {
  #matches;
  #forms;
  #measured = new Map();
  #contexts = new Map();

  /** How many entries the term may fit, by their names or their contexts. */
  reach = 0;

  constructor(text, vocabulary, options) {
    this.text = text;
    this.#matches = vocabulary.lookUp(text, options);
    // The vocabulary has listed only some of the words that a broad term starts.
    this.isBroad = this.#matches.size >= MAX_PREFIX_WORDS;
    if (this.isBroad) this.reach = Infinity;
    this.#matches.forEach((value, word) => {
      this.reach += word.entries.length;
      if (!word.contexts || value < CLOSE_IN_CONTEXT) return;
      for (const context of word.contexts) {
        if (this.#contexts.has(context)) continue;
        this.#contexts.set(context, value * CONTEXT_WEIGHT);
        this.reach += context.entries.size;
      }
    });
  }

  /** The words, closest first, and the contexts: each holds `entries` that may fit. */
  words() {
    return this.#matches.keys();
  }

  contexts() {
    return this.#contexts.keys();
  }

  /** Loosely, a word that the vocabulary did not offer is measured all the same. */
  closenessTo(word, loosely) {
    const found = this.#matches.get(word);
    if (found !== undefined) return found;
    if (this.isBroad) return this.#closenessAsPrefix(word);
    if (!loosely) return 0;

    let value = this.#measured.get(word);
    if (value === undefined) {
      value = this.#measure(word);
      if (word.variant) {
        const plain = this.#measure(word.variant.word) * word.variant.weight;
        value = Math.max(value, plain);
      }
      this.#measured.set(word, value);
    }
    return value;
  }

  closenessToContextOf({ group, context }) {
    if (this.#contexts.size === 0) return 0;
    return Math.max(
      this.#contexts.get(group) ?? 0,
      this.#contexts.get(context) ?? 0
    );
  }

  #closenessAsPrefix(word) {
    if (word.text.startsWith(this.text)) return prefixCloseness(this, word);
    return word.variant
      ? this.#closenessAsPrefix(word.variant.word) * word.variant.weight
      : 0;
  }

  #measure(word) {
    this.#forms ??= [{ text: this.text, weight: 1 }, variantOf(this.text)]
      .filter(Boolean)
      .map(({ text, weight }) => ({ typed: describeWord(text), weight }));
    let best = 0;
    for (const { typed, weight } of this.#forms) {
      best = Math.max(best, closeness(typed, word, LOOSELY_CLOSE) * weight);
    }
    return best;
  }
}

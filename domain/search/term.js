import { closeness, describeWord } from './closeness.js';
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

  constructor(text, vocabulary) {
    this.text = text;
    this.#matches = vocabulary.lookUp(text);
    this.entryCount = 0;
    this.mayBeContext = false;
    for (const [word, value] of this.#matches) {
      this.entryCount += word.entries.length;
      this.mayBeContext ||= word.isContext && value >= CLOSE_IN_CONTEXT;
    }
  }

  /** The words that the vocabulary found, closest first. */
  closestWords() {
    return [...this.#matches]
      .filter(([word]) => word.entries.length > 0)
      .sort((a, b) => b[1] - a[1])
      .map(([word]) => word);
  }

  words() {
    return this.#matches.keys();
  }

  /** Loosely, a word that the vocabulary did not offer is measured all the same. */
  closenessTo(word, loosely) {
    const found = this.#matches.get(word);
    if (found !== undefined || !loosely) return found ?? 0;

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

  /** Closeness to the best of a context's words, such as a department's. */
  closenessIn(context) {
    if (!this.mayBeContext) return 0;
    let best = this.#contexts.get(context);
    if (best === undefined) {
      best = Math.max(
        0,
        ...context.words.map((word) => this.closenessTo(word))
      );
      this.#contexts.set(context, best);
    }
    return best >= CLOSE_IN_CONTEXT ? best * CONTEXT_WEIGHT : 0;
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

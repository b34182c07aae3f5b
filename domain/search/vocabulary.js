import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';
import {
  closeness,
  describeWord,
  prefixCloseness,
  typoCloseness,
} from './closeness.js';
import { soundKeys } from './soundKeys.js';
import { variantOf } from './words.js';

const CLOSE_ENOUGH = 0.65;
/** A letter or two starts more words than are worth listing. */
export const MAX_PREFIX_WORDS = 1500;
const MAX_SOUND_PREFIX_WORDS = 300;
const CACHED_MATCHES = 100_000;

const keysOf = (word) => new Set(word.sounds.flatMap(soundKeys));

function* transpositions(text) {
  for (let at = 1; at < text.length; at += 1) {
    yield text.slice(0, at - 1) + text[at] + text[at - 1] + text.slice(at + 1);
  }
}

/**
 * The distinct words of an index, in two MiniSearch radix trees: by spelling and by sound
 * key. Names repeat their words, so this stays far smaller than the list of names.
 */
export class Vocabulary {
  #byText = new Map();
  #bySpelling = new SearchableMap();
  #bySound = new SearchableMap();
  // Each keystroke repeats the words before it.
  #recent = new LRUCache({
    maxSize: CACHED_MATCHES,
    sizeCalculation: (matches) => matches.size + 20,
  });

  has(text) {
    return this.#byText.has(text);
  }

  /** The one record of a word. Its `entries` and `contexts` are for the index to fill. */
  add(text) {
    const known = this.#byText.get(text);
    if (known) return known;

    const { sounds, isArabic } = describeWord(text);
    const word = {
      text,
      sounds,
      isArabic,
      entries: [],
      contexts: null,
      variant: null,
      variantOf: null,
    };
    this.#byText.set(text, word);
    this.#bySpelling.set(text, word);
    for (const key of keysOf(word)) this.#bySound.fetch(key, Array).push(word);
    if (this.#recent.size > 0) this.#recent.clear();

    const variant = variantOf(text);
    if (variant) {
      const plain = this.add(variant.text);
      word.variant = { word: plain, weight: variant.weight };
      (plain.variantOf ??= []).push(word);
    }
    return word;
  }

  /**
   * Maps each word that `text` may mean to its closeness, closest first. A word that
   * the index holds is taken to be typed as meant, unless it is `doubted`.
   */
  lookUp(text, { doubted = false } = {}) {
    const key = doubted ? `${text}?` : text;
    const recent = this.#recent.get(key);
    if (recent) return recent;

    const matches = new Map();
    const keep = (word, value) => {
      if (value >= CLOSE_ENOUGH && value > (matches.get(word) ?? 0)) {
        matches.set(word, value);
      }
    };
    const collect = (form, weight) =>
      this.#collect(describeWord(form), doubted, (word, value) => {
        keep(word, value * weight);
        for (const longer of word.variantOf ?? []) {
          keep(longer, value * weight * longer.variant.weight);
        }
      });

    collect(text, 1);
    const variant = variantOf(text);
    if (variant) collect(variant.text, variant.weight);
    const sorted = new Map([...matches].sort((a, b) => b[1] - a[1]));
    this.#recent.set(key, sorted);
    return sorted;
  }

  #collect(typed, doubted, found) {
    const known = this.#byText.get(typed.text);
    if (known) found(known, 1);
    let begun = 0;
    for (const word of this.#bySpelling.atPrefix(typed.text).values()) {
      found(word, prefixCloseness(typed, word));
      begun += 1;
      if (begun === MAX_PREFIX_WORDS) break;
    }
    if (typed.text.length < 2 || /\d/.test(typed.text)) return;

    const measure = (word) => found(word, closeness(typed, word, CLOSE_ENOUGH));
    for (const key of keysOf(typed)) {
      this.#bySound.get(key)?.forEach(measure);
      // A word that some name holds is taken to be finished, and typed as meant.
      if (known || key.length < 2) continue;
      this.#startingWithSound(key, (word) => {
        if (begun === 0 || word.isArabic !== typed.isArabic) measure(word);
      });
    }
    // Looking for slips is the dearest step, and what starts a word has none so far.
    if ((begun > 0 && !doubted) || typed.text.length < 4) return;

    const slipped = (word) => {
      found(word, typoCloseness(typed, 1));
      measure(word);
    };
    for (const [word] of this.#bySpelling.fuzzyGet(typed.text, 1).values()) {
      slipped(word);
    }
    for (const text of transpositions(typed.text)) {
      if (this.has(text)) slipped(this.#byText.get(text));
    }
  }

  #startingWithSound(key, visit) {
    const exact = this.#bySound.get(key);
    let budget = MAX_SOUND_PREFIX_WORDS;
    for (const words of this.#bySound.atPrefix(key).values()) {
      if (words === exact) continue;
      words.forEach(visit);
      budget -= words.length;
      if (budget <= 0) return;
    }
  }
}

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
const MAX_SOUND_PREFIX_WORDS = 300;
const CACHED_MATCHES = 60_000;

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

  /** The one record of a word. Its `entries` are for the index to fill. */
  add(text) {
    const known = this.#byText.get(text);
    if (known) return known;

    const { sounds, isArabic } = describeWord(text);
    const word = {
      text,
      sounds,
      isArabic,
      entries: [],
      isContext: false,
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

  /** Maps each word that `text` may mean to its closeness. */
  lookUp(text) {
    let matches = this.#recent.get(text);
    if (matches) return matches;

    matches = new Map();
    const keep = (word, value) => {
      if (value >= CLOSE_ENOUGH && value > (matches.get(word) ?? 0)) {
        matches.set(word, value);
      }
    };
    const collect = (form, weight) =>
      this.#collect(describeWord(form), (word, value) => {
        keep(word, value * weight);
        for (const longer of word.variantOf ?? []) {
          keep(longer, value * weight * longer.variant.weight);
        }
      });

    collect(text, 1);
    const variant = variantOf(text);
    if (variant) collect(variant.text, variant.weight);
    this.#recent.set(text, matches);
    return matches;
  }

  #collect(typed, found) {
    for (const word of this.#bySpelling.atPrefix(typed.text).values()) {
      found(word, word.text === typed.text ? 1 : prefixCloseness(typed, word));
    }
    if (typed.text.length < 2 || /\d/.test(typed.text)) return;

    const measure = (word) => found(word, closeness(typed, word, CLOSE_ENOUGH));
    for (const key of keysOf(typed)) {
      this.#bySound.get(key)?.forEach(measure);
      if (key.length > 1 && !this.has(typed.text)) {
        this.#startingWithSound(key, measure);
      }
    }
    if (typed.text.length < 4) return;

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

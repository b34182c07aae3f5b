import { regroupedReadings } from '#domain/search/readings.js';
import { joinCompounds } from '#domain/search/words.js';
import { WHOLE_NAME, WORDS_PER_LOOK_UP } from '../queries/nameKeys.js';

// A look-up is `{ word, other }`, where each side is a prefix or a list of words.
const ANYTHING = '';
const SAME_NAME = 0.9;
// One letter may mean a tenth of all words, which is no list worth making.
const isInitial = (text) => text.length < 2;

// The vocabulary keeps its recent answers, so their order can be kept with them.
const orders = new WeakMap();

/** What a typed word may mean: spellings of that name, and then looser matches. */
function meaningsOf(text, vocabulary) {
  if (isInitial(text)) return { close: [text], loose: [] };
  const matches = vocabulary.lookUp(text);
  if (!orders.has(matches)) {
    const sorted = [...matches].sort((a, b) => b[1] - a[1]);
    const texts = (keep) =>
      sorted
        .filter(([, closeness]) => keep(closeness))
        .slice(0, WORDS_PER_LOOK_UP)
        .map(([word]) => word.text);
    orders.set(matches, {
      close: texts((closeness) => closeness >= SAME_NAME),
      loose: texts((closeness) => closeness < SAME_NAME),
    });
  }
  return orders.get(matches);
}

function forOneWord(text, vocabulary) {
  const { close, loose } = meaningsOf(text, vocabulary);
  return [[text], close, text, loose].map((word) => ({
    word,
    other: ANYTHING,
  }));
}

function forTwoWords([first, last], vocabulary) {
  const a = meaningsOf(first, vocabulary);
  const b = meaningsOf(last, vocabulary);
  return [
    { word: [first], other: [last] },
    { word: a.close, other: b.close },
    { word: a.close, other: last },
    { word: b.close, other: first },
    { word: a.close, other: b.loose },
    { word: b.close, other: a.loose },
    { word: a.loose, other: b.loose },
  ];
}

function forWords(words, vocabulary) {
  if (words.length === 1) return forOneWord(words[0], vocabulary);
  // The stored name may lack any one of three typed words.
  const pairs = [[words[0], words.at(-1)]];
  if (words.length > 2) pairs.push(words.slice(0, 2), words.slice(-2));
  return pairs.flatMap((pair) => forTwoWords(pair, vocabulary));
}

const canMatch = ({ word, other }) =>
  [word, other].every((side) => !Array.isArray(side) || side.length > 0);

/** The look-ups that may find the typed words, the likeliest first. */
export function likelyLookUps(typed, vocabulary) {
  const whole = { word: [WHOLE_NAME], other: typed.join('') };
  const byWords = forWords(joinCompounds(typed), vocabulary).filter(canMatch);
  return typed.length > 1 ? [whole, ...byWords] : [...byWords, whole];
}

/** For a search that found nobody: a space is misplaced, or one word is far off. */
export function lastResorts(typed, vocabulary) {
  const regrouped = regroupedReadings(typed, vocabulary)
    .slice(0, 3)
    .flatMap(({ words }) => forWords(words, vocabulary).slice(0, 2));
  const ends = typed.length > 1 ? [typed.at(-1), typed[0]] : [];
  const alone = ends.map((text) => forOneWord(text, vocabulary)[1]);
  return [...regrouped, ...alone].filter(canMatch);
}

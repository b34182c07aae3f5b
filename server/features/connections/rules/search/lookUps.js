import { regroupedReadings } from '#domain/search/readings.js';
import { joinCompounds } from '#domain/search/words.js';
import { WHOLE_NAME } from '../../queries/nameKeys.js';

const ANYTHING = '';
const SAME_NAME = 0.9;
const WORDS_PER_LOOK_UP = 20;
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
  const alone = (word) => ({ word, other: ANYTHING });
  return { likely: [[text], close, text].map(alone), loose: [alone(loose)] };
}

function forTwoWords(first, last, vocabulary) {
  const a = meaningsOf(first, vocabulary);
  const b = meaningsOf(last, vocabulary);
  return {
    likely: [
      { word: [first], other: [last] },
      { word: a.close, other: b.close },
      { word: a.close, other: last },
    ],
    loose: [
      { word: b.close, other: first },
      { word: a.close, other: b.loose },
      { word: b.close, other: a.loose },
      { word: a.loose, other: b.loose },
    ],
  };
}

const forWords = (words, vocabulary) =>
  words.length === 1
    ? forOneWord(words[0], vocabulary)
    : forTwoWords(words[0], words.at(-1), vocabulary);

const canMatch = ({ word, other }) =>
  [word, other].every((side) => !Array.isArray(side) || side.length > 0);

const usable = (lookUps) => [
  ...new Map(
    lookUps.filter(canMatch).map((lookUp) => [JSON.stringify(lookUp), lookUp])
  ).values(),
];

export const everyoneAt = (universityId) => ({
  word: [WHOLE_NAME],
  other: ANYTHING,
  universityId,
});

/** Rounds of look-ups for the typed words, each looser than the one before. */
export function* lookUpRounds(typed, vocabulary) {
  const likelyFor = (some) => forWords(some, vocabulary).likely;
  const words = joinCompounds(typed);
  const whole = { word: [WHOLE_NAME], other: typed.join('') };
  const { likely, loose } = forWords(words, vocabulary);
  yield usable(typed.length > 1 ? [whole, ...likely] : likely);

  // The stored name may lack the first or the last of three typed words.
  const shortened =
    words.length > 2 ? [words.slice(0, 2), words.slice(-2)] : [];
  yield usable([...loose, ...shortened.flatMap(likelyFor), whole]);

  // A space is misplaced, or one word is too far off for the vocabulary to offer it.
  const regrouped = regroupedReadings(typed, vocabulary).slice(0, 3);
  const ends = words.length > 1 ? [words.at(-1), words[0]] : [];
  yield usable([
    ...regrouped.flatMap((reading) => likelyFor(reading.words)),
    ...ends.flatMap((word) => likelyFor([word])),
  ]);
}

import { joinCompounds } from './words.js';

// A reading is one way to take the typed words, and the closeness that it forfeits.
const REGROUPED = 0.01;
const WORD_LEFT_OUT = 0.14;

const replace = (words, at, count, ...others) => [
  ...words.slice(0, at),
  ...others,
  ...words.slice(at + count),
];

/** The words as typed, and with compounds such as "abdul rahman" as one word. */
export function plainReadings(words) {
  const joined = joinCompounds(words);
  const readings = joined.length < words.length ? [joined, words] : [words];
  return readings.map((reading) => ({ words: reading, penalty: 0 }));
}

/** A space too many ("xiao ming" for Xiaoming), or one too few. */
export function regroupedReadings(words, vocabulary) {
  const readings = [];
  words.forEach((word, at) => {
    if (at > 0) readings.push(replace(words, at - 1, 2, words[at - 1] + word));
    for (let cut = 2; cut <= word.length - 2; cut += 1) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every((half) => vocabulary.has(half))) {
        readings.push(replace(words, at, 1, ...halves));
      }
    }
  });
  return readings.map((reading) => ({ words: reading, penalty: REGROUPED }));
}

/** Without a middle name, say, that the stored name lacks. A number is never spare. */
export function shortenedReadings(words) {
  if (words.length < 3 || /\d/.test(words.join(''))) return [];
  const readings = words.map((_, at) => replace(words, at, 1));
  if (words.length > 3) readings.push([words[0], words[words.length - 1]]);
  return readings.map((reading) => ({
    words: reading,
    penalty: WORD_LEFT_OUT,
    isPartial: true,
  }));
}

import { distance } from 'fastest-levenshtein';
import { isArabic, pronounce } from './pronounce.js';
import { soundDistance } from './soundDistance.js';

// Closeness runs from 0 to 1, and only the very same spelling reaches 1.
const SAME_SOUND = 0.99;
const PREFIX = 0.85;
const SOUNDS_LIKE_PREFIX = 0.81;
const INITIAL = 0.65;
// Of two spellings that sound equally close, the one with fewer changed letters wins.
const PER_LETTER = 0.004;

/** A folded word, ready to be compared. */
export function describeWord(text) {
  return { text, sounds: pronounce(text), isArabic: isArabic(text) };
}

/** The cost that takes closeness to 0. A long word survives more than a short one. */
function tolerance(word) {
  const letters = word.text.length * (word.isArabic ? 1.3 : 1);
  return 1.6 + 0.35 * Math.min(letters, 10);
}

export const prefixCloseness = (typed, stored) =>
  PREFIX + (0.025 * typed.text.length) / stored.text.length;

export const typoCloseness = (typed, slips) =>
  SAME_SOUND - slips / tolerance(typed);

function soundCloseness(typed, stored, floor) {
  const scale = tolerance(typed);
  let best = 0;
  for (const typedSounds of typed.sounds) {
    for (const storedSounds of stored.sounds) {
      const limit = (SAME_SOUND - floor) * scale;
      const { whole, start } = soundDistance(typedSounds, storedSounds, limit);
      best = Math.max(
        best,
        SAME_SOUND - whole / scale,
        SOUNDS_LIKE_PREFIX - (1.5 * start) / scale
      );
    }
  }
  return best;
}

/** How close a typed word is to a stored one, or 0 if that is below `floor`. */
export function closeness(typed, stored, floor) {
  if (typed.text === stored.text) return 1;
  let best = soundCloseness(typed, stored, floor);
  if (best >= floor && typed.isArabic === stored.isArabic) {
    best -= PER_LETTER * distance(typed.text, stored.text);
  }
  if (stored.text.startsWith(typed.text)) {
    best = Math.max(best, prefixCloseness(typed, stored));
  } else if (stored.text === typed.text[0] && stored.sounds.length > 0) {
    best = Math.max(best, INITIAL);
  }
  return best >= floor ? best : 0;
}

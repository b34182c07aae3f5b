import {
  SKIP_ACROSS_SCRIPTS,
  SKIP_IN_ONE_SCRIPT,
  SWAP,
  soundAt,
} from './soundCosts.js';

const MAX_SOUNDS = 32;
const TRANSPOSITION = 0.8;
const TOO_FAR = { whole: Infinity, start: Infinity };

// A search measures thousands of words, so the working rows are made once.
const newRow = () => new Float32Array(MAX_SOUNDS + 1);
const rows = [newRow(), newRow(), newRow()];
const storedSkips = newRow();
const storedSounds = new Uint8Array(MAX_SOUNDS + 1);

const placeOf = (position, length) =>
  position === 0 ? 0 : position === length - 1 ? 2 : 1;

/**
 * The cheapest way to hear `typed` as the `whole` of `stored`, and as its `start`: an edit
 * distance with the costs of soundCosts.js. Gives up once it must exceed `limit`.
 */
export function soundDistance(typed, stored, limit) {
  if (typed.length > MAX_SOUNDS || stored.length > MAX_SOUNDS) return TOO_FAR;
  const isOneScript = soundAt(typed, 0) < 128 === soundAt(stored, 0) < 128;
  const skip = isOneScript ? SKIP_IN_ONE_SCRIPT : SKIP_ACROSS_SCRIPTS;
  const width = stored.length;

  let row = rows[0];
  row[0] = 0;
  for (let j = 1; j <= width; j += 1) {
    storedSounds[j] = soundAt(stored, j - 1);
    storedSkips[j] = skip[placeOf(j - 1, width)][storedSounds[j]];
    row[j] = row[j - 1] + storedSkips[j];
  }

  let start = 0;
  let previous = -1;
  for (let i = 1; i <= typed.length; i += 1) {
    const sound = soundAt(typed, i - 1);
    const swap = SWAP[sound];
    const typedSkip = skip[placeOf(i - 1, typed.length)][sound];
    const twoAbove = rows[(i + 1) % 3];
    const above = row;
    row = rows[i % 3];
    start = row[0] = above[0] + typedSkip;

    for (let j = 1; j <= width; j += 1) {
      let cost = above[j - 1] + swap[storedSounds[j]];
      if (above[j] + typedSkip < cost) cost = above[j] + typedSkip;
      if (row[j - 1] + storedSkips[j] < cost)
        cost = row[j - 1] + storedSkips[j];
      if (
        j > 1 &&
        previous === storedSounds[j] &&
        sound === storedSounds[j - 1]
      ) {
        cost = Math.min(cost, twoAbove[j - 2] + TRANSPOSITION);
      }
      row[j] = cost;
      if (cost < start) start = cost;
    }
    if (start > limit) return TOO_FAR;
    previous = sound;
  }
  return { whole: row[width], start };
}

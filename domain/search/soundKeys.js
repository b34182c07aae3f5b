// A key is a word's consonants, by family, in either script. Keys are loose on purpose
// (Hassan and Hussein share one): they find candidates, and closeness ranks them.

const FAMILIES = {
  B: 'bpب',
  F: 'fvف',
  K: 'kqQgjKGcCZقكجغخچ',
  S: 'szScCZTDسصشزچثذضظ',
  T: 'tdTDتطدثذضظ',
  L: 'lل',
  M: 'mم',
  N: 'nن',
  R: 'rر',
  // A v is often a و, which keys leave out with the vowels and h.
  '': 'v',
};
const MAX_KEYS = 8;

const familiesOf = new Map();
for (const [family, sounds] of Object.entries(FAMILIES)) {
  for (const sound of sounds) {
    familiesOf.set(sound, [...(familiesOf.get(sound) ?? []), family]);
  }
}

/** The keys of one pronunciation: several where a sound belongs to two families. */
export function soundKeys(sounds) {
  let keys = [''];
  for (const sound of sounds) {
    const families = familiesOf.get(sound);
    if (!families) continue;
    const longer = [];
    for (const family of families) {
      for (const key of keys) {
        const next = key.endsWith(family) ? key : key + family;
        if (longer.length < MAX_KEYS && !longer.includes(next)) {
          longer.push(next);
        }
      }
    }
    keys = longer;
  }
  return keys;
}

// Rewrites a folded word as a string with one character for each sound.
//
// Latin:   S sh   C ch   T th   D dh   K kh   G gh   Z zh   Q hard c   c soft c
//          A aa   I ee   U oo, ou      E final e     H an h that may be silent
//          y is the glide of "Zaid" and "Yasin"; elsewhere the letter y is i.
// Arabic:  أ the alef that carries a first vowel     إ the same before و or ي
//          آ alef before ي     ة final ه     ى final ي     چ تش

const LATIN_SPELLINGS = [
  [/^abe?d(?:(?:ou|[aeiou])?l|(?:ou|[aeiou])(?=[nrstz]))/, 'abdl'],
  [/l(?=d+(?:ee|[ie])ne?$)/, ''],
  [/^kn/, 'n'],
  [/^wr/, 'r'],
  [/ight/g, 'ite'],
  [/eaux?/g, 'o'],
  [/que$/, 'k'],
  [/gu(?=[ei])/g, 'g'],
  [/ck|cq/g, 'k'],
  [/d[jg](?=[aeiou])/g, 'j'],
  [/^x/, 'S'],
  [/x/g, 'ks'],
  [/t[cs]h/g, 'C'],
  [/sch/g, 'S'],
  [/ch/g, 'C'],
  [/ph/g, 'f'],
];

const DIGRAPH = /[stdkgz]h/g;
const INNER_DIGRAPH = /.[stdkgz]h./;

const LATIN_SOUNDS = [
  [/c(?![eiy])/g, 'Q'],
  [/aa+/g, 'A'],
  [/ee+|ii+|i[ey]$|ey$/g, 'I'],
  [/oo+|ou|uu+/g, 'U'],
  [/([^aeiouAIUy])y(?![aeiouAIU])/g, '$1i'],
  [/([aeouAU])i/g, '$1y'],
  [/(.)\1+/g, '$1'],
  [/([bjpw])h/g, '$1H'],
  [/(.)h$/, '$1H'],
  [/(..)e$/, '$1E'],
];

const ARABIC_SOUNDS = [
  [/^عبدال/, 'عبدل'],
  [/(.)ال(?=دين$)/, '$1'],
  [/(.)الله$/, '$1له'],
  [/تش/g, 'چ'],
  [/[گݣ]/g, 'غ'],
  [/پ/g, 'ب'],
  [/ڤ/g, 'ف'],
  [/ژ/g, 'ج'],
  [/^ا(?=[وي])/, 'إ'],
  [/^ا/, 'أ'],
  [/ا(?=ي.)/g, 'آ'],
  [/(.)ه$/, '$1ة'],
  [/(.)ي$/, '$1ى'],
];

const rewrite = (word, rules) =>
  rules.reduce((text, [from, to]) => text.replace(from, to), word);

export const isArabic = (word) => /^[\u0621-\u06FF\u0763]+$/.test(word);

/** The ways a word may sound. Digits and other scripts have none. */
export function pronounce(word) {
  if (isArabic(word)) return [rewrite(word, ARABIC_SOUNDS)];
  if (!/^[a-z]+$/.test(word)) return [];

  const spelt = rewrite(word, LATIN_SPELLINGS);
  const merged = spelt.replace(DIGRAPH, (pair) => pair[0].toUpperCase());
  // Inside a word, the two letters may be two sounds: Is-haq, Fat-hi, Ad-ham.
  const readings = INNER_DIGRAPH.test(spelt) ? [merged, spelt] : [merged];
  return readings.map((reading) => rewrite(reading, LATIN_SOUNDS));
}

import { leadOf } from './insults.js';

// Arabic in Latin letters, where 3 is ع, 5 خ, 6 ط, 7 ح and 8 ق or غ. A short,
// model-written list. It leaves out spellings that are also names, such as Zubi.
const anyOf = (list) => `(?:${list.trim().split(/\s+/).join('|')})`;
const wholeWords = (list) =>
  new RegExp(`(?<![\\p{L}\\d])${anyOf(list)}(?![\\p{L}\\d])`, 'giu');
const FILLERS = anyOf('ha[dt]h?[ai] da de wa7[ae]d');
const endingIn = (list) =>
  new RegExp(`(?<![\\p{L}\\d])${anyOf(list)}(?: ${FILLERS})* $`, 'iu');

const KH = '(?:kh|5)';
const THE = '(?:[aei]l[\\s-]?)';
const RELATIVE = `(?:[oue]+mm?|[oue]${KH}t)`;
const DOG = '(?:k|ch)[ae]lb';
const DONKEY = '[aeiu]?ma+r';

const OBSCENE = wholeWords(`
  [sc]har?m[ou]+[t6](?:ah?|e)? [sc]haram[ie]+[t6]
  k[oue]ss?\\s?${RELATIVE}[aeio]k k[oue]ss?\\s${RELATIVE}(?:[oa]h?|ha)
  [qgk8]a7b(?:ah?|e) [qg]ahb(?:ah?|e) m[ie]tna+k(?:ah?)?
  3ars m[ou]?3arr?as day+[ou]+th z[ei]bb[iy] (?:tee|6ee|6i)z[aei][kh]
  y[aie]?l3an(?:[aieo]?[kh]a?|o)? mal3[ou]+n(?:ah?|e)? la3nat\\s[au]llah t[fu]+[ou]+\\s3al\\w+
  5ara+ (?:k[ou]ll?|akl)\\s(?:${KH}ara+|za[gq8])
  (?:[ie]bn|bint|w[ae]ld)\\s${THE}(?:${DOG}|[7h]aram) (?:[ie]bn|bint)\\s(?:${DOG}|[7h]aram)
`);

const INSULTS = wholeWords(`
  ${THE}?7${DONKEY}(?:ah?|e)? 7am(?:ee|i)r ${THE}?(?:gh|8|3['’])ab(?:i|y|iy+ah?) a(?:gh|8)b[iy]+a
  7a[qg28](?:ee|i)r(?:ah?|e)? a7ma[qg28] ahbal ma3t[ou]+h(?:ah?)? 7[ou][ts]h?ala
  man[yi][ou]+k(?:ah?|e)?
`);
// "So2al ghabi" is a stupid question, and "mish ghabi" is not stupid.
const NOT_AIMED = endingIn(
  `${THE}?(?:s[ou][2'’]?al|[ie]mt[ie][7h]an|[qk8]arar|ni[zd]h?am|wa+j[ie]b)
  m[ieu]sh m[ou]+b? [ie]nn?[aei]k [ie]nn?i ka2?[ae]nn?[aei]k nafs[aei]k`
);

// These are also animals, places or surnames, so they must be said of someone.
const SLIGHTS = wholeWords(`
  ${DOG}(?:ah?|e)? k[ie]?la+b h${DONKEY}(?:ah?|e)? [7h]a[iy][aeo]?wa+n(?:ah?|e)?
  ${KH}[ai]nz(?:ee|i)r(?:ah?|e)? ja[7h]sh z[ie]?ba+l(?:ah?|e) w[aei]s[ie]${KH}
  m[eiu]?t${KH}all?[ie]f(?:ah?)? ta+f[ie]h wa+[t6][iy] sa+f[ie]l ${KH}awal khara+
`);
const ADDRESSED = endingIn('ya+');
const PERSON =
  'd[aeou]?[kc]t[ou]+r(?:ah?|e)?|[oue]sta+(?:z|th|dh)(?:ah?|e)?|prof';
const DESCRIBED = endingIn(
  `(?:${THE}|hal\\s?)(?:${PERSON}) d[aeou]?kt[ou]+r(?:ah?|e)? [ie]nt[ai] h[ou]ww?[ae] h[ie]yy?[ae]`
);

const mayBeAName = ([word]) => /^(?:[AE]l[ -]?)?[A-Z][a-z]+$/.test(word);

const isSaidOfSomeone = (match) =>
  ADDRESSED.test(leadOf(match)) ||
  (DESCRIBED.test(leadOf(match)) && !mayBeAName(match));

const isAimed = (match) =>
  ADDRESSED.test(leadOf(match)) ||
  !(NOT_AIMED.test(leadOf(match)) || mayBeAName(match));

export function findArabiziAbuse(text) {
  const find = (list, counts = () => true) =>
    [...text.matchAll(list)].filter(counts).map(([words]) => words);
  return [
    ...find(OBSCENE),
    ...find(INSULTS, isAimed),
    ...find(SLIGHTS, isSaidOfSomeone),
  ];
}

import { fold, foldCompact } from './search/fold.js';

const words = (list) => new Set(list.split(' '));

// All lists hold folded words.
const TITLES = words(
  'dr drs doctor prof professor assoc associate asst assist assistant emeritus ' +
    'visiting senior lecturer engr engineer mr mrs miss mx capt ' +
    'دكتور دكتوره الدكتور الدكتوره استاذ استاذه الاستاذ الاستاذه ' +
    'المهندس المهندسه مهندس مهندسه بروفيسور البروفيسور بروفسور د'
);
// These are also names or initials, so they count only before a full name.
const SHORT_TITLES = words('eng ing ms sir col lt maj arch ا م');
const DEGREES = words('phd dphil edd dba mba msc bsc mphil cpa cfa pmp frcs');
const SHORT_DEGREES = words('md ms ma ba pe jd llm llb dds rn meng fhea sfhea');
const GENERATIONS = words('jr sr ii iii iv');
const NO_PART_OF_A_NAME = new Set([...TITLES, ...SHORT_TITLES, ...DEGREES]);
const PARTICLES = words(
  'al el abu abou abd abdul abdel bin bint ben ibn bou de del della da di dos du la le van von der den ابو عبد بن بنت ال'
);

const COMMA = /[,،]/;
const LEADING_WORD = /^([\p{L}\p{M}]+)(?:\s*[./]+[\s-]*|\s+)/u;
const MARKER = /\(\s*(?:p|s|primary|main)\s*\)|\*/gi;
const TRAILING_NOTES = /(?:\s*[([][^()[\]]*[)\]])+\s*$|\(\s*\)/;
const EMAIL = /[<([]?[^\s<([,]{1,254}@[^\s>)\],]+[>)\]]?/g;
const NAME_WORD = /^[\p{L}\p{M}'’.()‐‑-]+$/u;
const NOISE = /[\p{Cf}\u0640"“”]/gu;

// After "أستاذ" these are a rank, and without it مساعد is a given name.
const ARABIC_RANK = /(?<=[أا]ستاذة?) (?:ال)?(?:مساعد|مشارك)ة?(?= |$)/g;

export const withoutEmails = (value) =>
  value.includes('@') ? value.replace(EMAIL, ' ') : value;

const wordsOf = (part) => part.split(' ').filter(Boolean);

/** Whether a text holds no word but a rank, such as "Assistant Professor". */
export const isAcademicTitle = (value) =>
  wordsOf(fold(value)).every((word) => TITLES.has(word) || word === 'ا');

function withoutTitles(part) {
  const match = LEADING_WORD.exec(part);
  if (!match) return part;
  const word = fold(match[1]);
  const rest = part.slice(match[0].length);
  const isTitle =
    TITLES.has(word) ||
    (SHORT_TITLES.has(word) && (rest.includes(' ') || /[./]/.test(match[0])));
  return isTitle ? withoutTitles(rest) : part;
}

/** Drops the rank of "Lina Haddar - Assistant Professor". */
function withoutRank(part) {
  const [name, rank] = part.split(/ [-–] (?!.* [-–] )/);
  return rank && isAcademicTitle(rank) ? name : part;
}

function tidy(part) {
  const kept = wordsOf(
    withoutTitles(withoutRank(part.replace(TRAILING_NOTES, '').trim()))
  );
  while (kept.length > 2 && DEGREES.has(foldCompact(kept.at(-1)))) kept.pop();
  return kept.join(' ').replace(/ [-–]$/, '');
}

/** "Al Kharbouti" and "Lina Z." are one name each; "Lina Haddar" is two. */
const countNames = (part) =>
  wordsOf(part)
    .map(foldCompact)
    .filter((word) => word.length > 1 && !PARTICLES.has(word)).length;

const capitalise = (word) =>
  word
    .toLowerCase()
    .replace(
      /(^[od]['’]|^mc|^|[-.(])(\p{L})/gu,
      (_, before, letter) =>
        before.replace(/^./, (first) => first.toUpperCase()) +
        letter.toUpperCase()
    );

/** Mends shouted and uncapitalised words, and leaves "McAllister" and "HC Lim". */
function mendCapitals(name) {
  const isOneCase = name === name.toUpperCase() || name === name.toLowerCase();
  return wordsOf(name)
    .map((word, index) => {
      if (/^(?:ii|iii|iv)$/i.test(word) && index > 1) return word.toUpperCase();
      if (!NAME_WORD.test(word)) return word;
      const isShouted =
        word === word.toUpperCase() &&
        (word.length > 3 || PARTICLES.has(word.toLowerCase()));
      const isLower =
        word === word.toLowerCase() && (index === 0 || !PARTICLES.has(word));
      return isOneCase || isShouted || isLower ? capitalise(word) : word;
    })
    .join(' ');
}

// "Lina Haddar, MA" has a degree; "Al Kharbouti, M.A." has initials.
function isDegree(part, earlierParts) {
  const key = foldCompact(part);
  const mayBeInitials = part.includes('.') && key !== 'md';
  const followsFullName = earlierParts.join(' ').includes(' ');
  return (
    DEGREES.has(key) ||
    (SHORT_DEGREES.has(key) && followsFullName && !mayBeInitials)
  );
}

/** The parts between commas that are names, and a "Jr." if there is one. */
function splitAtCommas(value) {
  const [first, ...rest] = value.split(COMMA).map(tidy).filter(Boolean);
  if (!first) return { parts: [] };
  // Before a comma, "Senior" or "Mba" is a surname.
  const parts = rest.length === 0 && isAcademicTitle(first) ? [] : [first];
  let generation = '';
  for (const part of rest) {
    if (GENERATIONS.has(foldCompact(part))) generation = part;
    else if (!isAcademicTitle(part) && !isDegree(part, parts)) parts.push(part);
  }
  return { parts, generation };
}

const scrub = (value) =>
  withoutEmails(value)
    .normalize('NFKC')
    .replace(NOISE, '')
    .replace(MARKER, ' ')
    .replace(ARABIC_RANK, '')
    .replace(/\s+/g, ' ')
    .trim();

// Most names in a large import need nothing done.
const isAlreadyClean = (value) =>
  /^[A-Z][a-z]+(?:[ -][A-Z][a-z]+)+$/.test(value) &&
  value
    .toLowerCase()
    .split(' ')
    .every((word) => !NO_PART_OF_A_NAME.has(word));

/**
 * One person's name as it is stored: given name first, without titles, degrees,
 * notes or an email address. Gives '' if nothing else is there.
 */
export function cleanName(value) {
  if (isAlreadyClean(value)) return value;
  const { parts, generation } = splitAtCommas(scrub(value));
  if (parts.length === 0) return '';
  const [surname, ...given] = parts;
  return mendCapitals([...given, surname, generation].join(' ').trim());
}

/**
 * What the commas in a text mean: `none`, `surname` first, a list of `people`,
 * a `jumble` of both, or `unclear`, as "Kestrel Veltri, Mira Lina" is.
 */
export function readCommas(value) {
  if (!COMMA.test(value)) return { meaning: 'none' };
  const { parts } = splitAtCommas(scrub(value));
  const areFullNames = parts.every((part) => countNames(part) > 1);
  if (parts.length < 2) return { meaning: 'none' };
  if (!areFullNames)
    return { meaning: parts.length === 2 ? 'surname' : 'jumble' };

  const pieces = value.split(COMMA).map((piece) => piece.trim());
  const hasMarker = pieces[0].replace(MARKER, '') !== pieces[0];
  const areTitled = pieces.every((piece) => withoutTitles(piece) !== piece);
  const isList = parts.length > 2 || hasMarker || areTitled;
  return { meaning: isList ? 'people' : 'unclear', parts };
}

const PLACEHOLDER =
  /^(?:n a|na|nan|nil|null|none|tb[acd]|t b [acd]|new|other|various|multiple|pending|online|(?:grand |sub ?)?total|team taught|guest \w+|شاغر)$|\b(?:tb[acd]|staff|faculty|adjunct|instructors?|unknown|unassigned|not (?:assigned|available)|vacant|to be \w+ed|new hire|part time|department|college|school|university|engineering|sciences?|business|studies|humanities)\d*\b|غير محدد|غير معروف|يحدد|لاحقا|هيي?ه (?:ال)?تدريس|لا يوجد/;

/** Whether a cleaned name stands for nobody: "TBA", "Staff", "Adjunct1", "-". */
export function isPlaceholder(name) {
  const folded = fold(name);
  return !/\p{L}{2}/u.test(folded) || PLACEHOLDER.test(folded);
}

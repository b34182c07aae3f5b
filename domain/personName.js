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

const LEADING_WORD = /^([\p{L}\p{M}]+)(?:\s*[./]+[\s-]*|\s+)/u;
const MARKER = /\(\s*(?:p|s|primary|main)\s*\)|\*/gi;
const TRAILING_NOTE = /\s[([][^()[\]]*[)\]]\s*$|\(\s*\)/;
const EMAIL = /[<([]?[^\s<([,]+@[^\s>)\],]+[>)\]]?/g;
const NAME_WORD = /^[\p{L}\p{M}'’.()‐‑-]+$/u;
const INVISIBLE = /[\p{Cf}\u0640]/gu;

const wordsOf = (part) => part.split(' ').filter(Boolean);
const isRank = (folded) =>
  wordsOf(folded).every((word) => TITLES.has(word) || word === 'ا');

/** Whether a cell holds nothing but a rank, such as "Assistant Professor". */
export const isAcademicTitle = (value) => value !== '' && isRank(fold(value));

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

function tidy(part) {
  const kept = wordsOf(withoutTitles(part.replace(TRAILING_NOTE, '').trim()));
  while (kept.length > 1 && DEGREES.has(foldCompact(kept.at(-1)))) kept.pop();
  return kept.join(' ');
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
      const isShouted = word.length > 3 && word === word.toUpperCase();
      const isLower =
        word === word.toLowerCase() && (index === 0 || !PARTICLES.has(word));
      return isOneCase || isShouted || isLower ? capitalise(word) : word;
    })
    .join(' ');
}

/** The parts between commas that are names, and a "Jr." if there is one. */
function splitAtCommas(value) {
  const parts = [];
  let generation = '';
  for (const part of value.split(/[,،]/).map(tidy)) {
    const folded = fold(part);
    const key = folded.replace(/ /g, '');
    const followsFullName = parts.join(' ').includes(' ');
    if (isRank(folded) || DEGREES.has(key)) continue;
    if (parts.length > 0 && GENERATIONS.has(key)) generation = part;
    else if (!(followsFullName && isShortDegree(part, key))) parts.push(part);
  }
  return { parts, generation };
}

// "Lina Haddar, MA" has a degree; "Al Kharbouti, M.A." has initials.
const isShortDegree = (part, key) =>
  SHORT_DEGREES.has(key) && (!part.includes('.') || key === 'md');

const scrub = (value) =>
  (value.includes('@') ? value.replace(EMAIL, ' ') : value)
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(MARKER, ' ')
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

/** Whether commas may part people ("Lina Haddar, Omar Veltri") and not a surname. */
export function mayBeSeveralNames(value) {
  if (!/[,،]/.test(value)) return false;
  const { parts } = splitAtCommas(scrub(value));
  if (parts.length !== 2) return parts.length > 2;
  return parts.every((part) => countNames(part) > 1);
}

const PLACEHOLDER =
  /^(?:n a|na|nan|nil|null|none|tb[acd]|t b [acd]|new|other|various|total|شاغر)$|\b(?:tb[acd]|staff|faculty|adjunct|instructors?|unknown|unassigned|not assigned|vacant|to be \w+ed|new hire|part time|department|college)\d*\b|غير محدد|غير معروف|يحدد|لاحقا|هيي?ه (?:ال)?تدريس|لا يوجد/;

/** Whether a cleaned name stands for nobody: "TBA", "Staff", "Adjunct1", "-". */
export function isPlaceholder(name) {
  const folded = fold(name);
  return !/\p{L}{2}/u.test(folded) || PLACEHOLDER.test(folded);
}

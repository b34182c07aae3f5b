import { stripVTControlCharacters } from 'node:util';
import { decodeHTMLStrict } from 'entities';
import { departmentKey, MAX_LENGTH, professorKey } from '#domain/catalog.js';
import {
  cleanName,
  isPlaceholder,
  readCommas,
  withoutEmails,
} from '#domain/personName.js';
import { truncate } from '#domain/text.js';
import { remember } from './remember.js';

const MAX_CELL_LENGTH = 2000;
// The slash of "N/A", "A/Prof.", "أ.د/" and "(Lecture/Lab)" parts nobody.
const BETWEEN_PEOPLE =
  /[;؛|&\r\n]|(?<!(?:^|[\s./;])[ansdدأ]|\([^()]{0,40})\/|\s(?:and|و|\+)\s|\sو(?=د[./])/iu;
// "And" is written onto the next word, but Walid and Wafa start with that letter too.
// Between two names of several words, it surely parts them before a title, a hamza or
// a common given name, and surely does not where it starts a known name.
const ATTACHED_AND =
  /(?<=\S \S+) و(?=(?:[أإآ]\S*|[ام][./]|(?:ال)?(?:دكتور|[أا]ستاذ|مهندس|بروفيسور)\S*|عبد\S*|محمد|محمود|مصطفى|احمد|ابراهيم|علي|عمر|خالد|حسن|حسين|يوسف|سعيد|سالم|طارق|فاطمة|مريم|عائشة|سارة|نورة|ليلى|هدى|منى|زينب) \S)/u;
const PERHAPS_AND =
  /\S \S+ و(?!(?:ليد|ا[ئي]ل|سيم|سام|فاء|فيق|افي|حيد|ديع|جيه|جدي|هيب|هب[ةهي]?|ضاح|داد|صفي|اصف|اصل|اثق|لي|لاء|ردة?|ئام|جدان|صال|ليام|ليم|يليام) )\S{2,} \S/u;
// What is left of "Lina Haddar - Physics", or of two titled people with nothing between.
const MORE_THAN_A_NAME = /\S \S+(?<!\b[ae]l) [-–] | (?:dr|prof)\. /i;
const NAME = /^[\p{L}\p{M} .,'’‘`´ʼ()‐‑–-]+$/u;
const NO_VALUE = /^(?:[-–—.?]*|n\/?a|#n\/a|nan|null|none|tb[ad])$/i;

// Tables saved from Banner keep its HTML escapes.
const plain = (value) =>
  stripVTControlCharacters(decodeHTMLStrict(value))
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();

/** Text on one line without addresses, or '' for the ways in which files say "nothing". */
export const tidy = remember((value = '') => {
  const text = plain(withoutEmails(value));
  return NO_VALUE.test(text) ? '' : text.normalize('NFC');
});

/** Gives `{ name, key }`, or `{ reason, value }` for a skip. */
export function readName(written) {
  const value = plain(written);
  if (value.length > MAX_LENGTH.name * 2) return { reason: 'too_long', value };
  const name = cleanName(value.replace(/^a\/\s*(?=prof)/i, ''));
  if (isPlaceholder(name)) return { reason: 'placeholder', value };
  if (name.length > MAX_LENGTH.name) return { reason: 'too_long', value };
  if (!NAME.test(name)) return { reason: 'not_a_name', value };
  if (MORE_THAN_A_NAME.test(name)) return { reason: 'several_names', value };
  return { name, key: professorKey(name) };
}

function readPeople(text) {
  const { meaning, parts } = readCommas(text);
  const unclear = { reason: 'several_names', value: text.trim() };
  if (meaning === 'people') return parts.map(readName);
  if (meaning === 'jumble' || PERHAPS_AND.test(text)) return [unclear];
  if (meaning === 'unclear') return [{ ...unclear, asOne: readName(text) }];
  const person = readName(text);
  person.isSurnameFirst = meaning === 'surname';
  return [person];
}

/** The same for each person in a cell. A skip with `asOne` may yet be one person. */
export const readNameCell = remember((cell) => {
  if (cell.length > MAX_CELL_LENGTH)
    return [{ reason: 'too_long', value: cell }];
  return decodeHTMLStrict(cell)
    .split(BETWEEN_PEOPLE)
    .flatMap((text) => text.split(ATTACHED_AND))
    .filter((text) => text.trim() !== '')
    .flatMap(readPeople);
});

export const readDepartment = remember((written) => {
  const name = truncate(tidy(written), MAX_LENGTH.department).trim();
  const key = departmentKey(name);
  return { department: key ? name : null, departmentKey: key };
});

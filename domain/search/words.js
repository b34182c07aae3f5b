import { fold } from './fold.js';

const ARTICLE = /^(al|el|ul|ال)$/;
// Words that writers join to the next word, or to the one before, as they please.
const LEADS =
  /^(abe?d(ou|[aeiou])?[lr]?|ab(ou|oo|[ou])l?|b[ei]n|bou?|bu|ma?c|v[ao]n(de[nr]?)?|d[aei]|de?l[ae]?|l[ae]|عبد|ابو|بن|بو)$/;
const TRAILS =
  /^(([aeu][ld]?)?d?d(ee|[ie])ne?|([aeu]l)?[aeu]llah?|الدين|الله)$/;
const TITLE =
  /^(dr|doc|doctor|doctora|prof|professor|assoc|associate|asst|assistant|eng|engr|mr|mrs|ms|miss|sir|phd|د|ا|م|(ال)?(دكتور|استاذ|بروفيسور|بروفسور|مهندس)ه?)$/;
const FILLER = /^(of|the|in|and|for|to|at|في|و)$/;

const hasLetters = (word) => word !== undefined && !/\d/.test(word);

/** Joins each word to the one before it wherever `belongs(before, word)`. */
function join(words, belongs) {
  const joined = [];
  for (const word of words) {
    const before = joined[joined.length - 1];
    if (hasLetters(before) && hasLetters(word) && belongs(before, word)) {
      joined[joined.length - 1] += word;
    } else joined.push(word);
  }
  return joined;
}

/** Folded words, with digits apart from letters and an article joined to its noun. */
export const splitWords = (text) =>
  join(fold(text).match(/\d+|[^\d ]+/g) ?? [], (before) =>
    ARTICLE.test(before)
  );

/** "abd elrahman" and "salah eddin" each become one word. */
export const joinCompounds = (words) =>
  join(words, (before, word) => LEADS.test(before) || TRAILS.test(word));

const orAll = (kept, words) => (kept.length > 0 ? kept : words);

/** Drops "Dr." and the like from the start, and "PhD" from anywhere. */
export function withoutTitles(words) {
  const start = words.findIndex((word) => !TITLE.test(word));
  const kept = words.slice(Math.max(start, 0)).filter((word) => word !== 'phd');
  return orAll(kept, words);
}

/** Drops "of", "in" and the like, which nobody remembers in an institution's name. */
export const withoutFillers = (words) =>
  orAll(
    words.filter((word) => !FILLER.test(word)),
    words
  );

const SHORT_FORMS = new Map([
  ...['mohd', 'muhd', 'mhd', 'md'].map((short) => [short, 'mohamed']),
  ...['i', 'ii', 'iii', 'iv'].map((roman, at) => [roman, String(at + 1)]),
  ['uni', 'university'],
  ['جامعه', 'university'],
  ['كليه', 'college'],
  ['معهد', 'institute'],
  ['اكاديميه', 'academy'],
]);
const AFTER_ARTICLE = /^(?:[aeu]l(?=...)|ال(?=..))(.+)/;
// Before these letters the article's l is spoken as the letter: Essayed is El Sayed.
const AFTER_SPOKEN_ARTICLE = /^[ae](sh|[dnrstz])(?=\1...)(.+)/;

/** The other word that this one stands for, if any, and how surely. */
export function variantOf(word) {
  const plain = SHORT_FORMS.get(word) ?? AFTER_ARTICLE.exec(word)?.[1];
  if (plain) return { text: plain, weight: 0.98 };
  const spoken = AFTER_SPOKEN_ARTICLE.exec(word)?.[2];
  return spoken ? { text: spoken, weight: 0.92 } : null;
}

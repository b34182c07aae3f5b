/** Length in code points, so an emoji counts once. */
export const textLength = (value) => Array.from(value).length;

/** The first `length` code points: never half an emoji. */
export const truncate = (value, length) =>
  Array.from(value.slice(0, length * 2))
    .slice(0, length)
    .join('');

// PostgreSQL refuses NUL, and UTF-8 cannot hold a lone surrogate.
const UNSTORABLE = /[\0\p{Cs}]/u;

export const isStorable = (value) => !UNSTORABLE.test(value);

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The direction of the first letter, or null for text without letters. */
export function textDirection(value) {
  const letter = FIRST_LETTER.exec(value)?.[0];
  if (!letter) return null;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** Arabic keyboards type ٠١٢ or ۰۱۲ where 012 is meant. */
export const toWesternDigits = (value) =>
  value.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Wide letters, other digits and invisible characters change nothing for a reader. */
export const asRead = (value) =>
  toWesternDigits(value.normalize('NFKC').replace(/\p{Cf}/gu, ''));

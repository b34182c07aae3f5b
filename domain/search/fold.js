import { toWesternDigits } from '../text.js';

// Folding removes the differences that never tell two names apart: case, accents,
// apostrophes, punctuation, spacing, and Arabic letter variants and digits.

const LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ٱ: 'ا',
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
};
const VARIANT = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');

// Decomposition turns accents, Arabic vowel signs and the hamza on أ إ آ ؤ ئ into marks.
// U+0640 is the tatweel, which only stretches a word.
const SILENT = /[\p{M}\p{Cf}\u0640'`‘’ʼʻʾʿ′]/gu;
// Most names need none of the Unicode work, and an import folds several for each row.
const PLAIN = /^[A-Za-z\d .,-]*$/;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** "  Hélène  Al-Sa'adeh " becomes "helene al saadeh". Fit for sorting and comparing. */
export function fold(text) {
  if (PLAIN.test(text))
    return text
      .toLowerCase()
      .replace(/[ .,-]+/g, ' ')
      .trim();
  return toWesternDigits(text)
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(VARIANT, (letter) => LETTERS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Folded with no spaces, so "Al-Tarifi" equals "AlTarifi" and "MTH 110" equals "mth-١١٠". */
export function foldCompact(text) {
  return fold(text).replace(/ /g, '');
}

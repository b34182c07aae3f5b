import { textDirection } from '@/domain/text';

const LETTERS = { ltr: /[A-Za-z]/, rtl: /[\u0621-\u064A]/ };
const OPPOSITE = { ltr: 'rtl', rtl: 'ltr' };

export const directionOf = (language) => (language === 'ar' ? 'rtl' : 'ltr');

/** Fences off a value that has letters running against the sentence around it. */
export const isolateIn = (direction, value) =>
  LETTERS[OPPOSITE[direction]].test(value) ? `\u2068${value}\u2069` : value;

/** A label follows the interface, unless it is wholly in another script. */
export const labelDirection = (direction, label) =>
  typeof label !== 'string' || LETTERS[direction].test(label)
    ? direction
    : (textDirection(label) ?? direction);

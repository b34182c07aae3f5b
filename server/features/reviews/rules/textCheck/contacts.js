const GAP = '[ .()\\u2010-\\u2015-]{0,2}';
const digits = (count) => `(?:${GAP}\\d){${count}}`;

// Shapes that are dialled. A mere run of numbers may be marks or years.
const PHONE = new RegExp(
  `(?<![\\d+]|\\d[./])(?:${[
    `(?:\\+ ?|00)[1-9]${digits('8,14')}`,
    `971${digits('8,10')}`,
    `0${GAP}5${GAP}[02-8]${digits(7)}`,
    `05\\d[\\s/_-]{1,3}\\d{3}[\\s/_-]{0,3}\\d{4}`,
    `0[234679]\\)?[ -]?\\d{3}[ -]?\\d{4}`,
    `5[024568][ -]?\\d{3}[ -]?\\d{4}`,
    `0[1-9]\\d{8,9}`,
    `\\d{3}(?:-|\\) ?)\\d{3}-\\d{4}`,
  ].join('|')})(?!\\d)`,
  'g'
);

const DATE = /\b\d\d?([./-])\d\d?\1(?:19|20)\d\d\b/g;

const NAME = '[a-z\\d._%+-]{1,64}';
const LABEL = '[a-z\\d-]{1,63}';
const DOT = '(?:\\.| dot | ?[([]dot[)\\]] ?)';
const ENDING = '(?:com|net|org|edu|ae)';

const EMAIL = new RegExp(
  [
    `${NAME}@(?:${LABEL}\\.){1,5}[a-z]{2,24}`,
    `${NAME} ?@ ?(?:gmail|hotmail|outlook|yahoo|icloud)\\b(?!${DOT}\\w)`,
    // Spelt out, it must end as addresses do: "class @ 8.am" is no address.
    `${NAME}(?: ?@ ?| ?[([]at[)\\]] ?)(?:${LABEL}${DOT}){1,5}${ENDING}\\b`,
    `${NAME} at (?:${LABEL} dot ){1,5}${ENDING}\\b`,
  ].join('|'),
  'gi'
);

export const findPhones = (text) => text.replace(DATE, ';').match(PHONE) ?? [];

export const findEmails = (text) =>
  (text.match(EMAIL) ?? []).filter(
    (address) => !/@[\d.]+\.[ap]m$/i.test(address)
  );

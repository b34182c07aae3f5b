import { decodeHTMLStrict } from 'entities';

const TAGS = /<\/?(?:b|i|u|em|strong|span|p)>/gi;

/** A field as text, whatever the file holds there. Both sources escape HTML. */
export const textOf = (value) =>
  ['string', 'number'].includes(typeof value)
    ? decodeHTMLStrict(String(value).replace(TAGS, '')).trim()
    : '';

/** A field as a list: exports shrink a list of one to the item, and none to null. */
export const listOf = (value) => [value].flat().filter(Boolean);

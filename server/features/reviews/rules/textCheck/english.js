import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';
import { findInsults, leadOf } from './insults.js';

// The library also lists words of anatomy, law and geology, and everyday ones
// as in "cum laude" and "tit for tat". Courses need them.
// prettier-ignore
const ORDINARY = new Set([
  'abo', 'anal', 'anus', 'chink', 'cum', 'dyke', 'ejaculate', 'hooker',
  'incest', 'negro', 'orgasm', 'penis', 'porn', 'rape', 'scat', 'semen', 'sex',
  'spastic', 'tit', 'vagina',
]);

const matcher = new RegExpMatcher({
  ...new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => ORDINARY.has(metadata.originalWord))
    .build(),
  ...englishRecommendedTransformers,
});

const WORD = /[\p{L}\d$@*]+(?:!+[\p{L}\d$@*]+)*/gu;
const SPELT_OUT = /(?<![\p{L}\d'’])\p{L}(?:[ .*_-]\p{L}(?![\p{L}\d])){3,}/gu;
const MASKED = /\b(?:f[u*][c*][k*]|s[h*][i*][t*]|b[i*][t*][c*][h*])\w*/gi;

// Course codes, "Ass. 2", "Ass. Prof.", and terms that hold a listed word.
const CODES =
  /\b(?!FUCK|SHIT)[A-Z]{2,5}[ -]?\d{3,4}\b|\b[A-Z]\d+\b|\bA(?:ss|SS)\.?[ -]?(?=\d|[Pp]rof)|\bThe Idiot\b/g;
const TERMS =
  /\b(?:idiot[ -]proof|(?:pond|soap) scum|(?:finger|skin|pin|heel|needle)[ -]pricks?|prick tests?|retarded (?:potential|time|field)s?|retarders?)\b/gi;

// A match counts only as a whole word, with at most these around it. So
// Hancock, Shitole and "assessment" pass without any list of exceptions.
const BEFORE =
  /^(?:|bull|horse|dip|ape|bat|dog|mother|motha|cluster|mind|dumb)$/;
const AFTER =
  /^(?:s|es|ed|e?ry?|ers|ing|in|t?y|t?iest|ting|(?:got|tard|head|hole|face|bag|wit|wipe|show|sucker|load)s?|)$/;

// Surnames and terms that are one of the library's roots plus an ending.
const HARMLESS =
  /^(?:f[ae]ck\w*|fock|fk|fks|fu|fuk|bich|dicky|dickers?|dickin|cocke\w*|fag(?:in|er|es)|pricks?ed|wanke|assy|asser|boobs?y|turdy)$/;
const ALSO_A_NAME = /^(?:Dicks?|Cocks?|Abeed|Kike)$/;
const AFTER_ARTICLE = /\b(?:an?|total|complete|absolute|real) $/i;

function isObscene(word) {
  if (HARMLESS.test(word) || !/\p{L}/u.test(word)) return false;
  return matcher.getAllMatches(word).some(({ startIndex, endIndex }) => {
    // A stretched last letter belongs to the match.
    let end = endIndex + 1;
    const isWhole = () => AFTER.test(word.slice(end));
    while (!isWhole() && word[end] === word[endIndex]) end++;
    return BEFORE.test(word.slice(0, startIndex)) && isWhole();
  });
}

const isAbusive = (word, lead) =>
  ALSO_A_NAME.test(word)
    ? AFTER_ARTICLE.test(lead)
    : isObscene(word.toLowerCase());

function findObscenities(prose) {
  const all = [...prose.matchAll(WORD)].map((match) => [
    match[0].replace(/^\*+|\*+$/g, ''),
    leadOf(match),
  ]);
  // Most texts are clean, and one pass over all words is far cheaper than one each.
  if (!matcher.hasMatch(all.map(([word]) => word).join('\n'))) return [];
  return all.filter((pair) => isAbusive(...pair)).map(([word]) => word);
}

export function findEnglishAbuse(text) {
  const prose = text.replace(CODES, ';').replace(TERMS, ';');
  const masked = (prose.match(MASKED) ?? []).filter((word) =>
    word.includes('*')
  );
  const speltOut = (prose.match(SPELT_OUT) ?? []).filter((letters) => {
    const word = letters.replace(/^a |\P{L}/gu, '').toLowerCase();
    return isObscene(word) || findInsults(word).length > 0;
  });
  return [
    ...findObscenities(prose),
    ...masked,
    ...speltOut,
    ...findInsults(prose),
  ];
}

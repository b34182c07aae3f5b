import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';

// The library also lists words of anatomy, law and geology, and everyday ones
// as in "cum laude" and "tit for tat". Courses need them.
// prettier-ignore
const ORDINARY = new Set([
  'abo', 'anal', 'anus', 'chink', 'cum', 'ejaculate', 'hooker', 'incest',
  'negro', 'orgasm', 'penis', 'porn', 'rape', 'scat', 'semen', 'sex',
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
const COURSE_CODE = /\b[A-Z]{2,5}[ -]?\d{3,4}\b|\b[A-Z]\d+\b/g;

// A match counts only as a whole word, with at most these around it. So
// Hancock, Shitole and "assessment" pass without any list of exceptions.
const BEFORE =
  /^(?:|bull|horse|dip|ape|bat|dog|mother|motha|cluster|mind|dumb)$/;
const AFTER =
  /^(?:s|es|ed|e?ry?|ers|ing|in|t?y|t?iest|ting|(?:got|tard|head|hole|face|bag|wit|wipe|show|sucker|load)s?|)$/;

// Surnames and terms that are one of the library's roots plus an ending.
const HARMLESS =
  /^(?:f[ae]ck\w*|fock|fk|fks|fu|fuk|bich|dicky|dickers?|dickin|cocke\w*|fag(?:in|er|es)|pricks?ed|wanke|assy|asser|boobs?y|turdy)$/;
const ALSO_A_NAME = /^(?:Dicks?|Dykes?|Cocks?|Abeed|Kike)$/;
const AFTER_ARTICLE = /\b(?:an?|total|complete|absolute|real) $/i;

// The library lists obscenities. These are the plain insults.
const INSULT =
  /^(?:idiots?|morons?|imbeciles?|cretins?|scum(?:bags?)?|cocksuckers?|douche(?:bags?)?|(?:jack|dumb|fat)ass(?:es)?)$/;
const PERSON =
  '(?:prof|professor|teacher|instructor|lecturer|doctor|man|woman|guy)';
const SLUR = '(?:stupid|dumb|ugly|brainless|loser|pig|donkey|jerk|clown)';
const INSULTING_PHRASE = new RegExp(
  `\\b(?:s?he|${PERSON})(?: is|['’]s| was) (?:(?:an?|so|such|really|very|just|total|complete) ){0,3}${SLUR}\\b` +
    `|\\b(?:stupid|dumb|ugly|brainless) ${PERSON}\\b|\\bkill (?:your|him|her)self\\b`,
  'gi'
);
// "He called us idiots" tells what happened.
const TOLD_OF_US =
  /\b(?:fe(?:el|els|eling|lt)|(?:call|treat)\w* (?:us|me|you|students|them))(?: like| as)?(?: an?| complete| total)* ["“']?$/i;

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

function isAbusive(word, lead) {
  if (ALSO_A_NAME.test(word)) return AFTER_ARTICLE.test(lead);
  const lower = word.toLowerCase();
  return INSULT.test(lower) ? !TOLD_OF_US.test(lead) : isObscene(lower);
}

export function findEnglishAbuse(text) {
  const prose = text.replace(COURSE_CODE, ';');
  const leadOf = ({ index }) => prose.slice(Math.max(0, index - 50), index);
  const all = [...prose.matchAll(WORD)].map((match) => [
    match[0].replace(/^\*+|\*+$/g, ''),
    leadOf(match),
  ]);
  // Most texts are clean, and one pass over all words is far cheaper than one each.
  const isSuspect = matcher.hasMatch(all.map(([word]) => word).join('\n'));
  const words = all
    .filter(
      ([word, lead]) =>
        (isSuspect || INSULT.test(word.toLowerCase())) && isAbusive(word, lead)
    )
    .map(([word]) => word);
  const speltOut = (prose.match(SPELT_OUT) ?? []).filter((letters) =>
    isAbusive(letters.replace(/^a |\P{L}/gu, '').toLowerCase(), '')
  );
  return [...words, ...speltOut, ...(prose.match(INSULTING_PHRASE) ?? [])];
}

// The obscenity library lists no plain insults or threats. These are model-written.

const INSULT =
  /\b(?:[i1]d[i1][o0]+ts?|m[o0]+r[o0]+ns?|imbeciles?|cretins?|scum(?:bags?)?|cocksuckers?|douche(?:bags?)?|(?:jack|dumb|fat)ass(?:es)?|bullshitt(?:ing|ers?))\b/gi;
// "He called us idiots" tells what happened, and "he is no idiot" is praise.
const NOT_AIMED =
  /(?:\bfe(?:el|els|eling|lt)|\b(?:call|treat|think)\w* (?:us|me|you|we|students|them)(?: are|['’]re)?|\bnot?|n['’]t)(?: like| as)?(?: an?| complete| total)* ["“']?$/i;

const PERSON =
  '(?:prof|professor|teacher|instructor|lecturer|doctor|man|woman|guy)';
const SLUR =
  '(?:stupid|dumb|ugly|brainless|idiotic|loser|pig|donkey|dog|cow|jerk|clown|dyke|trash|garbage)';
const SO = '(?:(?:an?|so|such|really|very|just|total|complete) ){0,3}';
const IS_A_SLUR = `(?: is|['’]s| was) ${SO}${SLUR}(?![\\w-]| (?:person|lover))`;

const CALLED = new RegExp(`\\b(?:s?he|${PERSON})${IS_A_SLUR}`, 'gi');
const CALLED_BY_NAME = new RegExp(
  `\\b(?:[Dd]r|[Pp]rof(?:essor)?|Mrs?|Ms)\\.?(?: [A-Z][\\w-]*){1,3}${IS_A_SLUR}`,
  'g'
);
// "The grading of this professor is stupid" is about the grading.
const OF_A_THING = /\b(?:of|by|with|from|for|under) (?:th\w+ |our |my )?$/i;

const ALWAYS = new RegExp(
  `\\b(?:${[
    `(?:stupid|dumb|ugly|brainless|idiotic) (?:old )?${PERSON}s?(?!-)`,
    'what a (?:loser|jerk|clown)',
    'screw (?:you|him|her)(?! over| up)',
    'go to hell|kys|stfu',
    "i(?:['’]ll| will| want to) kill (?:you|him|her)",
    'hope (?:s?he|you) dies?',
  ].join('|')})\\b`,
  'gi'
);

const KILL_YOURSELF = /\bkill (?:your|him|her)self\b/gi;
// "Don't kill yourself studying" is advice.
const FIGURE_OF_SPEECH = /(?:n['’]?t|\bnot|\bto|\bwill|['’]ll|\bwould) $/i;

// Each is a pattern, and what excuses it by standing just before.
const RULES = [
  [INSULT, NOT_AIMED],
  [CALLED, OF_A_THING],
  [CALLED_BY_NAME, OF_A_THING],
  [KILL_YOURSELF, FIGURE_OF_SPEECH],
  [ALWAYS],
];

export const leadOf = ({ input, index }) =>
  input.slice(Math.max(0, index - 50), index);

export const findInsults = (text) =>
  RULES.flatMap(([pattern, excuse]) =>
    [...text.matchAll(pattern)]
      .filter((match) => !excuse?.test(leadOf(match)))
      .map(([words]) => words)
  );

import { CRITERIA, highlightIndex, NEUTRAL_CRITERIA } from './ratings.js';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 3;

/** The ids in a link, which anyone may have edited. */
export const comparedIds = (joined = '') =>
  [...new Set(String(joined).split(','))]
    .filter(Boolean)
    .slice(0, MAX_COMPARED);

const row = (name, values, scale = 5) => ({
  name,
  values,
  scale,
  highest: highlightIndex(values),
  isNeutral: NEUTRAL_CRITERIA.includes(name),
});

// Percentages are shown whole, and only what is shown may decide the highlight.
const wholePercent = ({ wouldTakeAgainPct: share }) =>
  share === null ? null : Math.round(share);

/** One row for each number, holding the value of each of `entries`. */
export const comparisonRows = (type, entries) => [
  row(
    'overall',
    entries.map(({ overall }) => overall)
  ),
  ...(type === 'professor'
    ? [row('wouldTakeAgain', entries.map(wholePercent), 100)]
    : []),
  ...CRITERIA[type].map((name) =>
    row(
      name,
      entries.map(({ averages }) => averages[name])
    )
  ),
];

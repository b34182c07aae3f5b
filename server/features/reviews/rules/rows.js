import { CRITERIA, pointsOf } from '#domain/ratings.js';

const STAR_COLUMNS = ['stars1', 'stars2', 'stars3', 'stars4', 'stars5'];

/** The columns that hold a review's `ratings`. */
export function ratingColumns(kind, ratings) {
  const columns = { points: pointsOf(kind, ratings) };
  STAR_COLUMNS.forEach((column, index) => {
    columns[column] = ratings[CRITERIA[kind][index]] ?? 0;
  });
  return columns;
}

export function ratingsOf(row) {
  const ratings = {};
  CRITERIA[row.kind].forEach((name, index) => {
    ratings[name] = row[STAR_COLUMNS[index]];
  });
  return ratings;
}

/** Whether others see a review and totals count it. */
export const isShown = (row) =>
  row?.status === 'visible' && row.standing === 'current';

/** The results of other types that rank above the best one of `type`. */
export function outranking(results, type) {
  const own = results.findIndex((result) => result.type === type);
  return own < 0 ? results : results.slice(0, own);
}

/** Names both ends of a criterion where high is not good: "1 Easy · 5 Hard". */
export const scaleEnds = (t, name) =>
  t('ratings.ends', {
    low: t(`criteria.${name}.low`),
    high: t(`criteria.${name}.high`),
  });

import { DAILY_ADDITIONS, DAILY_CORRECTIONS } from '#domain/catalog.js';
import { DAY } from '#domain/time.js';

export const ADDITIONS = {
  name: 'catalog-additions',
  max: DAILY_ADDITIONS,
  window: DAY,
  code: 'too_many_additions',
};

export const CORRECTIONS = {
  name: 'catalog-corrections',
  max: DAILY_CORRECTIONS,
  window: DAY,
  code: 'too_many_corrections',
};

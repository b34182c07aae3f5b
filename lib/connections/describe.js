import { strongestReason } from '@/domain/connections';

/** Why a person is suggested, such as "2 shared courses". */
export function reasonFor(t, person) {
  const reason = strongestReason(person);
  return t(`people.${reason}`, { count: Number(person[reason]) });
}

/** Such as "Physics · Year 2". */
export const studiesOf = (t, { major, year }) =>
  [major, year && t('people.year', { year })].filter(Boolean).join(' · ');

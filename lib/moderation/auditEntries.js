import { entryPath } from '@/lib/navigation/links';

const WITH_A_PAGE = ['professor', 'course', 'university'];

/** Where an entry's subject can be seen, if it has a page. */
export const hrefOfEntry = ({ action, targetType, targetId }) =>
  WITH_A_PAGE.includes(targetType) && action !== 'professor.withdrawn'
    ? entryPath(targetType, targetId)
    : undefined;

/** An entry's details as `[name, text]`, with an edit's fields unfolded and ids left out. */
export function factsOfEntry({ details: { changes, ...details } }) {
  return Object.entries({ ...details, ...changes })
    .filter(([name]) => !name.endsWith('Id'))
    .map(([name, value]) => [name, [value ?? []].flat().join(', ') || '–']);
}

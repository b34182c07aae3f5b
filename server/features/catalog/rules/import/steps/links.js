import { findMerges } from '../../../queries/entries.js';
import {
  addCatalogLinks,
  listLinks,
  updateLink,
} from '../../../queries/links.js';

const distinct = (links, field) => [
  ...new Set(links.map((link) => link[field])),
];
const pairOf = ({ professorId, courseId }) => professorId + courseId;

/** A moderator may have merged either end since the earlier steps. */
async function followMerges(db, links) {
  const professors = await findMerges(
    db,
    'professors',
    distinct(links, 'professorId')
  );
  const courses = await findMerges(db, 'courses', distinct(links, 'courseId'));
  return links.map(({ professorId, courseId, place }) => ({
    professorId: professors.get(professorId) ?? professorId,
    courseId: courses.get(courseId) ?? courseId,
    place,
  }));
}

/** Links professors to courses, and makes a link that reviews made a lasting one. */
export const linkStep = (run) => ({
  async plan(db, batch, { isAlone }) {
    const links = isAlone ? batch : await followMerges(db, batch);
    // Only someone else could have linked a professor whom this import added.
    const unsure = links.filter(({ isNew }) => !(isAlone && isNew));
    const stored =
      unsure.length > 0
        ? await listLinks(db, distinct(unsure, 'professorId'))
        : [];
    const origins = new Map(stored.map((link) => [pairOf(link), link.origin]));

    const plan = { added: [], confirmed: [], total: links.length };
    for (const { professorId, courseId, place } of links) {
      const link = { professorId, courseId, source: run.sourceOf(place) };
      const origin = origins.get(pairOf(link));
      if (!origin) plan.added.push(link);
      if (origin === 'review') plan.confirmed.push(link);
    }
    return plan;
  },

  hasChanges: ({ added, confirmed }) => added.length + confirmed.length > 0,

  async write(db, { added, confirmed }) {
    await addCatalogLinks(db, added);
    for (const link of confirmed) {
      await updateLink(db, link, { origin: 'catalog', source: link.source });
    }
  },

  record: ({ added, total }) =>
    run.count('links', added.length, total - added.length),
});

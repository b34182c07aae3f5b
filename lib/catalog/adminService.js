import { api } from '@/lib/api';
import { entryPath, withParams } from '@/lib/navigation/links';

const COLLECTIONS = {
  professor: '/admin/professors',
  course: '/admin/courses',
  university: '/admin/universities',
};

const recordPath = (type, id) => `/admin${entryPath(type, id)}`;

export const fetchRecord = (type, id) => api.get(recordPath(type, id));

export const saveRecord = (type, id, values) =>
  id
    ? api.patch(recordPath(type, id), values)
    : api.post(COLLECTIONS[type], values);

export const mergeEntries = ({ type, id, intoId }) =>
  api.post(`${recordPath(type, id)}/merge`, { intoId });

export const setStatus = ({ id, status }) =>
  api.put(`${recordPath('professor', id)}/status`, { status });

export const setTeaches = ({ id, courseId, teaches }) =>
  api[teaches ? 'put' : 'delete'](
    `${recordPath('professor', id)}/courses/${courseId}`
  );

export const keepApart = ([one, other]) =>
  api.put(`${recordPath('professor', one.id)}/distinct/${other.id}`);

export const fetchQueue = (kind, cursor) =>
  api.get('/admin/catalog/queue', { kind, cursor });

export const closeQueueItem = (id) => api.delete(`/admin/catalog/queue/${id}`);

/** The server compares a stretch of names a page, so this skips stretches with no pair. */
export async function fetchDuplicates(universityId, cursor) {
  const page = await api.get('/admin/catalog/duplicates', {
    universityId,
    cursor,
  });
  const isBarren = page.items.length === 0 && page.nextCursor;
  return isBarren ? fetchDuplicates(universityId, page.nextCursor) : page;
}

export const fetchRestricted = (cursor) =>
  api.get('/admin/professors/restricted', { cursor });

export const fetchCoverage = (cursor) =>
  api.get('/admin/coverage', { cursor, limit: 200 });

export const sendImport = ({ file, university, dryRun }) =>
  api.upload(
    withParams('/admin/imports', { fileName: file.name, university, dryRun }),
    { file }
  );

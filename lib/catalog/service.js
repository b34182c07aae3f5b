import { api } from '@/lib/api';
import { entryPath } from '@/lib/navigation/links';

const LARGEST_PAGE = 200;

/** There are few enough to hold them all, and sign-up must search them without an account. */
export async function fetchAllUniversities(cursor) {
  const page = await api.get('/universities', { cursor, limit: LARGEST_PAGE });
  const rest = page.nextCursor
    ? await fetchAllUniversities(page.nextCursor)
    : [];
  return [...page.items, ...rest];
}

export const fetchProfessors = (filter, cursor) =>
  api.get('/professors', { ...filter, cursor, limit: 50 });

export const fetchDepartments = (universityId) =>
  api.get(`${entryPath('university', universityId)}/departments`, {
    limit: LARGEST_PAGE,
  });

export const fetchCourseOptions = ({ universityId, q }, cursor) =>
  q
    ? api.get('/search', { type: 'course', q, universityId, cursor })
    : api.get('/courses', { universityId, cursor });

/** What names an entry, without the rest of its page. */
export async function fetchSummary(type, id) {
  const { name, nameAr, code, title, department, university, overall } =
    await api.get(entryPath(type, id));
  return { id, name, nameAr, code, title, department, university, overall };
}

export const addCourse = (course) => api.post('/courses', course);

export const sendCorrection = (correction) =>
  api.post('/corrections', correction);

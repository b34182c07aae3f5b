import { api } from '@/lib/api';

const LARGEST_PAGE = 200;

/** There are few enough to hold them all, and sign-up must search them without an account. */
export async function fetchAllUniversities(cursor) {
  const page = await api.get('/universities', { cursor, limit: LARGEST_PAGE });
  const rest = page.nextCursor
    ? await fetchAllUniversities(page.nextCursor)
    : [];
  return [...page.items, ...rest];
}

export const fetchCourseOptions = ({ universityId, q }, cursor) =>
  q
    ? api.get('/search', { type: 'course', q, universityId, cursor })
    : api.get('/courses', { universityId, cursor });

export async function fetchCourseName(id) {
  const { code, title } = await api.get(`/courses/${id}`);
  return { id, code, title };
}

export const addCourse = (course) => api.post('/courses', course);

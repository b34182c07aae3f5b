import { useQueries, useQuery } from '@tanstack/react-query';
import { HOUR } from '@/domain/time';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  addCourse,
  fetchAllUniversities,
  fetchCourseOptions,
  fetchSummary,
} from '@/lib/catalog/service';
import { queryClient } from '@/lib/query/client';
import { REVIEW_KEYS } from '@/lib/reviews/cache';

const courseNameKey = (id) => ['courseName', id];

export const useAllUniversities = () =>
  useQuery({
    queryKey: ['universities', 'all'],
    queryFn: () => fetchAllUniversities(),
    staleTime: HOUR,
  });

export const useCourseOptions = (filter) =>
  usePagedQuery({
    queryKey: ['courses', 'options', filter],
    fetchPage: (cursor) => fetchCourseOptions(filter, cursor),
    enabled: Boolean(filter.universityId || filter.q),
    keepPrevious: true,
    meta: { persist: !filter.q },
  });

/** The courses with these ids. Only those neither `known` nor remembered are fetched. */
export const useCoursesById = (ids, known) =>
  useQueries({
    queries: ids.map((id) => ({
      queryKey: courseNameKey(id),
      queryFn: () => fetchSummary('course', id),
      initialData: known.find((course) => course.id === id),
      staleTime: HOUR,
    })),
    combine: (results) =>
      results.map(
        ({ data }, index) => data ?? { id: ids[index], code: '…', title: '' }
      ),
  });

export function rememberCourse({ id, code, title }) {
  queryClient.setQueryData(courseNameKey(id), { id, code, title });
}

export const useAddCourse = () =>
  useWrite({
    mutationFn: addCourse,
    invalidates: [['courses'], ['search'], REVIEW_KEYS.pages],
  });

import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  fetchDepartments,
  fetchProfessors,
  fetchSummary,
  sendCorrection,
} from '@/lib/catalog/service';
import { useAllUniversities } from './usePickerOptions';

export const useProfessors = (filter) =>
  usePagedQuery({
    queryKey: ['catalog', 'professors', filter],
    fetchPage: (cursor) => fetchProfessors(filter, cursor),
    keepPrevious: true,
  });

export const useDepartments = (universityId) =>
  useQuery({
    queryKey: ['catalog', 'departments', universityId],
    queryFn: () => fetchDepartments(universityId),
  });

export const useSuggestCorrection = () =>
  useWrite({ mutationFn: sendCorrection });

/** Only what names an entry. */
export const useEntry = (type, id, options) =>
  useQuery({
    queryKey: ['catalog', 'entry', type, id],
    queryFn: () => fetchSummary(type, id),
    ...options,
  });

/** The saved list may predate a university, so the server is asked about one that it lacks. */
export function useIsUnknownUniversity(id) {
  const { data: listed } = useAllUniversities();
  const enabled = Boolean(listed?.every((university) => university.id !== id));
  return useEntry('university', id, { enabled }).error?.status === 404;
}

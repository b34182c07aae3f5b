import { useQuery } from '@tanstack/react-query';
import { useMe } from '@/hooks/accounts/useMe';
import { useDebounced } from '@/hooks/useDebounced';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  fetchClassmates,
  fetchPerson,
  fetchSuggestions,
  searchPeople,
} from '@/lib/connections/service';
import { PEOPLE_KEY, personKey } from './keys';

export function usePeopleSearch(typed) {
  const q = useDebounced(typed.trim());
  return usePagedQuery({
    queryKey: [...PEOPLE_KEY, 'search', q],
    fetchPage: (cursor) => searchPeople(q, cursor),
    keepPrevious: true,
    meta: { persist: false },
  });
}

export const usePerson = (id) =>
  useQuery({ queryKey: personKey(id), queryFn: () => fetchPerson(id) });

export function useSuggestions() {
  const { major, year, courseIds } = useMe();
  return useQuery({
    queryKey: [...PEOPLE_KEY, 'suggestions', major, year, courseIds],
    queryFn: fetchSuggestions,
  });
}

export const useClassmates = (courseId) =>
  usePagedQuery({
    queryKey: [...PEOPLE_KEY, 'classmates', courseId],
    fetchPage: (cursor) => fetchClassmates(courseId, cursor),
  });

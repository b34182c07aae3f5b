import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  fetchDepartments,
  fetchMatches,
  fetchProfessors,
  sendCorrection,
} from '@/lib/catalog/service';
import { fetchEntry } from '@/lib/reviews/service';

/** A university's professors by name or, given `q`, by how well they match it. */
export const useProfessors = ({ universityId, department, q }) =>
  usePagedQuery({
    queryKey: ['catalog', 'professors', { universityId, department, q }],
    fetchPage: (cursor) =>
      q
        ? fetchMatches({ type: 'professor', universityId, q }, cursor)
        : fetchProfessors({ universityId, department }, cursor),
    keepPrevious: true,
    meta: { persist: !q },
  });

export const useMatches = (filter) =>
  usePagedQuery({
    queryKey: ['catalog', 'matches', filter],
    fetchPage: (cursor) => fetchMatches(filter, cursor),
    enabled: Boolean(filter.q),
    keepPrevious: true,
    meta: { persist: false },
  });

export const useDepartments = (universityId) =>
  useQuery({
    queryKey: ['catalog', 'departments', universityId],
    queryFn: () => fetchDepartments(universityId),
  });

export const useSuggestCorrection = () =>
  useWrite({ mutationFn: sendCorrection });

/** Only what names an entry. */
export const useEntry = (type, id) =>
  useQuery({
    queryKey: ['catalog', 'entry', type, id],
    async queryFn() {
      const { name, nameAr, code, title, department } = await fetchEntry(
        type,
        id
      );
      return { name, nameAr, code, title, department };
    },
  });

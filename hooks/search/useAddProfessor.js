import {
  keepPreviousData,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { useWrite } from '@/hooks/useWrite';
import { queryClient } from '@/lib/query/client';
import { addProfessor, fetchSimilarProfessors } from '@/lib/search/service';

const SHORTEST_NAME = 3;

const similarTo = ({ name, universityId }) =>
  queryOptions({
    queryKey: ['search', 'similar', universityId, name],
    queryFn: async () => {
      if (name.length < SHORTEST_NAME) return [];
      return (await fetchSimilarProfessors({ name, universityId })).items;
    },
    meta: { persist: false },
  });

/**
 * The `professors` who may be the one being typed. `hasUnseen()` resolves to true if the
 * student was quicker than the look-up, and it has found someone not yet on screen.
 */
export function useSimilarProfessors({ name, universityId }) {
  const typed = name.trim();
  const { data: professors = [] } = useQuery({
    ...similarTo({ name: useDebounced(typed), universityId }),
    placeholderData: keepPreviousData,
  });

  async function hasUnseen() {
    const latest = await queryClient.fetchQuery(
      similarTo({ name: typed, universityId })
    );
    return latest.some(({ id }) => !professors.some((seen) => seen.id === id));
  }

  return { professors, hasUnseen };
}

export const useAddProfessor = () =>
  useWrite({
    mutationFn: addProfessor,
    invalidates: [['search'], ['catalog'], ['reviews']],
  });

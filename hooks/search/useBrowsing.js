import { useQuery } from '@tanstack/react-query';
import { useMe } from '@/hooks/accounts/useMe';
import { useAllUniversities } from '@/hooks/catalog/usePickerOptions';
import { useLocalName } from '@/hooks/useLocale';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { fetchProfessors } from '@/lib/catalog/service';
import { fetchMyCourses } from '@/lib/search/service';
import { useExplore } from '@/stores/explore';

/** The university that Explore browses and adds to: the chosen one, or else my own. */
export function useBrowsedUniversity() {
  const me = useMe();
  const localName = useLocalName();
  const chosenId = useExplore(({ universityId }) => universityId);
  const all = useAllUniversities().data;
  const chosen = all?.find((each) => each.id === chosenId);
  // A link may name a university that does not exist.
  const id = (all ? chosen?.id : chosenId) ?? me.universityId;
  const isMine = id === me.universityId;
  const university = isMine ? me.university : chosen;
  return {
    id,
    isMine,
    name: university ? localName(university.name, university.nameAr) : '',
  };
}

export const useProfessorsAt = (universityId) =>
  usePagedQuery({
    queryKey: ['catalog', 'browse', universityId],
    fetchPage: (cursor) => fetchProfessors({ universityId }, cursor),
  });

/** My courses with their professors, best first. Enrolling changes the key. */
export function useMyCourses() {
  const { courseIds } = useMe();
  return useQuery({
    queryKey: ['catalog', 'myCourses', courseIds],
    queryFn: fetchMyCourses,
    enabled: courseIds.length > 0,
  });
}

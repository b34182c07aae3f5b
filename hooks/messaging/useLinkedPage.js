import { useQuery } from '@tanstack/react-query';
import { HOUR } from '@/domain/time';
import { api } from '@/lib/api';

/** The little that a card shows of a professor or a course. */
export const useLinkedPage = ({ kind, id }) =>
  useQuery({
    queryKey: ['linkedPage', kind, id],
    async queryFn() {
      const { name, code, title, department, university, overall } =
        await api.get(`/${kind}/${id}`);
      return { name, code, title, department, university, overall };
    },
    staleTime: HOUR,
  });

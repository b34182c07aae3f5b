import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  addSlot,
  fetchApplications,
  fetchOwnTutoring,
  fetchTutors,
  removeSlot,
  ruleOnTutor,
  saveOffer,
} from '@/lib/tutoring/service';
import { BOOKED_KEYS as invalidates, TUTORING_KEY } from './keys';

export const useTutors = (filters) =>
  usePagedQuery({
    queryKey: [...TUTORING_KEY, 'tutors', filters],
    fetchPage: (cursor) => fetchTutors(filters, cursor),
  });

export const useOwnTutoring = () =>
  useQuery({ queryKey: [...TUTORING_KEY, 'own'], queryFn: fetchOwnTutoring });

export const useSaveOffer = () =>
  useWrite({ mutationFn: saveOffer, invalidates });
export const useAddSlot = () => useWrite({ mutationFn: addSlot, invalidates });
export const useRemoveSlot = () =>
  useWrite({ mutationFn: removeSlot, invalidates });

export const useApplications = (status) =>
  usePagedQuery({
    queryKey: [...TUTORING_KEY, 'applications', status],
    fetchPage: (cursor) => fetchApplications(status, cursor),
    staleTime: 0,
  });

export const useRuleOnTutor = () =>
  useWrite({ mutationFn: ruleOnTutor, invalidates });

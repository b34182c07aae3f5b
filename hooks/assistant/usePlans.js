import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  deletePlan,
  fetchPlan,
  fetchPlans,
  makePlan,
  savePlan,
} from '@/lib/assistant/service';
import { queryClient } from '@/lib/query/client';
import { ALLOWANCE_KEY, openPaywallIfSpent } from './useAllowance';

const PLANS_KEY = ['plans'];
const planKey = (id) => ['plan', id];
const remember = (plan) => queryClient.setQueryData(planKey(plan.id), plan);

export const useSavedPlans = () =>
  usePagedQuery({ queryKey: PLANS_KEY, fetchPage: fetchPlans });

export const usePlan = (id) =>
  useQuery({ queryKey: planKey(id), queryFn: () => fetchPlan(id) });

export const useMakePlan = () =>
  useWrite({
    mutationFn: makePlan,
    onSuccess: remember,
    onError: openPaywallIfSpent,
    invalidates: [ALLOWANCE_KEY],
  });

export const useSavePlan = () =>
  useWrite({
    mutationFn: savePlan,
    onSuccess: remember,
    invalidates: [PLANS_KEY],
  });

export const useDeletePlan = () =>
  useWrite({
    mutationFn: deletePlan,
    onSuccess: (_, id) => queryClient.removeQueries({ queryKey: planKey(id) }),
    invalidates: [PLANS_KEY],
  });

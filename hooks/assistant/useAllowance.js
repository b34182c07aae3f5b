import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { MINUTE } from '@/domain/time';
import { serverNow } from '@/lib/api/clock';
import { fetchAllowance } from '@/lib/assistant/service';
import { invalidate } from '@/lib/query/client';

export const ALLOWANCE_KEY = ['allowance'];

const untilReset = ({ state: { data } }) =>
  data && Math.max(MINUTE, Date.parse(data.resetsAt) - serverNow());

export const useAllowance = () =>
  useQuery({
    queryKey: ALLOWANCE_KEY,
    queryFn: fetchAllowance,
    refetchInterval: untilReset,
  });

export function openPaywallIfSpent(error) {
  if (error.status !== 402) return;
  invalidate(ALLOWANCE_KEY);
  router.push('/paywall?reason=allowance');
}

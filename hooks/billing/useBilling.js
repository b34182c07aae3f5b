import { useQuery } from '@tanstack/react-query';
import { adoptUser } from '@/hooks/accounts/useProfile';
import { useWrite } from '@/hooks/useWrite';
import { billing } from '@/lib/billing';

export const useTiers = () =>
  useQuery({
    queryKey: ['tiers'],
    queryFn: billing.getTiers,
    networkMode: 'always',
    meta: { persist: false },
  });

export const usePurchase = () =>
  useWrite({
    mutationFn: (tier) => billing.purchase(tier),
    onSuccess: (user) => user && adoptUser(user),
  });

export const useRestore = () =>
  useWrite({ mutationFn: () => billing.restore(), onSuccess: adoptUser });

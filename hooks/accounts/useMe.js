import { useQuery } from '@tanstack/react-query';
import { fetchMe } from '@/lib/accounts/service';
import { setSessionUser, useSession } from '@/stores/session';

export const ME_KEY = ['me'];

/** The signed-in user. Never null on a screen that needs an account. */
export const useMe = () => useSession((session) => session.user);

/** Keeps `useMe` current; invalidate `ME_KEY` after a write that changes the user. */
export function useMeQuery() {
  return useQuery({
    queryKey: ME_KEY,
    queryFn: async () => {
      const user = await fetchMe();
      setSessionUser(user);
      return user;
    },
    meta: { persist: false },
  });
}

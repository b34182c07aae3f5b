import { useWrite } from '@/hooks/useWrite';
import { updateProfile } from '@/lib/accounts/service';
import { queryClient } from '@/lib/query/client';
import { setSessionUser } from '@/stores/session';

// Most lists depend on who is asking: their university, courses and privacy.
function adoptUser(user) {
  setSessionUser(user);
  queryClient.invalidateQueries();
}

export const useUpdateProfile = () =>
  useWrite({ mutationFn: updateProfile, onSuccess: adoptUser });

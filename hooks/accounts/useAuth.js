import { useWrite } from '@/hooks/useWrite';
import { signIn, signUp } from '@/lib/accounts/service';
import { beginSession } from '@/stores/session';

export const useSignIn = () =>
  useWrite({ mutationFn: signIn, onSuccess: beginSession });
export const useSignUp = () =>
  useWrite({ mutationFn: signUp, onSuccess: beginSession });

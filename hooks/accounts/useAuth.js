import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import * as accounts from '@/lib/accounts/service';
import { signOut } from '@/lib/accounts/signOut';
import { confirm } from '@/lib/feedback/confirm';
import { accountHasUnsentWork } from '@/stores/accountStore';
import { beginSession, endSession } from '@/stores/session';

export const useSignIn = () =>
  useWrite({ mutationFn: accounts.signIn, onSuccess: beginSession });
export const useSignUp = () =>
  useWrite({ mutationFn: accounts.signUp, onSuccess: beginSession });
export const useRequestResetCode = () =>
  useWrite({ mutationFn: accounts.requestResetCode });
export const useChangePassword = () =>
  useWrite({ mutationFn: accounts.changePassword });

/** Sets the new password and signs in with it. */
export const useResetPassword = () =>
  useWrite({
    async mutationFn({ email, code, password }) {
      await accounts.resetPassword({ email, code, password });
      return accounts.signIn({ email, password });
    },
    onSuccess: beginSession,
  });

export const useDeleteAccount = () =>
  useWrite({
    mutationFn: accounts.deleteAccount,
    onSuccess: () => endSession(),
  });

/** Signs out, asking first if that would erase drafts or unsent messages. */
export function useSignOut() {
  const { t } = useTranslation();
  const ask = () =>
    confirm({
      title: t('auth.unsent.title'),
      message: t('auth.unsent.message'),
      confirmLabel: t('auth.signOut'),
      destructive: true,
    });

  return async () => {
    if (!accountHasUnsentWork() || (await ask())) await signOut();
  };
}

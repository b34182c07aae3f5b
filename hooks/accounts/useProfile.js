import { useWrite } from '@/hooks/useWrite';
import { exportOwnData } from '@/lib/accounts/exportOwnData';
import * as accounts from '@/lib/accounts/service';
import { reloadAll } from '@/lib/query/client';
import { setSessionUser } from '@/stores/session';

// Most lists depend on who is asking: their university, courses and privacy.
export function adoptUser(user) {
  setSessionUser(user);
  reloadAll();
}

const useUserWrite = (mutationFn) =>
  useWrite({ mutationFn, onSuccess: adoptUser });

export const useUpdateProfile = () => useUserWrite(accounts.updateProfile);
export const useUploadAvatar = () => useUserWrite(accounts.uploadAvatar);
export const useRemoveAvatar = () => useUserWrite(accounts.removeAvatar);
export const useConfirmVerification = () =>
  useUserWrite(accounts.confirmVerification);
export const useRequestVerificationCode = () =>
  useWrite({ mutationFn: accounts.requestVerificationCode });
export const useExportOwnData = () => useWrite({ mutationFn: exportOwnData });

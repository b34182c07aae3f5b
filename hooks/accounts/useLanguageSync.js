import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLanguage } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { updateProfile } from '@/lib/accounts/service';
import { setSessionUser } from '@/stores/session';
import { useMe } from './useMe';

/**
 * The server writes emails and pushes in the account's language, so that follows
 * the device in use. A failure is silent, and is tried again when next online.
 */
export function useLanguageSync() {
  const language = useLanguage();
  const me = useMe();
  const isOnline = useOnline();
  const isBehind = Boolean(me) && me.language !== language;
  const { mutate } = useMutation({
    mutationFn: updateProfile,
    onSuccess: setSessionUser,
  });

  useEffect(() => {
    if (isBehind && isOnline) mutate({ language });
  }, [isBehind, isOnline, language, mutate]);
}

import { useLayoutEffect } from 'react';
import { CLOSE_CODES } from '@/domain/messaging';
import { ME_KEY } from '@/hooks/accounts/useMe';
import { startChat } from '@/lib/messaging/startChat';
import { invalidate } from '@/lib/query/client';
import { useSession } from '@/stores/session';
import { useServerEvent } from './useServerEvent';

export function useRunChat() {
  const token = useSession(({ token }) => token);
  useLayoutEffect(() => (token ? startChat(token) : undefined), [token]);

  // Reading the profile shows whether the session ended or the account is suspended.
  useServerEvent('disconnected', ({ code }) => {
    if (code === CLOSE_CODES.sessionEnded) invalidate(ME_KEY);
  });
}

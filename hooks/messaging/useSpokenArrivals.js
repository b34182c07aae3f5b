import { useIsFocused } from 'expo-router';
import { announce } from '@/lib/feedback/announce';
import { useServerEvent } from './useServerEvent';

/** Reads out what the partner sends to the open conversation, which raises no banner. */
export function useSpokenArrivals(conversation) {
  const isFocused = useIsFocused();

  useServerEvent('message', ({ message: { senderId, text } }) => {
    const partner = conversation?.partner;
    if (isFocused && text && senderId === partner?.id)
      announce(`${partner.displayName}: ${text}`);
  });
}

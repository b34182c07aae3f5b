import { router } from 'expo-router';
import { useWrite } from '@/hooks/useWrite';
import { useChat } from './useChat';

/** `mutate(userId)` opens the chat with that user. */
export function useOpenConversation() {
  const chat = useChat();
  return useWrite({
    mutationFn: (userId) => chat.openWith(userId),
    onSuccess: ({ id }) => router.push(`/conversations/${id}`),
  });
}

import { useChatState } from '@/stores/chat';

export const useUnreadTotal = () =>
  useChatState(({ unreadTotal }) => unreadTotal);

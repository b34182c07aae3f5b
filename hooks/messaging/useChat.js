import { useChatClient } from '@/stores/chat';

/** The chat client. It is null for the first render after sign-in. */
export const useChat = () => useChatClient(({ client }) => client);

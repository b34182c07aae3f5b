import { create } from 'zustand';
import { without } from '@/lib/messaging/records';
import { initialState } from '@/lib/messaging/reducer';
import { createAccountStore } from './accountStore';

/** The running chat client, or null while signed out. */
export const useChatClient = create(() => ({ client: null }));

export const useChatState = create(() => initialState);

export const useSavedChats = createAccountStore('chats', () => ({}));

export const useOutbox = createAccountStore('outbox', () => ({ items: [] }), {
  keepOnExpiry: true,
  hasUnsentWork: ({ items }) => items.length > 0,
});

export const useChatDrafts = createAccountStore(
  'chatDrafts',
  () => ({ drafts: {} }),
  {
    keepOnExpiry: true,
    hasUnsentWork: ({ drafts }) =>
      Object.values(drafts).some((text) => text.trim()),
  }
);

export const setChatDraft = (conversationId, text) =>
  useChatDrafts.setState(({ drafts }) => ({
    drafts: text
      ? { ...drafts, [conversationId]: text }
      : without(drafts, conversationId),
  }));

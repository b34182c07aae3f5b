import { create } from 'zustand';
import { initialState } from '@/lib/messaging/reducer';
import { createAccountStore } from './accountStore';
import { createDraftStore } from './draftStore';

/** The running chat client, or null while signed out. */
export const useChatClient = create(() => ({ client: null }));

export const useChatState = create(() => initialState);

export const useSavedChats = createAccountStore('chats', () => ({}));

export const useOutbox = createAccountStore('outbox', () => ({ items: [] }), {
  keepOnExpiry: true,
  hasUnsentWork: ({ items }) => items.length > 0,
});

export const [useChatDrafts, setChatDraft] = createDraftStore('chatDrafts');

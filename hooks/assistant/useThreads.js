import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  askHakeem,
  deleteThread,
  fetchMessages,
  fetchThread,
  fetchThreads,
  tagThread,
} from '@/lib/assistant/service';
import { invalidate, queryClient } from '@/lib/query/client';
import { NEW_THREAD, setQuestionDraft } from '@/stores/questionDrafts';
import { ALLOWANCE_KEY, openPaywallIfSpent } from './useAllowance';

const THREADS_KEY = ['threads'];
const threadKey = (id) => ['thread', id];
export const messagesKey = (id) => ['threadMessages', id];

const NO_MESSAGES = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [null],
};

export const useThreads = () =>
  usePagedQuery({ queryKey: THREADS_KEY, fetchPage: fetchThreads });

export const useThread = (id) =>
  useQuery({
    queryKey: threadKey(id),
    queryFn: () => fetchThread(id),
    enabled: Boolean(id),
  });

export const useThreadMessages = (id) =>
  usePagedQuery({
    queryKey: messagesKey(id),
    fetchPage: (cursor) => fetchMessages(id, cursor),
    enabled: Boolean(id),
    placeholderData: id ? undefined : NO_MESSAGES,
  });

function showAnswer({ question, allowance, ...answer }, { threadId }) {
  setQuestionDraft(threadId ?? NEW_THREAD, '');
  queryClient.setQueryData(ALLOWANCE_KEY, allowance);
  queryClient.setQueryData(
    messagesKey(answer.threadId),
    (data = NO_MESSAGES) => {
      const [latest, ...older] = data.pages;
      return {
        ...data,
        pages: [
          { ...latest, items: [answer, question, ...latest.items] },
          ...older,
        ],
      };
    }
  );
}

function afterFailure(error, { threadId }) {
  openPaywallIfSpent(error);
  // The connection broke, but the server may still have stored an answer.
  if (!error.status)
    invalidate(THREADS_KEY, messagesKey(threadId), ALLOWANCE_KEY);
}

export const useAskHakeem = () =>
  useWrite({
    mutationFn: askHakeem,
    onSuccess: showAnswer,
    onError: afterFailure,
    invalidates: [THREADS_KEY],
  });

export const useTagThread = () =>
  useWrite({
    mutationFn: tagThread,
    onSuccess: (thread) =>
      queryClient.setQueryData(threadKey(thread.id), thread),
    invalidates: [THREADS_KEY],
  });

export const useDeleteThread = () =>
  useWrite({
    mutationFn: deleteThread,
    onSuccess(_, id) {
      setQuestionDraft(id, '');
      queryClient.removeQueries({ queryKey: threadKey(id) });
      queryClient.removeQueries({ queryKey: messagesKey(id) });
    },
    invalidates: [THREADS_KEY],
  });

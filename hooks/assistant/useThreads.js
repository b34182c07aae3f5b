import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  deleteThread,
  fetchMessages,
  fetchThread,
  fetchThreads,
  tagThread,
} from '@/lib/assistant/service';
import { queryClient } from '@/lib/query/client';
import { setQuestionDraft } from '@/stores/questionDrafts';

export const THREADS_KEY = ['threads'];
const threadKey = (id) => ['thread', id];
export const messagesKey = (id) => ['threadMessages', id];

export const NO_MESSAGES = {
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

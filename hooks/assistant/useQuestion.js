import { matchMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWrite } from '@/hooks/useWrite';
import { askHakeem } from '@/lib/assistant/service';
import { invalidate, queryClient } from '@/lib/query/client';
import { NEW_THREAD, setQuestionDraft } from '@/stores/questionDrafts';
import { ALLOWANCE_KEY, openPaywallIfSpent } from './useAllowance';
import { messagesKey, NO_MESSAGES, THREADS_KEY } from './useThreads';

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

const inThread = (threadId) => ({
  mutationKey: ['question', threadId ?? NEW_THREAD],
});

/**
 * Asking in one thread. A model may take minutes, so `pending`, `failure` and
 * `onAnswered` also follow a question from before the screen was last closed.
 */
export function useQuestion(threadId, onAnswered) {
  const [failure, setFailure] = useState(null);
  const { mutateAsync } = useWrite({
    ...inThread(threadId),
    mutationFn: askHakeem,
    onSuccess: showAnswer,
    onError: afterFailure,
    invalidates: [THREADS_KEY],
  });
  const [pending] = useMutationState({
    filters: { ...inThread(threadId), status: 'pending' },
    select: ({ state }) => state.variables,
  });

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ mutation, action }) => {
        if (!action || !matchMutation(inThread(threadId), mutation)) return;
        setFailure(mutation.state.error);
        if (action.type === 'success') onAnswered(action.data);
      }),
    [threadId, onAnswered]
  );

  return {
    pending,
    failure,
    ask: (question) => mutateAsync({ threadId, ...question }).catch(() => {}),
  };
}

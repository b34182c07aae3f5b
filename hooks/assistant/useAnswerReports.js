import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  fetchReportedAnswers,
  markReviewed,
  reportAnswer,
} from '@/lib/assistant/service';
import { messagesKey } from './useThreads';

const REPORTS_KEY = ['reportedAnswers'];

export const useReportAnswer = (threadId) =>
  useWrite({
    mutationFn: reportAnswer,
    invalidates: [messagesKey(threadId), REPORTS_KEY],
  });

export const useReportedAnswers = () =>
  usePagedQuery({
    queryKey: REPORTS_KEY,
    fetchPage: fetchReportedAnswers,
    meta: { persist: false },
  });

export const useMarkReviewed = () =>
  useWrite({ mutationFn: markReviewed, invalidates: [REPORTS_KEY] });

import { useModeratorList } from '@/hooks/moderation/useModeratorList';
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
  useModeratorList(REPORTS_KEY, fetchReportedAnswers);

export const useMarkReviewed = () =>
  useWrite({ mutationFn: markReviewed, invalidates: [REPORTS_KEY] });

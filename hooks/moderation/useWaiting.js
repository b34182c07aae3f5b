import { useReportedAnswers } from '@/hooks/assistant/useAnswerReports';
import { useQueue } from '@/hooks/catalog/useCatalogAdmin';
import { useReportQueue } from '@/hooks/connections/useReports';
import { useApplications } from '@/hooks/tutoring/useTutors';
import { useReportedReviews } from './useModeration';

/** The rows that have loaded, with a plus if there are more. */
function countRows(...queues) {
  const count = queues.flatMap(({ data }) => data?.items ?? []).length;
  return queues.some((queue) => queue.hasNextPage) ? `${count}+` : count;
}

/** How much waits in each of the moderators' queues. */
export const useWaiting = () => ({
  reviews: useReportedReviews().data?.total,
  people: countRows(useReportQueue()),
  answers: countRows(useReportedAnswers()),
  catalog: countRows(useQueue('addition'), useQueue('correction')),
  tutors: countRows(useApplications('pending')),
});

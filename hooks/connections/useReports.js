import { useModeratorList } from '@/hooks/moderation/useModeratorList';
import { useWrite } from '@/hooks/useWrite';
import {
  dismissReport,
  fetchReports,
  fetchSuspended,
  report,
  restore,
  suspend,
} from '@/lib/connections/service';
import { PEOPLE_KEY } from './keys';

const QUEUE_KEY = ['admin', 'people'];
const invalidates = [['admin'], PEOPLE_KEY];

export const useReport = () => useWrite({ mutationFn: report });
export const useReportQueue = () =>
  useModeratorList([...QUEUE_KEY, 'reports'], fetchReports);
export const useSuspended = () =>
  useModeratorList([...QUEUE_KEY, 'suspended'], fetchSuspended);
export const useDismissReport = () =>
  useWrite({ mutationFn: dismissReport, invalidates });
export const useSuspend = () => useWrite({ mutationFn: suspend, invalidates });
export const useRestore = () => useWrite({ mutationFn: restore, invalidates });

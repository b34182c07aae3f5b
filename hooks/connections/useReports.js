import { usePagedQuery } from '@/hooks/usePagedQuery';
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

// A ruling erases a reported message, so the queue leaves no copy on the device.
const useQueue = (name, fetchPage) =>
  usePagedQuery({
    queryKey: [...QUEUE_KEY, name],
    fetchPage,
    staleTime: 0,
    meta: { persist: false },
  });

export const useReport = () => useWrite({ mutationFn: report });
export const useReportQueue = () => useQueue('reports', fetchReports);
export const useSuspended = () => useQueue('suspended', fetchSuspended);
export const useDismissReport = () =>
  useWrite({ mutationFn: dismissReport, invalidates });
export const useSuspend = () => useWrite({ mutationFn: suspend, invalidates });
export const useRestore = () => useWrite({ mutationFn: restore, invalidates });

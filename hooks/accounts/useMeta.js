import { useQuery } from '@tanstack/react-query';
import { HOUR } from '@/domain/time';
import { fetchMeta } from '@/lib/accounts/service';

const UNKNOWN = {};

/** What this server offers. Empty until it has answered. */
export function useMeta() {
  const { data } = useQuery({
    queryKey: ['meta'],
    queryFn: fetchMeta,
    staleTime: HOUR,
  });
  return data ?? UNKNOWN;
}

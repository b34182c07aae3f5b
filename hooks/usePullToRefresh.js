import { useState } from 'react';
import { isOnline } from '@/lib/query/connectivity';
import { useColors } from './useTheme';

/** Props for a `RefreshControl` that spins for a pull, not for background reloads. */
export function usePullToRefresh(refresh) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    if (!isOnline()) return;
    setRefreshing(true);
    Promise.resolve(refresh()).finally(() => setRefreshing(false));
  }

  return {
    refreshing,
    onRefresh,
    tintColor: colors.brand,
    colors: [colors.brand],
    progressBackgroundColor: colors.surface,
  };
}

import { useState } from 'react';

/** Props for a refresh control that spins for a pull only, not for a refresh in the background. */
export function usePullToRefresh(refresh?: () => unknown): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh(): void {
      setRefreshing(true);
      void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
    },
  };
}

import { useState } from 'react';
import { useAccount } from '../session/sessionContext';

/** Returns props for a list or a RefreshControl. The status line reports a failure. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void sync.syncRecords().then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}

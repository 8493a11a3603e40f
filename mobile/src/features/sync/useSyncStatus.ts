import { useState, useSyncExternalStore } from 'react';
import type { SyncStatus } from '@/services/sync/SyncStatus';
import { useAccount } from '@/store/contexts';

/** selectValue must return a primitive or a part of status, never a new object. */
export function useSyncStatus<TValue>(selectValue: (status: SyncStatus) => TValue): TValue {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, () => selectValue(sync.getStatus()));
}

/** Returns props for a list or a RefreshControl. The status line reports a failure. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void sync.syncRecords().then(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh };
}

import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '@/services/sync/SyncStatus';
import { useAccount } from '../session/sessionContext';

/** selectValue must return a primitive or a part of status, never a new object. */
export function useSyncStatus<TValue>(selectValue: (status: SyncStatus) => TValue): TValue {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, () => selectValue(sync.getStatus()));
}

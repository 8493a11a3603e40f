import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { useSyncStatus } from '@/features/sync/useSyncStatus';
import { formatCount } from '@/formatting/text';
import { useAccount } from '@/store/contexts';
import { useListFailedRecordingIdsQuery } from './analysisApi';

/** Offers to retry every failed analysis on this phone. Renders nothing while offline. */
export function FailedAnalysesNotice(): ReactElement | null {
  const { data: recordingIds = [] } = useListFailedRecordingIdsQuery();
  const { analysisQueue } = useAccount();
  const isOffline = useSyncStatus(({ failure }) => failure === 'offline');
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryAll(): Promise<void> {
    setIsRetrying(true);
    await analysisQueue.retryFailedAnalyses();
    setIsRetrying(false);
  }

  if (isRetrying) return <Notice tone="accent" icon="pulse-outline" message="Analyzing…" />;
  if (isOffline || recordingIds.length === 0) return null;
  return (
    <Notice
      tone="accent"
      icon="pulse-outline"
      message={`${formatCount(recordingIds.length, 'recording')} couldn’t be analyzed.`}
      action={{ label: recordingIds.length === 1 ? 'Retry' : 'Retry all', onPress: retryAll }}
    />
  );
}

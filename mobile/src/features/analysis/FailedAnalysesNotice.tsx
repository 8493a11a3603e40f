import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { useSyncStatus } from '@/features/sync/useSyncStatus';
import { formatCount } from '@/formatting/text';
import { analysisApi } from './analysisApi';
import { useAnalysisActions } from './useAnalysisActions';

/** Offers to retry every failed analysis on this phone. Renders nothing while offline. */
export function FailedAnalysesNotice(): ReactElement | null {
  const { data: failedAnalyses = [] } = analysisApi.useListFailedAnalysesQuery();
  const { analyzeInSequence } = useAnalysisActions();
  const isOffline = useSyncStatus(({ failure }) => failure === 'offline');
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryAll(): Promise<void> {
    setIsRetrying(true);
    await analyzeInSequence(failedAnalyses);
    setIsRetrying(false);
  }

  if (isRetrying) return <Notice tone="accent" icon="pulse-outline" message="Analyzing…" />;
  if (isOffline || failedAnalyses.length === 0) return null;
  return (
    <Notice
      tone="accent"
      icon="pulse-outline"
      message={`${formatCount(failedAnalyses.length, 'recording')} couldn’t be analyzed.`}
      action={{ label: failedAnalyses.length === 1 ? 'Retry' : 'Retry all', onPress: retryAll }}
    />
  );
}

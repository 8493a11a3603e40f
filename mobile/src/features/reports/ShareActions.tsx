import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';

interface ShareActionsProps {
  isReady: boolean;
  isSharing: boolean;
  /** Replaces Share until the user has saved the summary again. */
  isSummaryUnchecked: boolean;
  errorMessage: string | null;
  onShare: () => unknown;
  onCheckSummary: () => void;
}

export function ShareActions({
  isReady,
  isSharing,
  isSummaryUnchecked,
  errorMessage,
  onShare,
  onCheckSummary,
}: ShareActionsProps): ReactElement {
  if (isSummaryUnchecked) {
    return (
      <>
        <Notice
          tone="warning"
          message="The visit changed after this summary was written. Check that it still fits before you share."
        />
        <Button label="Check summary" icon="create-outline" onPress={onCheckSummary} />
      </>
    );
  }
  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={isSharing ? 'Preparing PDF…' : 'Share PDF'}
        icon="share-outline"
        isLoading={isSharing}
        disabled={!isReady && !isSharing}
        onPress={onShare}
      />
    </>
  );
}

import type { ReportTextId } from '@thrum/core/report';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { TEXT_LABELS } from './ReportTextCard';

interface ShareActionsProps {
  isSharing: boolean;
  /** Replaces Share until the user has saved that text again. */
  uncheckedTextId: ReportTextId | undefined;
  errorMessage: string | null;
  onShare: () => unknown;
  onCheckText: (id: ReportTextId) => void;
}

export function ShareActions({
  isSharing,
  uncheckedTextId,
  errorMessage,
  onShare,
  onCheckText,
}: ShareActionsProps): ReactElement {
  if (uncheckedTextId !== undefined) {
    return (
      <>
        <Notice
          tone="warning"
          message="The result changed after this text was written. Check that it still fits before you share."
        />
        <Button
          label={`Check ${TEXT_LABELS[uncheckedTextId].toLowerCase()}`}
          icon="create-outline"
          onPress={() => onCheckText(uncheckedTextId)}
        />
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
        onPress={onShare}
      />
    </>
  );
}

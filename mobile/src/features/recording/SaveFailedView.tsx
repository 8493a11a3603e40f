import { useTransition, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { DiscardRecordingDialog } from './DiscardRecordingDialog';

interface SaveFailedViewProps {
  header: ReactNode;
  message: string;
  onSave: () => Promise<void>;
  onDiscard: () => void;
}

export function SaveFailedView({
  header,
  message,
  onSave,
  onDiscard,
}: SaveFailedViewProps): ReactElement {
  const discardDialog = useDialogControl();
  const [isSaving, startTransition] = useTransition();
  const footer = (
    <>
      <Button
        label="Discard"
        variant="destructiveSecondary"
        disabled={isSaving}
        onPress={discardDialog.open}
      />
      <Button label="Save again" isLoading={isSaving} onPress={() => startTransition(onSave)} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StateView
        icon="save-outline"
        tone="danger"
        title="Recording not saved yet"
        message={`${message} The recording is kept until you close Thrum.`}
      />
      {discardDialog.isOpen && (
        <DiscardRecordingDialog onConfirm={onDiscard} onClose={discardDialog.close} />
      )}
    </Screen>
  );
}

import { useEffect, useState, useSyncExternalStore } from 'react';
import { useToast } from '@/components/molecules/Toast';
import { useStackNavigation } from '@/navigation/routes';
import type { ImportBatch, ImportDestination } from '@/services/audioImport/importBatch';
import type { ImportOrigin } from '@/services/audioImport/ImportInbox';
import { logError } from '@/services/diagnostics/log';
import { useAccount, useServices } from '@/store/contexts';

interface ImportAction {
  /** True from the picker's opening until the files are stored. */
  isLoading: boolean;
  onPress(): Promise<void>;
}

export function useImportBatches(): ImportBatch[] {
  const { subscribe, getBatches } = useAccount().importInbox;
  return useSyncExternalStore(subscribe, getBatches);
}

/** Returns the function that changes a batch's dog or date, which selects its visit anew. */
export function useDestinationEditor(
  batchId: string,
): (changes: Partial<ImportDestination>) => void {
  const { importInbox } = useAccount();
  return (changes) => {
    void importInbox.updateBatch(batchId, (batch) => ({
      ...batch,
      destination: { ...batch.destination, visitId: null, isNewVisit: false, ...changes },
    }));
  };
}

/** Returns the action that picks audio files and replaces the screen with their import. */
export function useImportAction(origin: ImportOrigin): ImportAction {
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { documentPicker } = useServices();
  const { importInbox } = useAccount();
  const [isLoading, setIsLoading] = useState(false);

  async function pickFiles(): Promise<void> {
    setIsLoading(true);
    try {
      const incomingFiles = await documentPicker.pickAudioFiles();
      if (incomingFiles === null) return;
      const batchId = await importInbox.addBatch(incomingFiles, origin);
      if (navigation.isFocused()) navigation.replace('AudioImport', { batchId });
    } catch (error) {
      logError('pick audio files', error);
      showToast('Couldn’t open that file. If it is in cloud storage, download it first.', 'danger');
    } finally {
      setIsLoading(false);
    }
  }

  return { isLoading, onPress: pickFiles };
}

/** Opens the import of whatever another app shares, or shared before the user signed in. */
export function useIncomingShares(): void {
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { incomingShares } = useServices();
  const { importInbox } = useAccount();

  useEffect(() => {
    function openShares(): void {
      importInbox
        .receiveShares(incomingShares)
        .then((batchId) => batchId !== null && navigation.push('AudioImport', { batchId }))
        .catch((error: unknown) => {
          logError('open shares', error);
          showToast(
            'Couldn’t open the shared files. Check the phone’s storage, then share them again.',
            'danger',
          );
        });
    }
    openShares();
    return incomingShares.subscribe(openShares);
  }, [importInbox, incomingShares, navigation, showToast]);
}

import { useState } from 'react';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';
import { saveImportedFile, type ConvertedFile, type ImportChoice } from './saveImportedFile';
import { getVisitRecords } from '../visits/visitsApi';
import { useStackNavigation } from '@/navigation/routes';
import type { ImportBatch } from '@/services/audioImport/importBatch';
import { logError } from '@/services/diagnostics/log';
import { useAccount } from '@/store/contexts';

export interface ImportSaver {
  /** The batch as it was when the running save began; otherwise null. */
  savingBatch: ImportBatch | null;
  saveFile(batch: ImportBatch, file: ConvertedFile, choice: ImportChoice): Promise<void>;
}

/** Closes only this screen, since a share can open it above a form or an exam. */
export function useOpenVisit(): (visitId: string) => void {
  const navigation = useStackNavigation();
  return (visitId) => {
    const isAboveVisit = navigation.getState().routes.at(-2)?.name === 'VisitDetail';
    if (isAboveVisit) navigation.popTo('VisitDetail', { visitId });
    else navigation.replace('VisitDetail', { visitId });
  };
}

/** A single file opens Review recording. Several are analyzed as they are saved, and open the visit. */
export function useSaveImport(): ImportSaver {
  const navigation = useStackNavigation();
  const openVisit = useOpenVisit();
  const handleSaveError = useSaveErrorHandler('save imported file');
  const account = useAccount();
  const [fetchVisitRecords] = getVisitRecords.useLazyQuery();
  const [savingBatch, setSavingBatch] = useState<ImportBatch | null>(null);

  async function saveAndContinue(
    batch: ImportBatch,
    file: ConvertedFile,
    choice: ImportChoice,
  ): Promise<void> {
    const { id: recordingId, visitId } = await saveImportedFile(account, batch, file, choice);
    const isOnlyFile = batch.savedCount + batch.files.length === 1;
    if (!isOnlyFile || choice.destination === null) {
      // The visit and the result offer Analyze when the analysis could not be queued.
      await account.analysisQueue
        .startAnalysis(recordingId)
        .catch((error: unknown) => logError('queue analysis', error));
    }
    if (batch.files.length > 1) return setSavingBatch(null);

    // The next screen would otherwise open on the cached visit, which lacks the recording.
    if (choice.destination !== null) await fetchVisitRecords(visitId);
    if (!navigation.isFocused()) return;
    if (choice.destination === null) navigation.replace('ListenResult', { recordingId });
    else if (isOnlyFile) navigation.replace('ReviewRecording', { visitId, recordingId });
    else openVisit(visitId);
  }

  return {
    savingBatch,
    async saveFile(batch, file, choice) {
      setSavingBatch(batch);
      try {
        await saveAndContinue(batch, file, choice);
      } catch (error) {
        handleSaveError(error);
        setSavingBatch(null);
      }
    },
  };
}

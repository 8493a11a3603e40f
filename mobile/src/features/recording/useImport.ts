import { assertImportSize, AudioInputError, importWav, readWavHeader } from '@thrum/core/audio';
import { useState } from 'react';
import type { PickedFile } from '@/services/documentPicker/DocumentPicker';
import { waitForMs } from '@/services/waitForMs';
import { useServices } from '@/store/contexts';
import type { CaptureSettings } from './useCaptureSettings';
import type { UnsavedAudio } from './useRecordingPhase';

/** A timer costs up to a frame, so the conversion yields only after this much work. */
const YIELD_INTERVAL_MS = 40;

type ImportState =
  | { status: 'idle' }
  | { status: 'refused'; message: string }
  /** progress is null until the user confirms the site. */
  | { status: 'picked'; file: PickedFile; durationSec: number; progress: number | null };

export interface ImportControls {
  state: ImportState;
  /** True from the picker's opening until the file has been read. */
  isPicking: boolean;
  pickFile(): Promise<void>;
  importFile(settings: CaptureSettings): Promise<void>;
  cancelImport(): void;
}

function describeImportError(error: unknown): string {
  if (error instanceof AudioInputError) return error.message;
  return 'The file couldn’t be read. If it is in cloud storage, download it first.';
}

export function useImport(saveAudio: (audio: UnsavedAudio) => Promise<void>): ImportControls {
  const { documentPicker } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    try {
      const file = await documentPicker.pickAudioFile(assertImportSize);
      if (file === null) return;
      const { durationSec } = readWavHeader(file.bytes);
      setState({ status: 'picked', file, durationSec, progress: null });
    } catch (error) {
      setState({ status: 'refused', message: describeImportError(error) });
    } finally {
      setIsPicking(false);
    }
  }

  async function importFile(settings: CaptureSettings): Promise<void> {
    if (state.status !== 'picked') return;
    let lastYieldMs = -Infinity;
    try {
      const { samples, gain } = await importWav(state.file.bytes, async (progress) => {
        if (progress < 1 && performance.now() - lastYieldMs < YIELD_INTERVAL_MS) return;
        setState({ ...state, progress });
        await waitForMs(0);
        lastYieldMs = performance.now();
      });
      const inputName = `Imported: ${state.file.name}`;
      await saveAudio({ samples, settings: { ...settings, gain }, inputName });
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'refused', message: describeImportError(error) });
    }
  }

  function cancelImport(): void {
    const isConverting = state.status === 'picked' && state.progress !== null;
    if (!isConverting) setState({ status: 'idle' });
  }

  return { state, isPicking, pickFile, importFile, cancelImport };
}

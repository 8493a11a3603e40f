import type { PcmAudio } from '@thrum/core/audio';
import type { Recording } from '@thrum/core/records';
import { useEffect, useState } from 'react';
import { logError } from '@/services/diagnostics/log';
import { useAccount } from '@/store/contexts';
import { describeAudioError, loadRecordingAudio } from './loadRecordingAudio';

/** Both fields are null while loading. */
interface LoadResult {
  /** Filtered with the recording's settings, without gain. */
  audio: PcmAudio | null;
  errorMessage: string | null;
}

export interface RecordingAudio extends LoadResult {
  retryLoading(): void;
}

const LOADING: LoadResult = { audio: null, errorMessage: null };

export function useRecordingAudio({ id, filterMode, noiseCancel }: Recording): RecordingAudio {
  const { audioStore } = useAccount();
  const [retryCount, setRetryCount] = useState(0);
  const [settledRequest, setSettledRequest] = useState({ requestKey: '', result: LOADING });
  const requestKey = `${id} ${retryCount}`;

  useEffect(() => {
    let isCurrent = true;
    const setResult = (result: LoadResult): void => {
      if (isCurrent) setSettledRequest({ requestKey, result });
    };
    loadRecordingAudio(audioStore, { id, filterMode, noiseCancel }).then(
      (audio) => setResult({ audio, errorMessage: null }),
      (error) => {
        logError('load audio', error);
        setResult({ audio: null, errorMessage: describeAudioError(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [audioStore, id, filterMode, noiseCancel, requestKey]);

  return {
    ...(settledRequest.requestKey === requestKey ? settledRequest.result : LOADING),
    retryLoading: () => setRetryCount(retryCount + 1),
  };
}

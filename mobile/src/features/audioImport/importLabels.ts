import { formatCount, formatLength } from '@/formatting/text';
import type { FileState, ImportFile } from '@/services/audioImport/importBatch';

const DEFERRAL_MESSAGES = {
  offline: 'Kept on this phone. Thrum will convert it when you’re connected.',
  server: 'Kept on this phone. The server couldn’t convert it just now; Thrum will try again.',
  storage: 'This phone’s storage is full. Free some space, then try again.',
};

/** progress is null unless the file is being converted. */
export function describeFileState(state: FileState, progress: number | null): string {
  if (state.status === 'converted') return formatLength(state.durationSec);
  if (state.status === 'refused') return state.message;
  if (progress === null && state.status === 'deferred') return DEFERRAL_MESSAGES[state.cause];
  return progress ? `Converting… ${Math.round(100 * progress)}%` : 'Converting…';
}

export function describeWaitingFiles(files: ImportFile[]): string {
  const countFiles = (status: FileState['status']): number =>
    files.filter(({ state }) => state.status === status).length;
  if (countFiles('converted') > 0) return `${formatCount(countFiles('converted'), 'file')} ready`;
  if (countFiles('queued') > 0) return 'Converting…';
  if (countFiles('deferred') > 0) return 'To be converted when you’re connected';
  return 'Open to see why';
}

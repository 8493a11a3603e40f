import { Mutex } from 'async-mutex';
import { DEVICE_STORAGE_ID, readText, writeText } from '../files/FileStore';
import type { Services } from '../Services';
import { getLogLines, subscribeToLog } from './log';

const LOG_PATH = 'log.txt';
const PREVIOUS_LOG_PATH = 'previousLog.txt';
const SHARED_FILE_NAME = 'Thrum-diagnostics.txt';

/** Keeps the previous launch's log, which shows what preceded a crash, and saves each new line. */
export async function persistLog(services: Services): Promise<void> {
  const files = services.createFileStore(DEVICE_STORAGE_ID);
  const previousLog = await readText(files, LOG_PATH);
  if (previousLog) await writeText(files, PREVIOUS_LOG_PATH, previousLog);

  const writeMutex = new Mutex();
  let isWriteQueued = false;
  function queueWrite(): void {
    if (isWriteQueued) return;
    isWriteQueued = true;
    const write = writeMutex.runExclusive(() => {
      isWriteQueued = false;
      return writeText(files, LOG_PATH, getLogLines().join('\n'));
    });
    // Logging this failure would queue another write. The lines remain in memory.
    write.catch(() => undefined);
  }
  subscribeToLog(queueWrite);
  if (getLogLines().length > 0) queueWrite();
}

/** Opens the share sheet with heading and the logs of this launch and the previous one. */
export async function shareDiagnostics(services: Services, heading: string): Promise<void> {
  const files = services.createFileStore(DEVICE_STORAGE_ID);
  const previousLog = (await readText(files, PREVIOUS_LOG_PATH)) ?? '';
  const sections = [
    heading,
    `Previous launch\n${previousLog}`,
    ['This launch', ...getLogLines()].join('\n'),
  ];
  await writeText(files, SHARED_FILE_NAME, `${sections.join('\n\n')}\n`);
  const uri = await files.getUri(SHARED_FILE_NAME);
  await services.shareSheet.shareFile({ uri, fileName: SHARED_FILE_NAME, type: 'txt' });
}

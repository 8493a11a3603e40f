import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { DEVICE_STORAGE_ID, readText, writeText } from '../files/FileStore';
import { logEvent } from './log';
import { persistLog, shareDiagnostics } from './logFile';

describe('the log file', () => {
  it('receives each new line', async () => {
    const services = createTestServices(null);
    await persistLog(services);

    logEvent('route changed');

    const files = services.createFileStore(DEVICE_STORAGE_ID);
    await expect.poll(() => readText(files, 'log.txt')).toContain('route changed');
  });

  it('is shared below its heading', async () => {
    const services = createTestServices(null);
    logEvent('capture ended');

    await shareDiagnostics(services, 'Thrum 2.0.0');

    const [{ fileName }] = services.shareSheet.sharedFiles;
    const sharedText = await readText(services.createFileStore(DEVICE_STORAGE_ID), fileName);
    expect(sharedText).toMatch(/^Thrum 2\.0\.0\n[^]*capture ended\n$/);
  });

  it('keeps the lines of the previous launch', async () => {
    const services = createTestServices(null);
    const files = services.createFileStore(DEVICE_STORAGE_ID);
    await writeText(files, 'log.txt', 'earlier failure');
    await persistLog(services);

    await shareDiagnostics(services, 'Thrum');

    expect(await readText(files, 'Thrum-diagnostics.txt')).toContain('earlier failure');
  });
});

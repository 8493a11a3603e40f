import { KeyValueFileStore } from '../../../../dev/src/standIns/KeyValueFileStore';
import { shareStoredFile } from './shareStoredFile';

const PDF_BYTES = Uint8Array.of(1, 2, 3);

async function shareWithTitle(title) {
  const files = new KeyValueFileStore();
  const shareSheet = { shareFile: vi.fn() };
  await files.writeBytes('reports/report-1.pdf', PDF_BYTES);
  await shareStoredFile(files, shareSheet, { path: 'reports/report-1.pdf', title, type: 'pdf' });
  return { files, sharedFile: shareSheet.shareFile.mock.calls[0][0] };
}

describe('shareStoredFile', () => {
  it('shares a copy that has the readable name', async () => {
    const { files } = await shareWithTitle('Rex heart report 2027-01-08');

    expect(await files.readBytes('temporary/shared/Rex-heart-report-2027-01-08.pdf')).toEqual(
      PDF_BYTES,
    );
  });

  it.each([
    ['../../etc/passwd report', 'etc-passwd-report.pdf'],
    ['<script>alert(1)</script> report', 'script-alert-1-script-report.pdf'],
    ['O’Malley "Mal" report', 'OMalley-Mal-report.pdf'],
    ['🐶❤️ report', 'report.pdf'],
    ['Zoë 100% #1? report', 'Zoë-100-1-report.pdf'],
    ['\u202Eרקס report', 'רקס-report.pdf'],
    ['मोती report', 'मोती-report.pdf'],
    ['...', 'Thrum.pdf'],
  ])('names the file for %j %s', async (title, expectedFileName) => {
    const { sharedFile } = await shareWithTitle(title);

    expect(sharedFile.fileName).toBe(expectedFileName);
  });
});

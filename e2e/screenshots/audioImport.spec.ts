import { AUDIO_CONVERSION_PATH } from '@thrum/core/api';
import { expect, test } from '../support/fixtures';
import {
  createHeartbeatFile,
  pickFile,
  shareFiles,
  startVisit,
  TEST_M4A_PATH,
} from '../support/recordingSteps';
import { seedPatient } from '../support/seedRecords';

const WAV_FILE = createHeartbeatFile({ preset: 'moderate', durationSec: 15 });
const PDF_FILE = { name: 'Report.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') };

test.beforeEach(async ({ phone, vet }) => {
  await seedPatient(vet, { breed: 'Cavalier', practiceId: '10517' });
  await phone.launchApp(vet);
});

test('a share', async ({ phone }) => {
  await shareFiles(phone, [
    { ...WAV_FILE, name: 'Rex mitral.wav' },
    {
      ...WAV_FILE,
      name: 'Stethoscope_recording_2027-01-08_09-31-07_left_apex_second_attempt.wav',
      buffer: WAV_FILE.buffer.subarray(0, 0.6 * WAV_FILE.buffer.length),
    },
    PDF_FILE,
  ]);
  await expect(phone.getText('File 1 of 3')).toBeVisible();
  await phone.captureScreenshots('import-share');

  await phone.tapButton('Choose the dog');
  await phone.tapButton(/^Rex/);
  await phone.tapButton('Import as mitral');
  await phone.selectOption('Mitral, recorded');
  await phone.captureScreenshots('import-recorded-site');

  await phone.tapButton('Discard');
  await phone.captureScreenshots('import-discard');
});

test('the picker', async ({ phone }) => {
  await startVisit(phone);
  await pickFile(phone, PDF_FILE);
  await expect(phone.getText(/This is a PDF file/)).toBeVisible();
  await phone.captureScreenshots('import-refused');

  await phone.setControl('Airplane mode', 'on');
  await pickFile(phone, TEST_M4A_PATH, 'Choose another file');
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.captureScreenshots('import-offline');

  await phone.tapButton('Finish later');
  await phone.tapButton('Back');
  await phone.captureScreenshots('import-waiting-notice');

  await phone.getText('Open').click();
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getButton('Import as mitral')).toBeVisible();
  await phone.captureScreenshots('import');
});

test('a conversion in progress', async ({ phone }) => {
  await phone.page.route(`**${AUDIO_CONVERSION_PATH}*`, () => {});
  await startVisit(phone);
  await pickFile(phone, TEST_M4A_PATH);
  await expect(phone.getButton('Finish later')).toBeVisible();
  await phone.captureScreenshots('import-converting');
});

import {
  TEST_M4A_PATH,
  createHeartbeatFile,
  pickFile,
  shareFiles,
  startVisit,
  waitForReview,
} from '../support/recordingSteps';
import { expect, test } from '../support/fixtures';
import { seedPatient } from '../support/seedRecords';

test.beforeEach(async ({ phone, vet }) => {
  await seedPatient(vet);
  await phone.launchApp(vet);
});

test('an M4A file picked offline is converted after a restart', async ({ phone }) => {
  await startVisit(phone);
  await phone.setControl('Airplane mode', 'on');
  await pickFile(phone, TEST_M4A_PATH);
  await expect(phone.getText(/will convert it when you’re connected/)).toBeVisible();

  await phone.page.reload();
  await expect(phone.getText('1 file ready')).toBeVisible({ timeout: 60_000 });
  await phone.tapControl(phone.getText('Open'));
  await phone.tapButton('Import as mitral');

  await waitForReview(phone);
  await expect(phone.getText('Imported: aac.m4a')).toBeVisible();
});

test('files shared from another app become one graded visit', async ({ phone }) => {
  await shareFiles(phone, [
    { ...createHeartbeatFile({ preset: 'loud', durationSec: 10 }), name: 'Rex mitral.wav' },
    createHeartbeatFile({ preset: 'normal', durationSec: 10 }),
  ]);

  await phone.tapButton('Choose the dog');
  await phone.tapButton(/^Rex/);
  await phone.tapButton('Import as mitral');
  await expect(phone.getText('File 2 of 2')).toBeVisible();
  await phone.selectOption('Aortic');
  await phone.tapButton('Import as aortic');

  await expect(phone.getText(/Mitral regurgitation/).first()).toBeVisible();
});

import { expect, test } from '../support/fixtures';
import {
  connectStethoscope,
  createHeartbeatFile,
  pickFile,
  setRecordingLength,
  startVisit,
  waitForReview,
} from '../support/recordingSteps';
import { seedPatient } from '../support/seedRecords';

/** Time for the live trace to fill its card. */
const TRACE_FILL_MS = 3000;

test.beforeEach(async ({ phone, vet }) => {
  await seedPatient(vet, { breed: 'Cavalier' });
  await phone.launchApp(vet);
  await startVisit(phone);
});

test('pairing', async ({ phone }) => {
  await phone.tapButton('Choose input');
  await expect(phone.getText('Not connected')).toBeVisible();
  await phone.captureScreenshots('pairing-disconnected');

  await phone.selectOption(/Simulated stethoscope/);
  await expect(phone.getText('Connected')).toBeVisible();
  await phone.captureScreenshots('pairing');

  await phone.setControl('Bluetooth', 'off');
  await phone.captureScreenshots('pairing-bluetooth-off');

  await phone.setControl('Bluetooth access', 'denied');
  await phone.captureScreenshots('pairing-bluetooth-denied');

  await phone.tapButton('Done');
  await phone.captureScreenshots('record-disconnected');

  await phone.setControl('Microphone access', 'denied');
  await phone.captureScreenshots('record-microphone-denied');
});

test('capture', async ({ phone }) => {
  await expect(phone.getButton('Connect')).toBeVisible();
  await phone.captureScreenshots('record-first-connection');

  await connectStethoscope(phone);
  await phone.page.waitForTimeout(TRACE_FILL_MS);
  await phone.captureScreenshots('record');

  await phone.tapButton('Record');
  await expect(phone.page.getByLabel(/^(1[0-4]|\d) seconds left$/)).toBeVisible();
  await phone.setControl('Stethoscope', 'disconnected');
  await waitForReview(phone);
  await phone.captureScreenshots('review-interrupted');

  await phone.tapButton('Discard');
  await phone.captureScreenshots('review-discard');

  await phone.setControl('Stethoscope', 'available');
  await phone.getButton('Discard').last().click();
  await phone.tapButton('Record');
  await phone.page.waitForTimeout(TRACE_FILL_MS);
  await phone.captureScreenshots('recording');
});

test('review', async ({ phone }) => {
  await pickFile(phone, createHeartbeatFile({ preset: 'moderate', durationSec: 15 }));
  await phone.tapButton('Import as mitral');
  await waitForReview(phone);
  await phone.page.getByRole('slider', { name: 'Waveform position' }).click();
  await phone.captureScreenshots('review');

  await phone.tapButton('Zoom, Beats');
  await phone.captureScreenshots('review-zoomed-out');

  await phone.tapButton('Play');
  await phone.captureScreenshots('review-playing');
  await phone.tapButton('Pause');

  await phone.tapButton('Mitral, change site');
  await phone.captureScreenshots('review-site');
});

test('full storage', async ({ phone }) => {
  await phone.setControl('Stethoscope', 'disconnected');
  await phone.selectOption('Tricuspid');
  await phone.captureScreenshots('record-no-stethoscope');

  await phone.setControl('Stethoscope', 'available');
  await connectStethoscope(phone);
  await setRecordingLength(phone, 5);
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('ENOSPC: no space left on device');
    };
  });
  await phone.tapButton('Record');
  await expect(phone.getButton('Save again')).toBeVisible();
  await phone.captureScreenshots('record-save-failed');
});

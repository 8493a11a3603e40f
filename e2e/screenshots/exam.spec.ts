import { getRecordingFilePath } from '@thrum/core/records';
import { randomUUID } from 'node:crypto';
import { moveChestpiece, waitForTakeText } from '../support/examSteps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  connectStethoscope,
  createHeartbeatFile,
  recordThreeSeconds,
  setRecordingLength,
  startVisit,
} from '../support/recordingSteps';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { openVisit } from '../support/visitSteps';

const CHARLIE = { name: 'Charlie', practiceId: '10482', breed: 'Cavalier', ownerLabel: 'Whitaker' };
/** Makes the app replace its database at the next launch. */
const DAMAGE_MARKER_PATH = 'database-damaged';
const INTERRUPTED_TAKE_MS = 8000;

async function openListen(phone: Phone): Promise<void> {
  await phone.tapButton('Listen');
  await connectStethoscope(phone);
}

/** Writes into the store of createBrowserFileStore. */
function writeFiles(phone: Phone, bytesByPath: Record<string, number[]>): Promise<void> {
  return phone.page.evaluate(async (files) => {
    const { profile } = JSON.parse(localStorage.getItem('session') ?? '');
    const request = indexedDB.open(`thrum-files-${profile.id}`);
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    for (const [path, bytes] of Object.entries(files)) {
      transaction.objectStore('files').put(new Uint8Array(bytes), path);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, bytesByPath);
}

test('listen', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet, CHARLIE));
  await seedPatient(vet);
  await phone.launchApp(vet);
  await phone.setControl('Chestpiece', 'lifted');
  await openListen(phone);
  await phone.captureScreenshots('listen-waiting');

  await phone.setControl('Chestpiece', 'on the chest');
  await waitForTakeText(phone, 'Heartbeat found');
  await phone.captureScreenshots('listen');

  await phone.tapButton('Record');
  await waitForTakeText(phone, 'Murmur detected');
  await phone.captureScreenshots('listen-result');

  await phone.tapButton('Back');
  await phone.captureScreenshots('listen-not-saved');

  await phone.tapButton('Open');
  await phone.tapButton('Save to a dog');
  await phone.captureScreenshots('listen-choose-dog');

  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Charlie/ })
    .click();
  await phone.captureScreenshots('listen-save');
});

test('listen without a grade', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Listen');
  await expect(phone.getButton('Connect')).toBeVisible();
  await phone.captureScreenshots('listen-first-connection');

  await connectStethoscope(phone);
  await setRecordingLength(phone, 5);
  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton('Record');
  await waitForTakeText(phone, 'Analysis failed');
  await phone.captureScreenshots('listen-result-failed');

  await phone.setControl('Analysis', 'unreadable');
  await phone.setControl('Airplane mode', 'off');
  await phone.tapButton('Retry');
  await expect(phone.getText('Couldn’t read this recording')).toBeVisible();
  await phone.captureScreenshots('listen-result-unreadable');
});

test('listen ended early', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await openListen(phone);
  await recordThreeSeconds(phone);
  await expect(phone.getText('Record at least 5 seconds')).toBeVisible();
  await phone.captureScreenshots('listen-result-too-short');

  await phone.tapButton('Listen again');
  await setRecordingLength(phone, 30);
  await phone.tapButton('Record');
  await phone.page.waitForTimeout(INTERRUPTED_TAKE_MS);
  await phone.setControl('Stethoscope', 'disconnected');
  await waitForTakeText(phone, 'Murmur detected');
  await phone.captureScreenshots('listen-result-interrupted');
});

test('recovered audio', async ({ phone, vet }) => {
  await seedPatient(vet, CHARLIE);
  await phone.launchApp(vet);
  await expect(phone.getButton(/^Charlie/)).toBeVisible();
  await writeFiles(phone, {
    [getRecordingFilePath(randomUUID())]: [
      ...createHeartbeatFile({ preset: 'moderate', durationSec: 6 }).buffer,
    ],
    [DAMAGE_MARKER_PATH]: [],
  });
  await phone.page.reload();
  await expect(phone.getButton('Open')).toBeVisible();
  await phone.captureScreenshots('listen-recovered-notice');

  await phone.tapButton('Open');
  await phone.captureScreenshots('listen-recovered');

  await phone.tapButton('Save to a dog');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Charlie/ })
    .click();
  await phone.captureScreenshots('listen-recovered-save');
});

test('guided exam without the microphone', async ({ phone, vet }) => {
  await seedPatient(vet, CHARLIE);
  await phone.launchApp(vet);
  await startVisit(phone, 'Charlie');
  await phone.tapButton('Guided exam');
  await phone.setControl('Microphone access', 'denied');
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.captureScreenshots('guided-microphone-denied');
});

test('record in a visit', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet, CHARLIE));
  await phone.launchApp(vet);
  await openVisit(phone, 'Charlie');
  await phone.tapButton(/Add a site/);
  await connectStethoscope(phone);
  await phone.selectOption('Mitral, recorded');
  await waitForTakeText(phone, 'Good signal');
  await phone.captureScreenshots('record-in-visit');
});

test('guided exam', async ({ phone, vet }) => {
  test.slow();
  await seedPatient(vet, CHARLIE);
  await phone.launchApp(vet);
  await startVisit(phone, 'Charlie');
  await connectStethoscope(phone);
  await setRecordingLength(phone, 10);
  await phone.setControl('Chestpiece', 'lifted');
  await phone.tapButton('Guided exam');
  await phone.captureScreenshots('guided-place');

  await phone.setControl('Chestpiece', 'on the chest');
  await waitForTakeText(phone, 'Lift the chestpiece');
  await phone.captureScreenshots('guided-lift');

  await phone.setControl('Analysis', 'unreadable');
  await moveChestpiece(phone);
  await waitForTakeText(phone, 'Hold still');
  await phone.captureScreenshots('guided-recording');

  await moveChestpiece(phone);
  await waitForTakeText(phone, 'Hold still');
  await phone.setControl('Stethoscope', 'disconnected');
  await phone.captureScreenshots('guided-disconnected');

  await phone.tapButton('Skip site');
  await phone.captureScreenshots('guided-skipped');

  await phone.tapButton('Skip site');
  await expect(phone.getButton('Retake pulmonic')).toBeVisible();
  await phone.captureScreenshots('guided-retake');
});

import { expect } from '@playwright/test';
import { encodeWav } from '@thrum/core/audio';
import { join } from 'node:path';
import { synthesizeHeartbeat } from '../../dev/src/heartbeat';
import type { Phone } from './Phone';

/** The longest recording, plus time to save it. */
const RECORDING_TIMEOUT_MS = 50_000;

export const TEST_M4A_PATH = join(
  import.meta.dirname,
  '../../analyzer/src/audioFiles/fixtures/aac.m4a',
);

interface AudioFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Goes from Patients to Record. */
export async function startVisit(phone: Phone, patientName = 'Rex'): Promise<void> {
  await phone.tapButton(new RegExp(`^${patientName},`));
  await phone.tapButton('New visit');
}

/** Accepts the input that Record suggests on a phone that has never connected one. */
export async function connectStethoscope(phone: Phone): Promise<void> {
  await phone.tapButton('Connect');
  await expect(phone.getButton('Record')).toBeEnabled();
}

export async function setRecordingLength(
  phone: Phone,
  lengthSec: 5 | 10 | 15 | 20 | 30,
): Promise<void> {
  await phone.tapButton(/^Length/);
  await phone.selectOption(`${lengthSec} s`);
  await phone.tapButton('Save');
}

export function waitForReview(phone: Phone): Promise<void> {
  return expect(phone.page.getByRole('img', { name: 'Phonocardiogram' })).toBeVisible({
    timeout: RECORDING_TIMEOUT_MS,
  });
}

/** Goes from Record to Review recording, letting the recording stop by itself. */
export async function recordToEnd(phone: Phone): Promise<void> {
  await phone.tapButton('Record');
  await waitForReview(phone);
}

/** Needs the default length of 15 s. Stop is pressed in the page, as a round trip can take seconds. */
export async function recordThreeSeconds(phone: Phone): Promise<void> {
  await phone.tapButton('Record');
  await phone.page.waitForFunction(() => {
    const remainingSec = parseInt(document.querySelector('[role=timer]')?.textContent ?? '');
    if (remainingSec <= 12) document.querySelector<HTMLElement>('[aria-label=Stop]')?.click();
    return remainingSec <= 12;
  });
}

export function createHeartbeatFile(options: Parameters<typeof synthesizeHeartbeat>[0]): AudioFile {
  const buffer = Buffer.from(encodeWav(synthesizeHeartbeat(options)));
  return { name: 'rex.wav', mimeType: 'audio/wav', buffer };
}

/** Taps buttonName and answers the file picker with file, or with the file at that path. */
export async function pickFile(
  phone: Phone,
  file: AudioFile | string,
  buttonName = 'Import',
): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton(buttonName),
  ]);
  await chooser.setFiles(file);
}

/** Acts as another app that shares files with Thrum. */
export async function shareFiles(phone: Phone, files: AudioFile[]): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.page.evaluate(() => void window.thrum.shareFiles()),
  ]);
  await chooser.setFiles(files);
}

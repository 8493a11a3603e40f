import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  connectStethoscope,
  createHeartbeatFile,
  pickFile,
  recordThreeSeconds,
  recordToEnd,
  setRecordingLength,
  startVisit,
  waitForReview,
} from '../support/recordingSteps';
import { seedPatient } from '../support/seedRecords';

test.beforeEach(async ({ phone, vet }) => {
  await seedPatient(vet);
  await phone.launchApp(vet);
  await startVisit(phone);
});

async function recordAndAnalyze(phone: Phone, preset: string): Promise<void> {
  await phone.setControl('Heartbeat', preset);
  await setRecordingLength(phone, 5);
  await recordToEnd(phone);
  await phone.tapButton('Analyze');
}

test('acceptance check 3: a 15-second recording opens Review with a waveform and 15 s', async ({
  phone,
}) => {
  await connectStethoscope(phone);

  await recordToEnd(phone);

  await expect(phone.getText('Rex · Mitral · 15 s')).toBeVisible();
  await expect(
    phone.page.getByRole('slider', { name: 'Waveform position' }).locator('canvas'),
  ).toBeVisible();
});

test('acceptance check 4: a 3-second recording cannot be analyzed', async ({ phone }) => {
  await connectStethoscope(phone);

  await recordThreeSeconds(phone);

  await expect(phone.getText('Record at least 5 seconds')).toBeVisible();
  await expect(phone.getButton('Analyze')).toBeDisabled();
});

test('acceptance check 11: a denied microphone shows an explanation and Open Settings', async ({
  phone,
}) => {
  await phone.setControl('Microphone access', 'denied');

  await expect(phone.getText(/Thrum needs it to hear your stethoscope/)).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
});

test('the analyzer tells a loud murmur from a normal heart, and silence is unreadable', async ({
  phone,
}) => {
  test.slow();
  await connectStethoscope(phone);

  await recordAndAnalyze(phone, 'loud');
  await expect(phone.getText('Murmur detected')).toBeVisible();

  await phone.tapButton('Next site');
  await recordAndAnalyze(phone, 'normal');
  await expect(phone.getText('No murmur detected')).toBeVisible();

  await phone.tapButton('Next site');
  await recordAndAnalyze(phone, 'silence');
  await expect(phone.getText(/No sound was recorded/)).toBeVisible();
});

test('an imported 44.1 kHz file is scrubbed, played and graded at the chosen site', async ({
  phone,
}) => {
  await pickFile(
    phone,
    createHeartbeatFile({ preset: 'loud', durationSec: 21, sampleRateHz: 44_100 }),
  );
  await expect(phone.getText('Which site is this?')).toBeVisible();
  await phone.selectOption('Tricuspid');
  await phone.tapButton('Import as tricuspid');
  await waitForReview(phone);
  await expect(phone.getText('Imported: rex.wav')).toBeVisible();

  const scrubber = phone.page.getByRole('slider', { name: 'Waveform position' });
  await scrubber.dragTo(scrubber, { sourcePosition: { x: 5, y: 20 }, steps: 4 });
  await expect(scrubber).toHaveAttribute('aria-valuenow', '10');
  await phone.tapButton('Play');
  await expect(scrubber).toHaveAttribute('aria-valuenow', /^1[1-9]$/);

  await phone.tapButton('Analyze');
  await expect(phone.getText('Tricuspid regurgitation')).toBeVisible();
});

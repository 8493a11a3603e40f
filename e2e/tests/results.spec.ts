import { expect, test } from '../support/fixtures';
import {
  createHeartbeatFile,
  pickFile,
  startVisit,
  waitForReview,
} from '../support/recordingSteps';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { openResult, openVisit } from '../support/visitSteps';

async function importRecording(phone, site, preset) {
  await pickFile(phone, createHeartbeatFile({ preset, durationSec: 10 }));
  await phone.tapButton(`Import as ${site}`);
  await waitForReview(phone);
}

async function launchAtReview(phone, vet) {
  await seedPatient(vet);
  await phone.launchApp(vet);
  await startVisit(phone);
  await importRecording(phone, 'mitral', 'loud');
}

function getGrade(phone, name: RegExp) {
  return phone.page.getByRole('img', { name });
}

test('acceptance check 5: Analyze shows a grade, stage, confidence and disclaimer', async ({
  phone,
  vet,
}) => {
  await launchAtReview(phone, vet);

  await phone.tapButton('Analyze');

  await expect(getGrade(phone, /^Grade [34] of 6/)).toBeVisible({ timeout: 20_000 });
  await expect(phone.getText('B2')).toBeVisible();
  await expect(phone.getText(/^\d+% confidence$/)).toBeVisible();
  await expect(phone.getText('Not a diagnosis; confirm with imaging.')).toBeVisible();
});

test('acceptance check 6: Analyze fails in airplane mode and Retry succeeds after reconnecting', async ({
  phone,
  vet,
}) => {
  await launchAtReview(phone, vet);
  await phone.setControl('Airplane mode', 'on');

  await phone.tapButton('Analyze');
  await expect(phone.getText('Analysis failed')).toBeVisible();
  await expect(phone.getText('You’re offline. Reconnect, then retry.')).toBeVisible();

  await phone.setControl('Airplane mode', 'off');
  await phone.tapButton('Retry');
  await expect(phone.getText('Murmur detected')).toBeVisible();
});

test('acceptance check 7: only a vet can mark a visit reviewed', async ({
  phone,
  secondPhone,
  vet,
  nurse,
}) => {
  await seedVisit(nurse, await seedPatient(nurse));

  await secondPhone.launchApp(nurse);
  await openVisit(secondPhone);
  await openResult(secondPhone);
  await expect(secondPhone.getText('Murmur detected')).toBeVisible();
  await expect(secondPhone.getButton('Mark reviewed')).toHaveCount(0);

  await phone.launchApp(vet);
  await openVisit(phone);
  await openResult(phone);
  await phone.tapButton('Mark reviewed');
  await expect(phone.getText('Reviewed by Dr Anna Lee')).toBeVisible();
  await expect
    .poll(async () => (await nurse.pullPage('visits')).rows[0].record?.status)
    .toBe('reviewed');
});

test('an analysis finishes while the next site is recorded', async ({ phone, vet }) => {
  await launchAtReview(phone, vet);
  const interceptedRoutes = [];
  await phone.page.route('**/analysis', (route) => interceptedRoutes.push(route), { times: 1 });

  await phone.tapButton('Analyze');
  await expect(phone.getText('Analyzing the recording')).toBeVisible();
  await phone.tapButton('Next site');
  await importRecording(phone, 'tricuspid', 'normal');
  await interceptedRoutes[0].continue();
  await phone.tapButton('Analyze');
  await phone.tapButton('Visit');

  await expect(phone.getText(/^Loudest at mitral/)).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('New visit')).toBeVisible();
});

test('a corrected thrill gives grade 5 after Analyze again', async ({ phone, vet }) => {
  await launchAtReview(phone, vet);
  await phone.tapButton('Analyze');
  await expect(phone.getText('Murmur detected')).toBeVisible();

  await phone.tapButton(/^Edit recording/);
  await phone.selectOption('Palpable');
  await phone.tapButton('Save recording');
  await phone.tapButton('Analyze again');

  await expect(getGrade(phone, /^Grade 5 of 6/)).toBeVisible();
});

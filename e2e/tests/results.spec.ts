import { expect, test } from '../support/fixtures';
import {
  createHeartbeatFile,
  pickFile,
  startVisit,
  waitForReview,
} from '../support/recordingSteps';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { openResult, openVisit, selectAnswer, signVisit } from '../support/visitSteps';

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
  await expect(phone.getText(/^\d+% confidence in the grade$/)).toBeVisible();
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
  await signVisit(phone);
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
  await expect.poll(() => interceptedRoutes.length).toBe(1);
  await phone.tapButton('Next site');
  await importRecording(phone, 'pulmonic', 'normal');
  await interceptedRoutes[0].continue();
  await phone.tapButton('Analyze');
  await phone.tapButton('Visit');

  await expect(phone.getText(/^Loudest at mitral/)).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('New visit')).toBeVisible();
});

test('a thrill entered offline raises the grade to 5 at once', async ({ phone, vet }) => {
  await launchAtReview(phone, vet);
  await phone.tapButton('Analyze');
  await expect(phone.getText('Murmur detected')).toBeVisible();
  await phone.setControl('Airplane mode', 'on');

  await phone.tapButton(/^Exam findings/);
  await selectAnswer(phone, 'Thrill', 'Yes');
  await selectAnswer(phone, 'Thrill at mitral', 'Palpable');
  await phone.tapButton('Save findings');

  await expect(getGrade(phone, /^Grade 5 of 6/)).toBeVisible();
});

test('a grade by ear that is signed offline reaches the server', async ({ phone, vet }) => {
  await launchAtReview(phone, vet);
  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton('Analyze');

  await phone.tapButton('Grade by ear');
  await phone.selectOption(/Quieter than/);
  await phone.tapButton('Save grade');
  await signVisit(phone);
  await phone.tapButton('Visit');
  await phone.setControl('Airplane mode', 'off');

  await expect
    .poll(async () => (await vet.pullPage('visits')).rows[0]?.record)
    .toMatchObject({ status: 'reviewed', signature: { grade: 2, stage: 'B1' } });
});

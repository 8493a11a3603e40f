import { applyOverride, updateAnalysis } from '@thrum/core/clinical';
import { expect, test } from '../support/fixtures';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { openResult, openVisit } from '../support/visitSteps';

async function launchAtResult(phone, member, patientName?: string) {
  await phone.launchApp(member);
  await openVisit(phone, patientName);
  await openResult(phone);
}

async function captureResult(phone, name) {
  await expect(phone.getText('S1').first()).toBeVisible();
  await phone.captureScreenshots(name);
}

test('result, adjusted and reviewed', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet));
  await launchAtResult(phone, vet);
  await captureResult(phone, 'result');

  await phone.tapButton('Play mitral recording');
  await expect(phone.getText('0:01')).toBeVisible();
  await captureResult(phone, 'result-playing');
  await phone.tapButton('Back');
  await openResult(phone);

  await phone.tapButton('Adjust');
  await phone.selectOption(/With a palpable thrill/);
  await phone.captureScreenshots('adjust');
  await phone.getText('Other cause').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('adjust-cause');
  await phone.tapButton('Save adjustment');
  await expect(phone.getText('Clinician-adjusted')).toBeVisible();
  await captureResult(phone, 'result-adjusted');

  await phone.tapButton('Mark reviewed');
  await expect(phone.getText(/^Reviewed by/)).toBeVisible();
  await captureResult(phone, 'result-reviewed');
  await phone.getText(/validated on dogs/).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('result-details');
});

test('result without a murmur, for staff', async ({ phone, nurse }) => {
  const patient = await seedPatient(nurse, { name: 'Bella' });
  await seedVisit(nurse, patient, { recordings: [{ site: 'mitral', preset: 'normal' }] });
  await launchAtResult(phone, nurse, patient.name);
  await captureResult(phone, 'result-no-murmur-staff');
});

test('result with low confidence and no audio', async ({ phone, vet }) => {
  const patient = await seedPatient(vet, {
    name: 'Sir Reginald Fluffington of Wolverhampto',
    weightKg: 32,
  });
  await seedVisit(vet, patient, { recordings: [{ site: 'mitral', preset: 'soft' }] }, (visit) =>
    updateAnalysis(visit, visit.analyses[0].id, { confidence: 0.54 }),
  );
  await phone.launchApp(vet);
  await openVisit(phone, patient.name);
  await phone.setControl('Airplane mode', 'on');
  await openResult(phone);
  await captureResult(phone, 'result-audio-unavailable');

  await phone.setControl('Airplane mode', 'off');
  await phone.tapButton('Try again');
  await captureResult(phone, 'result-low-confidence');
});

test('result before an analysis', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet), {
    recordings: [
      { site: 'mitral', preset: 'moderate', isAnalyzed: false },
      { site: 'tricuspid', preset: 'soft', durationSec: 3, isAnalyzed: false },
    ],
  });
  await launchAtResult(phone, vet);
  await phone.captureScreenshots('result-not-analyzed');

  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton('Analyze');
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.captureScreenshots('result-failed');
  await phone.tapButton('Back');
  await phone.captureScreenshots('visit-draft');
  await phone.setControl('Airplane mode', 'off');
  await openResult(phone, 'Tricuspid');
  await phone.captureScreenshots('result-too-short');

  await phone.tapButton('Back');
  await openResult(phone);
  await phone.setControl('Analysis', 'delayed');
  await phone.tapButton('Retry');
  await phone.captureScreenshots('result-pending');
  await expect(phone.getText(/within 20 seconds/)).toBeVisible({ timeout: 30_000 });
  await phone.captureScreenshots('result-timed-out');

  await phone.setControl('Analysis', 'done');
  await phone.tapButton('Retry');
  await expect(phone.getText('82% confidence')).toBeVisible();
  await phone.captureScreenshots('result-without-optional-fields');
});

test('unreadable result', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet), {
    recordings: [{ site: 'mitral', preset: 'noise' }],
  });
  await launchAtResult(phone, vet);
  await phone.captureScreenshots('result-unreadable');

  await phone.tapButton('Grade by ear');
  await phone.captureScreenshots('grade-by-ear');
  await phone.selectOption(/Quieter than/);
  await phone.tapButton('Save adjustment');
  await expect(phone.getText('Graded by ear')).toBeVisible();
  await phone.captureScreenshots('result-graded-by-ear');
});

test('retake of an adjusted result', async ({ phone, vet }) => {
  const recordings = (['soft', 'loud'] as const).map((preset) => ({
    site: 'mitral' as const,
    preset,
  }));
  await seedVisit(vet, await seedPatient(vet), { recordings }, (visit) =>
    applyOverride(visit, visit.analyses[0], {
      findings: { grade: 3, stage: 'B2', etiology: 'mitral_regurgitation' },
      overriddenBy: vet.user.id,
      overriddenAt: visit.date,
    }),
  );
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.captureScreenshots('visit-unconfirmed-retake');
  await openResult(phone);
  await captureResult(phone, 'result-unconfirmed-retake');

  await phone.tapButton('Use this result');
  await phone.tapButton('Back');
  await phone.tapButton(/^Mitral Adjusted/);
  await captureResult(phone, 'result-superseded');
});

test('out-of-date result', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet));
  await launchAtResult(phone, vet);
  await phone.tapButton(/^Edit recording/);
  await phone.selectOption('Palpable');
  await phone.captureScreenshots('edit-recording');

  await phone.tapButton('Save recording');
  await expect(phone.getText('Out of date')).toBeInViewport();
  await captureResult(phone, 'result-out-of-date');
  await phone.tapButton('Back');
  await phone.captureScreenshots('visit-out-of-date');
});

test('result deleted on another phone', async ({ phone, vet, nurse }) => {
  const { id } = await seedVisit(vet, await seedPatient(vet));
  await launchAtResult(phone, vet);
  await nurse.pushChanges('visits', [{ id, baseRevision: 0, record: null }]);
  await phone.setControl('Airplane mode', 'on');
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getText('This visit was deleted')).toBeVisible();
  await phone.captureScreenshots('result-deleted');
});

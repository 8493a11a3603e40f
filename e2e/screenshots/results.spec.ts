import { createDiagnosisFixture } from '@thrum/core/testing';
import { addMember } from '@thrum/server/testing';
import { expect, test } from '../support/fixtures';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { openResult, openVisit, signVisit } from '../support/visitSteps';

async function launchAtResult(phone, member, patientName?: string) {
  await phone.launchApp(member);
  await openVisit(phone, patientName);
  await openResult(phone);
}

async function captureResult(phone, name) {
  await expect(phone.getText('S1').first()).toBeVisible();
  await phone.captureScreenshots(name);
}

/** Stores a visit with one mitral recording, and replaces fields of its analysis. */
function seedResult(member, patient, { preset, heartRateBpm = 110, ...fields }) {
  const plan = { recordings: [{ site: 'mitral' as const, preset }], heartRateBpm };
  return seedVisit(member, patient, plan, (visit) => ({
    ...visit,
    analyses: [{ ...visit.analyses[0], ...fields }],
  }));
}

test('result, adjusted and reviewed', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet, { practiceId: '10517' }));
  await launchAtResult(phone, vet);
  await captureResult(phone, 'result');

  await phone.tapButton('Play mitral recording');
  await expect(phone.getText(/^0:0[1-9]$/)).toBeVisible();
  await captureResult(phone, 'result-playing');
  await phone.tapButton('Back');
  await openResult(phone);

  await phone.tapButton('Adjust');
  await phone.captureScreenshots('adjust');
  await phone.selectOption(/Quieter than/);
  await phone.selectOption('B2');
  await phone.getText('Other cause').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('adjust-cause');
  await phone.tapButton('Save adjustment');
  await expect(phone.getText(/^Adjusted by/)).toBeVisible();
  await captureResult(phone, 'result-adjusted');

  await signVisit(phone);
  await expect(phone.getText(/^Reviewed by/)).toBeVisible();
  await captureResult(phone, 'result-reviewed');
  await phone.getText(/validated on dogs/).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('result-details');
});

test('result decided by two vets', async ({ phone, vet }) => {
  await seedResult(vet, await seedPatient(vet), {
    preset: 'moderate',
    overrideStage: 'B1',
    isOverrideExplicit: true,
  });
  await launchAtResult(phone, await addMember(vet, { role: 'vet', displayName: 'Dr Morgan Hale' }));
  await phone.tapButton('Adjust');
  await phone.selectOption(/Louder than/);
  await phone.tapButton('Save adjustment');
  await expect(phone.getText(/^Adjusted by/)).toBeVisible();
  await phone.getText(/^Stage set by/).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('result-two-vets');
});

test('result without a murmur, for staff', async ({ phone, nurse }) => {
  const patient = await seedPatient(nurse, { name: 'Bella' });
  await seedResult(nurse, patient, { preset: 'normal', confidence: 0.93 });
  await launchAtResult(phone, nurse, patient.name);
  await captureResult(phone, 'result-no-murmur-staff');
});

test('result with a fast, irregular rhythm', async ({ phone, vet }) => {
  const patient = await seedPatient(vet, { name: 'Duke', weightKg: 42 });
  const measurements = { murmurPresent: false, confidence: 0.9, rhythm: 'irregular' };
  await seedResult(vet, patient, { preset: 'normal', heartRateBpm: 190, ...measurements });
  await launchAtResult(phone, vet, patient.name);
  await captureResult(phone, 'result-irregular-rhythm');
});

test('result of a dog with a confirmed stage', async ({ phone, vet }) => {
  const cardiacRecord = [createDiagnosisFixture({ authorId: vet.user.id, testEntryId: null })];
  await seedResult(vet, await seedPatient(vet, { cardiacRecord }), {
    preset: 'soft',
    confidence: 0.8,
  });
  await launchAtResult(phone, vet);
  await captureResult(phone, 'result-confirmed-stage');
});

test('result with low confidence and no audio', async ({ phone, vet }) => {
  const patient = await seedPatient(vet, {
    name: 'Sir Reginald Fluffington of Wolverhampto',
    practiceId: '204871',
    weightKg: 32,
  });
  await seedResult(vet, patient, {
    preset: 'normal',
    confidence: 0.54,
    lowConfidenceReason: 'breathing',
  });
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
  await openResult(phone, 'Tricuspid');
  await phone.captureScreenshots('result-too-short');

  await phone.tapButton('Back');
  await openResult(phone);
  await phone.setControl('Airplane mode', 'off');
  await phone.setControl('Analysis', 'delayed');
  await phone.tapButton('Retry');
  await phone.captureScreenshots('result-pending');
  await expect(phone.getText(/within 20 seconds/)).toBeVisible({ timeout: 30_000 });
  await phone.captureScreenshots('result-timed-out');

  await phone.setControl('Analysis', 'done');
  await phone.tapButton('Retry');
  await expect(phone.getText(/^82% confidence/)).toBeVisible();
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
  await phone.tapButton('Save grade');
  await expect(phone.getText('Graded by ear')).toBeVisible();
  await phone.captureScreenshots('result-graded-by-ear');
});

test('retake of an adjusted result', async ({ phone, vet }) => {
  const recordings = [
    { site: 'mitral', preset: 'soft' },
    { site: 'mitral', preset: 'loud' },
    { site: 'aortic', preset: 'normal' },
  ] as const;
  await seedVisit(vet, await seedPatient(vet), { recordings: [...recordings] }, (visit) => {
    const [analysis, ...otherAnalyses] = visit.analyses;
    const decision = { overrideGrade: 1, overriddenBy: vet.user.id, overriddenAt: visit.date };
    return { ...visit, analyses: [{ ...analysis, ...decision }, ...otherAnalyses] };
  });
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.captureScreenshots('visit-pending-retake');
  await phone.tapButton(/Awaits a vet/);
  await captureResult(phone, 'result-pending-retake');

  await phone.tapButton('Use this take');
  await phone.tapButton(/^Change site/);
  await phone.selectOption('Aortic, recorded');
  await phone.captureScreenshots('change-site');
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

import { signVisit } from '@thrum/core/assessment';
import { createDiagnosisFixture } from '@thrum/core/testing';
import { expect, test } from '../support/fixtures';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { openResult, openVisit, selectAnswer } from '../support/visitSteps';

const SIX_MONTHS_MS = 183 * 24 * 3_600_000;

async function seedFollowUp(vet) {
  const patient = await seedPatient(vet, { practiceId: '10517' });
  await seedVisit(vet, patient, {
    date: new Date(Date.now() - SIX_MONTHS_MS).toISOString(),
    weightKg: 8.9,
    recordings: [{ site: 'mitral', preset: 'soft' }],
  });
  await seedVisit(vet, patient, {
    recordings: [
      { site: 'mitral', preset: 'moderate' },
      { site: 'pulmonic', preset: 'normal' },
      { site: 'aortic', preset: 'normal' },
      { site: 'tricuspid', preset: 'soft' },
    ],
  });
}

test('exam findings, review and comparison', async ({ phone, vet }) => {
  await seedFollowUp(vet);
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.tapButton(/^Exam findings/);
  await selectAnswer(phone, 'Thrill', 'Yes');
  await phone.fillField('Today’s weight', '900');
  await phone.tapButton('Save findings');
  await phone.captureScreenshots('exam-findings-errors');

  await phone.fillField('Today’s weight', '9.2');
  await selectAnswer(phone, 'Thrill', 'No');
  await selectAnswer(phone, 'Rhythm', 'Regular');
  await selectAnswer(phone, 'Cough', 'Yes');
  await selectAnswer(phone, 'Fainting', 'No');
  await phone.captureScreenshots('exam-findings');
  await phone.tapButton('Save findings');
  await expect(phone.getText(/9\.2 kg$/)).toBeVisible();
  await phone.getText(/^Loudest at/).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('visit-needs-review');

  await phone.tapButton('Mark reviewed');
  await phone.captureScreenshots('review-visit');
  await phone.tapButton(/^Sign as/);
  await expect(phone.getText(/^Reviewed by/)).toBeVisible();
  await expect(phone.getText(/visit is reviewed$/)).toBeHidden();
  await phone.captureScreenshots('visit');
  await phone.getText(/validated on dogs/).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('visit-details');

  await openResult(phone, 'Tricuspid');
  await expect(phone.getText('S1').first()).toBeVisible();
  await phone.captureScreenshots('result-radiating');
  await phone.tapButton('Back');
  await openResult(phone);
  await phone.tapButton(/^Compare/);
  await expect(phone.getText('S1').first()).toBeVisible();
  await phone.captureScreenshots('compare');
});

test('editing a visit', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet));
  await seedPatient(vet, { name: 'Bella', practiceId: '10482' });
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.tapButton('Edit');
  await phone.captureScreenshots('edit-visit');

  await phone.tapButton(/^Move to another dog/);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Bella/ })
    .click();
  await phone.captureScreenshots('move-visit');
  await phone.tapButton('Cancel');
  await phone.tapButton('Close');
  await phone.tapButton('Delete');
  await phone.captureScreenshots('delete-visit');
});

test('typed text on a deleted visit', async ({ phone, vet, nurse }) => {
  const { id } = await seedVisit(vet, await seedPatient(vet));
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.tapButton('Edit');
  await phone.fillField('Notes', 'Coughs at night, and tires on the stairs since November.');
  await nurse.pushChanges('visits', [{ id, baseRevision: 0, record: null }]);
  await phone.setControl('Airplane mode', 'on');
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getText('What you typed wasn’t saved')).toBeVisible();
  await phone.captureScreenshots('edit-visit-deleted');
});

test('visit with no recording', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet, { weightKg: 38 }), { recordings: [] });
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.captureScreenshots('visit-empty');

  await phone.tapButton('Grade by ear');
  await phone.selectOption(/About as loud/);
  await phone.captureScreenshots('grade-site-by-ear');
  await phone.tapButton('Save grade');
  await expect(phone.getText('Moderate murmur')).toBeVisible();
  await phone.captureScreenshots('visit-graded-by-ear');
});

test('visit signed before its diagnosis', async ({ phone, vet }) => {
  const cardiacRecord = [createDiagnosisFixture({ authorId: vet.user.id, testEntryId: null })];
  const patient = await seedPatient(vet, { cardiacRecord });
  const signing = { signer: vet.user, signedAt: new Date().toISOString() };
  await seedVisit(vet, patient, {}, (visit) =>
    signVisit({ ...patient, cardiacRecord: [] }, visit, [], signing),
  );
  await phone.launchApp(vet);
  await openVisit(phone);
  await expect(phone.getButton('Sign again')).toBeVisible();
  await phone.captureScreenshots('visit-newer-diagnosis');
});

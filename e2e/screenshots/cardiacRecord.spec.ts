import { addToDate, toCalendarDate } from '@thrum/core/assessment';
import {
  createDiagnosisFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createRecheckFixture,
  createTestEntryFixture,
} from '@thrum/core/testing';
import { expect, test } from '../support/fixtures';
import { seedPatient, seedVisit } from '../support/seedRecords';

test('adding entries to the cardiac record', async ({ phone, vet }) => {
  const patient = await seedPatient(vet, { name: 'Charlie', practiceId: '10482' });
  await seedVisit(vet, patient, { date: '2026-06-02T09:00:00.000Z' });
  await phone.launchApp(vet);
  await phone.tapButton(/^Charlie,.*Grade/);

  await phone.tapButton('Add test');
  await phone.captureScreenshots('entry-test-empty');
  await phone.fillField('VHS', '11.4');
  await phone.fillField('VLAS', '3.1');
  await phone.captureScreenshots('entry-test-x-ray');
  await phone.fillField('VLAS', '');
  await phone.fillField('LVIDd', '36');
  await phone.fillField('LA:Ao', '1,82');
  await phone.fillField('Weight', '9.2');
  await phone.captureScreenshots('entry-test-implausible');
  await phone.tapButton(/^Unit: cm/);
  await phone.captureScreenshots('entry-test');
  await phone.page.getByRole('switch').click();
  await phone.selectOption('B2');
  await phone.captureScreenshots('entry-test-confirmation');
  await phone.tapButton('Save and confirm stage B2');

  await phone.tapButton(/^MMVD, stage B2/);
  await phone.tapButton(/Add medication/);
  await phone.fillField('Medicine', 'Pimobendan');
  await phone.fillField('Dose', '2.5 mg twice daily');
  await phone.captureScreenshots('entry-medication');
  await phone.tapButton('Save medication');

  await phone.tapButton(/Add recheck/);
  await phone.selectOption('6 mo');
  await phone.captureScreenshots('entry-recheck');
  await phone.tapButton('Save recheck');

  await phone.tapButton(/Add heart failure/);
  await phone.captureScreenshots('entry-heart-failure');
  await phone.tapButton('Save heart failure');
  await phone.tapButton(/^Current or past heart failure/);
  await phone.tapButton('Retract');
  await phone.captureScreenshots('entry-heart-failure-retract');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Retract' }).click();
  await expect(phone.getText('Retracted')).toBeVisible();
  await phone.captureScreenshots('cardiac-record');

  await phone.tapButton(/Add diagnosis/);
  await phone.captureScreenshots('entry-diagnosis');
  await phone.tapButton(/^Diagnosis,/);
  await phone.captureScreenshots('entry-diagnosis-choice');
});

test('the cardiac record as staff', async ({ phone, vet, nurse }) => {
  const author = { authorId: vet.user.id };
  await seedPatient(vet, {
    cardiacRecord: [
      createTestEntryFixture(author),
      createDiagnosisFixture({ ...author, testEntryId: 'test-1' }),
      createHeartFailureFixture({ ...author, date: '2026-11-02' }),
      createMedicationFixture({ ...author, confirmedBy: null, stopDate: '2030-01-01' }),
      createRecheckFixture(author),
    ],
  });
  await phone.launchApp(nurse);
  await phone.tapButton(/^Rex,/);
  await phone.captureScreenshots('patient-detail-record-only');
  await phone.tapButton(/^MMVD, probable stage C/);
  await phone.captureScreenshots('cardiac-record-staff');
  await phone.tapButton(/^MMVD, stage B2/);
  await phone.captureScreenshots('entry-read-only');
  await phone.tapButton('Back');
  await phone.tapButton(/^Pimobendan/);
  await phone.captureScreenshots('entry-medication-unconfirmed');
});

test('a second diagnosis that calls for an earlier recheck', async ({ phone, vet }) => {
  const now = new Date();
  const entryFields = { authorId: vet.user.id };
  const patient = await seedPatient(vet, {
    cardiacRecord: [
      createDiagnosisFixture({ ...entryFields, stage: 'B1' }),
      createRecheckFixture({
        ...entryFields,
        dueDate: addToDate(toCalendarDate(now), { months: 10 }),
      }),
      createDiagnosisFixture({
        ...entryFields,
        id: 'diagnosis-2',
        diagnosis: 'pulmonic_stenosis',
        stage: null,
        date: toCalendarDate(now),
        createdAt: now.toISOString(),
      }),
    ],
  });
  await seedVisit(vet, patient);
  await phone.launchApp(vet);
  await phone.tapButton(/^Rex,.*Grade/);
  await expect(phone.getText(/Consider a recheck by/)).toBeVisible();
  await phone.captureScreenshots('patient-detail-earlier-recheck');

  await phone.tapButton(/^Today/);
  await phone.captureScreenshots('visit-two-diagnoses');
});

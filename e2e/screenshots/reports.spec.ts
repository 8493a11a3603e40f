import { expect, test } from '../support/fixtures';
import { selectColleagueTemplate, waitForPreview } from '../support/reportSteps';
import { seedClinicRecords, seedPatient, seedVisit } from '../support/seedRecords';
import { openVisit, signVisit } from '../support/visitSteps';

async function openBuilder(phone) {
  await phone.tapButton('Create report');
  await waitForPreview(phone);
}

async function shareReport(phone) {
  await phone.tapButton('Share PDF');
  await phone.tapButton('Close');
}

test('report builder', async ({ phone, vet }) => {
  await seedClinicRecords(vet);
  await phone.launchApp(vet);
  await openVisit(phone);
  await openBuilder(phone);
  await phone.captureScreenshots('report-owner');

  await selectColleagueTemplate(phone);
  await phone.captureScreenshots('report-colleague');

  await phone.tapButton('Preview');
  await phone.captureScreenshots('report-preview');

  await phone.tapButton('Share PDF');
  await expect(phone.getButton('Close')).toBeVisible();
  await phone.captureScreenshots('report-share-sheet');
});

test('report builder offline, failing and out of date', async ({ phone, vet }) => {
  const name = 'Sir Reginald Fluffington of Marlborough';
  await seedVisit(vet, await seedPatient(vet, { name }));
  await phone.launchApp(vet);
  await openVisit(phone, name);
  await phone.setControl('Airplane mode', 'on');
  await openBuilder(phone);
  await phone.captureScreenshots('report-offline-draft');

  await phone.tapButton('Edit summary');
  await phone.fillField('Summary', 'The murmur is a little louder. We will call to book the scan.');
  await phone.captureScreenshots('report-summary');

  await phone.tapButton('Save summary');
  await phone.setControl('Printing', 'fails');
  await phone.tapButton('Share PDF');
  await phone.captureScreenshots('report-print-failure');

  await phone.setControl('Printing', 'works');
  await shareReport(phone);
  await phone.tapButton('Back');
  await signVisit(phone);
  await openBuilder(phone);
  await selectColleagueTemplate(phone);
  await shareReport(phone);
  await phone.tapButton('Back');
  await phone.getButton('Share Owner report').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('report-saved-list');

  await phone.tapButton('Share Owner report');
  await waitForPreview(phone);
  await phone.captureScreenshots('report-check-summary');

  await phone.tapButton('Delete');
  await phone.captureScreenshots('report-delete');
});

test('report builder with an out-of-date analysis', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet));
  await phone.launchApp(vet);
  await openVisit(phone);
  await openBuilder(phone);
  await shareReport(phone);
  await phone.tapButton('Back');
  await phone.tapButton('Edit');
  await phone.fillField('Weight', '24');
  await phone.tapButton('Save visit');
  await phone.tapButton('Share Owner report');
  await waitForPreview(phone);
  await phone.captureScreenshots('report-out-of-date-analysis');
});

test('report builder with a summary typed by staff', async ({ phone, vet, nurse }) => {
  await seedVisit(vet, await seedPatient(vet), {}, (visit) => ({
    ...visit,
    status: 'reviewed',
    reviewedBy: vet.user.id,
    reviewedAt: visit.date,
  }));
  await phone.launchApp(nurse);
  await openVisit(phone);
  await openBuilder(phone);
  await phone.tapButton('Edit summary');
  await phone.fillField('Summary', 'We will call to book the scan.');
  await phone.tapButton('Save summary');
  await phone.captureScreenshots('report-staff-summary');
});

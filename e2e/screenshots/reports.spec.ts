import { createReportText } from '../../dev/src/reports/sampleCases';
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
  await phone.tapButton(/^Charlie,/);
  await phone
    .getButton(/(Reviewed|Needs review), Grade/)
    .first()
    .click();
  await openBuilder(phone);
  await phone.captureScreenshots('report-owner');

  await phone.page.getByRole('switch', { name: 'Disclaimer' }).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('report-owner-options');

  await selectColleagueTemplate(phone);
  await phone.captureScreenshots('report-colleague');

  await phone.tapButton('Preview');
  await phone.captureScreenshots('report-preview');

  await phone.tapButton('Share PDF');
  await expect(phone.getButton('Close')).toBeVisible();
  await phone.captureScreenshots('report-share-sheet');
});

test('report builder offline, failing and with an earlier version', async ({ phone, vet }) => {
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

  await phone.tapButton('Save text');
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
  await phone.captureScreenshots('report-earlier-version');

  await phone.tapButton('Delete');
  await phone.captureScreenshots('report-delete');
});

test('report builder for an incomplete visit', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet), {
    recordings: [
      { site: 'mitral', preset: 'normal' },
      { site: 'aortic', preset: 'noise' },
    ],
  });
  await phone.launchApp(vet);
  await openVisit(phone);
  await openBuilder(phone);
  await phone.captureScreenshots('report-incomplete');
});

test('report builder with text for another result', async ({ phone, vet }) => {
  const text = createReportText('owner-next-steps', 'Come back in a year.');
  await seedVisit(vet, await seedPatient(vet), {}, (visit) => ({
    ...visit,
    reportTexts: [{ ...text, authorId: vet.user.id, resultDigest: 'another result' }],
  }));
  await phone.launchApp(vet);
  await openVisit(phone);
  await openBuilder(phone);
  await phone.captureScreenshots('report-check-text');

  await phone.tapButton('Check next steps');
  await phone.captureScreenshots('report-next-steps');
});

test('report builder showing staff a vet’s text', async ({ phone, vet, nurse }) => {
  const text = createReportText('owner-summary', 'We will scan Rex next week.');
  await seedVisit(vet, await seedPatient(vet), {}, (visit) => ({
    ...visit,
    reportTexts: [{ ...text, authorId: vet.user.id }],
  }));
  await phone.launchApp(nurse);
  await openVisit(phone);
  await openBuilder(phone);
  await phone.tapButton('Edit summary');
  await phone.captureScreenshots('report-vet-text');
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
  await phone.captureScreenshots('report-staff-warning');

  await phone.tapButton('Save text');
  await phone.page.getByText(/Until then the report is a draft/).waitFor();
  await phone.captureScreenshots('report-staff-summary');
});

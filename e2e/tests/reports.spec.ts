import { expect, test } from '../support/fixtures';
import { printPdf, readPdfPages } from '../support/pdf';
import { selectColleagueTemplate } from '../support/reportSteps';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { adjustGrade, openResult, openVisit } from '../support/visitSteps';

/** Opens the file offered by the share sheet, prints it, and returns its page and the PDF's text. */
async function printSharedReport(phone) {
  const popupPromise = phone.page.waitForEvent('popup');
  await phone.tapControl(phone.page.getByRole('link', { name: 'Open to print' }));
  const reportPage = await popupPromise;
  await reportPage.waitForLoadState();
  const pageTexts = await readPdfPages(await printPdf(reportPage));
  return { reportPage, pdfText: pageTexts.join(' ') };
}

test('acceptance check 8: a grade overridden from 3 to 4 is labelled in the Colleague report', async ({
  phone,
  vet,
}) => {
  await seedVisit(vet, await seedPatient(vet), {}, (visit) => ({
    ...visit,
    analyses: [{ ...visit.analyses[0], levineGrade: 3 }],
  }));
  await phone.launchApp(vet);
  await openVisit(phone);
  await openResult(phone);

  await adjustGrade(phone, /Louder than/);
  await phone.tapButton('Back');
  await phone.tapButton('Create report');
  await selectColleagueTemplate(phone);
  await phone.tapButton('Share PDF');

  const { pdfText } = await printSharedReport(phone);
  expect(pdfText).toContain('4/6 Loud, mitral Clinician-adjusted');
  expect(pdfText).toContain('4/6 Loud, systolic Clinician-adjusted from 3/6');
});

test('acceptance check 9: Share opens the share sheet with an Owner PDF that has the graph and disclaimer', async ({
  phone,
  vet,
}) => {
  await seedVisit(vet, await seedPatient(vet, { practiceId: '10517' }));
  await phone.launchApp(vet);
  await openVisit(phone);

  await phone.tapButton('Create report');
  await phone.tapButton('Share PDF');

  const shareSheet = phone.page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText(/Rex-10517-heart-report-\d{4}-\d\d-\d\d\.pdf/);
  const { reportPage, pdfText } = await printSharedReport(phone);
  await expect(reportPage.getByRole('img', { name: 'Heart sound graph' })).toBeVisible();
  expect(pdfText).toContain('A murmur is an extra whoosh in the heartbeat, shown here in amber');
  expect(pdfText).toContain('heartbeat lub dub lub dub murmur murmur');
  expect(pdfText).toContain('Not a diagnosis; confirm with imaging.');
});

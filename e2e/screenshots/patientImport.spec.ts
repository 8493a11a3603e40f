import { expect, test } from '../support/fixtures';
import { seedPatient } from '../support/seedRecords';

const PATIENT_LIST = [
  'Active patients',
  'Patient ID;Pet name;Species;Breed;Sex;DOB;Weight;Client last name',
  '10517;Rex;Canine;;MN;;9,5;Patel',
  '10561;Bella;Canine;Labrador Retriever;Female Spayed;03/09/2022;28,5;Okafor',
  '10562;Tom;Feline;Domestic shorthair;MN;01/02/2019;4,1;Okafor',
  '10563;Juno;Canine;Whippet;F;05/10/2024;;Moreau',
  ...Array.from({ length: 250 }, (_, index) => `${index};Dog ${index};Canine;Pug;M;;8;Smith`),
].join('\r\n');

test('importing patients', async ({ phone, vet }) => {
  async function chooseFile(text) {
    const chooserPromise = phone.page.waitForEvent('filechooser');
    await phone.tapButton('Choose a CSV file');
    const file = { name: 'patients.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
    await (await chooserPromise).setFiles(file);
  }
  await seedPatient(vet, { practiceId: '10517' });
  await phone.launchApp(vet);
  await phone.getButton(/^Rex,/).waitFor();
  await phone.tapButton('Add patient');
  await phone.tapButton('Import');
  await phone.captureScreenshots('patient-import');

  await chooseFile('PK\x03\x04\0\0');
  await expect(phone.getText(/not a CSV file/)).toBeVisible();
  await phone.captureScreenshots('patient-import-error');

  await chooseFile(PATIENT_LIST);
  await expect(phone.getButton('Preview')).toBeVisible();
  await phone.captureScreenshots('patient-import-columns');
  await phone.tapButton(/^Owner/);
  await phone.captureScreenshots('patient-import-column-choice');
  await phone.tapButton('Close');

  await phone.tapButton('Preview');
  await phone.tapButton('Kilograms');
  await expect(phone.getButton(/^Day first/)).toBeVisible();
  await phone.captureScreenshots('patient-import-question');
  await phone.tapButton(/^Day first/);
  await expect(phone.getButton('Import 252 dogs')).toBeVisible();
  await phone.captureScreenshots('patient-import-preview');

  await phone.tapButton('Import 252 dogs');
  await phone.captureScreenshots('patient-import-progress');
  await expect(phone.getText('Import complete')).toBeVisible({ timeout: 60_000 });
  await phone.captureScreenshots('patient-import-done');
});

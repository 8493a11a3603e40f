import { expect, test } from '../support/fixtures';
import { seedPatient } from '../support/seedRecords';

const PATIENT_LIST = [
  'Active patients',
  'Patient ID;Pet name;Species;Breed;Sex;DOB;Weight;Client last name;Deceased',
  '10517;Rex;Canine;;MN;;9,5;Patel;N',
  '10561;Bella;Canine;Labrador Retriever;Female Spayed;03/09/2022;28,5;Okafor;Y',
  '10562;Tom;Feline;Domestic shorthair;MN;01/02/2019;4,1;Okafor;N',
  '10563;Juno;Canine;Whippet;F;05/10/2024;;Moreau;N',
  ...Array.from({ length: 250 }, (_, index) => `${index};Dog ${index};Canine;Pug;M;;8;Smith;N`),
].join('\r\n');

async function chooseFile(phone, text) {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a CSV file');
  const file = { name: 'patients.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await chooserPromise).setFiles(file);
}

test('importing patients with no species', async ({ phone, vet }) => {
  await seedPatient(vet);
  await phone.launchApp(vet);
  await phone.getButton(/^Rex,/).waitFor();
  await phone.tapButton('Add patient');
  await phone.tapButton('Import');
  await chooseFile(phone, 'Name,Weight (kg)\nJuno,12');
  await phone.tapButton('Preview');
  await expect(phone.getButton('Yes, all are dogs')).toBeVisible();
  await phone.captureScreenshots('patient-import-species');
});

test('importing patients', async ({ phone, vet }) => {
  await seedPatient(vet, { practiceId: '10517' });
  await phone.launchApp(vet);
  await phone.getButton(/^Rex,/).waitFor();
  await phone.tapButton('Add patient');
  await phone.tapButton('Import');
  await phone.captureScreenshots('patient-import');

  await chooseFile(phone, 'PK\x03\x04\0\0');
  await expect(phone.getText(/not a CSV file/)).toBeVisible();
  await phone.captureScreenshots('patient-import-error');

  await chooseFile(phone, PATIENT_LIST);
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
  await phone.getText('Species “Feline” is not a dog').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('patient-import-skipped');

  await phone.tapButton('Import 252 dogs');
  await phone.captureScreenshots('patient-import-progress');
  await expect(phone.getText('Import complete')).toBeVisible({ timeout: 60_000 });
  await phone.captureScreenshots('patient-import-done');
});

import { expect, test } from '../support/fixtures';
import { seedPatient, seedVisit } from '../support/seedRecords';
import { openVisit } from '../support/visitSteps';

test('acceptance check 2: adding Rex shows him in the list with no grade', async ({
  phone,
  nurse,
}) => {
  await phone.launchApp(nurse);

  await phone.tapButton('Add patient');
  await phone.fillField('Name', 'Rex');
  await phone.fillField('Breed', 'Cavalier');
  await phone.fillField('Weight', '9');
  await phone.getButton('Save patient').dblclick();
  await expect(phone.getText('9.0 kg')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getButton('Rex, Cavalier, No grade')).toContainText('No grade');
  await expect(phone.getText('1 dog')).toBeVisible();
});

test('acceptance check 10: the trend of a patient with 3 visits has 3 points', async ({
  phone,
  vet,
}) => {
  const rex = await seedPatient(vet);
  for (const [date, preset] of [
    ['2024-07-15T10:00:00.000Z', 'normal'],
    ['2025-01-12T10:00:00.000Z', 'soft'],
    ['2025-07-10T10:00:00.000Z', 'moderate'],
  ] as const) {
    await seedVisit(vet, rex, { date, recordings: [{ site: 'mitral', preset }] });
  }
  await phone.launchApp(vet);

  await phone.tapButton(/^Rex,/);

  await expect(phone.page.getByTestId('grade-point')).toHaveText(['0', /[12]/, /[34]/]);
  await expect(phone.page.getByTestId('weight-point')).toHaveCount(3);
});

test('acceptance check 12: deleting a patient removes it and its audio files', async ({
  phone,
  vet,
}) => {
  const { recordings } = await seedVisit(vet, await seedPatient(vet));
  const [{ id: recordingId, filePath }] = recordings;
  const hasAudioFile = () =>
    phone.page.evaluate(
      ([userId, path]) => window.thrum.services.createFileStore(userId).hasFile(path),
      [vet.user.id, filePath],
    );
  const getServerAudioStatus = async () =>
    (await vet.sendRequest('GET', `/recordings/${recordingId}/audio`)).status;
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.tapButton('Play mitral recording');
  await expect.poll(hasAudioFile).toBe(true);
  await phone.tapButton('Back');

  await phone.tapButton('Edit');
  await phone.tapButton('Delete');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(phone.getText('No patients yet')).toBeVisible();
  expect(await hasAudioFile()).toBe(false);
  await expect.poll(getServerAudioStatus).toBe(404);
});

test('scrolling the patient list loads its later pages', async ({ phone, vet }) => {
  await seedPatient(vet, { name: 'Oldest', createdAt: '2020-01-01T00:00:00.000Z' });
  await Promise.all(
    Array.from({ length: 50 }, (_, index) => seedPatient(vet, { name: `Dog ${index}` })),
  );
  await phone.launchApp(vet);
  await phone.getText('51 dogs').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText('Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

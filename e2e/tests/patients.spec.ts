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
  await expect(phone.getText('Cavalier · 9 kg')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getButton('Rex, Cavalier, No grade')).toContainText('No grade');
  await expect(phone.page.getByRole('radio', { name: 'All, 1' })).toBeVisible();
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
  await phone.tapControl(phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }));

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
  await phone.page.getByRole('radio', { name: 'All, 51' }).waitFor();
  await phone.getButton(/^Dog /).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText('Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('a test result and a stage that a vet confirms reach the server', async ({ phone, vet }) => {
  await seedVisit(vet, await seedPatient(vet));
  await phone.launchApp(vet);
  await phone.tapButton(/^Rex,.*Probable B2/);

  await phone.tapButton('Add test');
  await phone.fillField('LA:Ao', '1,3');
  await phone.tapControl(phone.page.getByRole('switch'));
  await phone.selectOption('B1');
  await phone.tapButton('Save and confirm stage B1');

  await expect(phone.getText('MMVD, stage B1')).toBeVisible();
  await expect
    .poll(async () => (await vet.pullPage('patients')).rows[0].record.cardiacRecord)
    .toMatchObject([
      { kind: 'test', laAo: 1.3 },
      { kind: 'diagnosis', stage: 'B1' },
    ]);
});

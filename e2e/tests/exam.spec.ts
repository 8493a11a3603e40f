import { moveChestpiece, waitForTakeText } from '../support/examSteps';
import { expect, test } from '../support/fixtures';
import { connectStethoscope, setRecordingLength, startVisit } from '../support/recordingSteps';
import { seedPatient } from '../support/seedRecords';

test('a Listen result survives a restart and is saved to a new dog', async ({ phone, vet }) => {
  await seedPatient(vet);
  await phone.launchApp(vet);
  await phone.tapButton('Listen');
  await connectStethoscope(phone);
  await setRecordingLength(phone, 10);
  await phone.tapButton('Record');
  await waitForTakeText(phone, 'Murmur detected');
  // The result is shown before it is stored. A search is answered only after that write.
  await phone.tapButton('Back');
  await phone.page.getByRole('searchbox').fill('Biscuit');
  await phone.getText('No matching dogs').waitFor();

  await phone.page.reload();
  await phone.tapButton('Open');
  await phone.tapButton('Save to a dog');
  await phone.tapButton('New dog');
  await phone.fillField('Name', 'Biscuit');
  await phone.page.getByRole('textbox', { name: /^Weight/ }).fill('9');
  await phone.tapButton('Save patient');
  await phone.tapButton('Save recording');

  await expect(phone.getText('Biscuit · Mitral')).toBeVisible();
  await expect(phone.getText('Mitral regurgitation')).toBeVisible();
});

test('a guided exam advances as the chestpiece moves, and ends on the visit', async ({
  phone,
  vet,
}) => {
  test.slow();
  await seedPatient(vet);
  await phone.launchApp(vet);
  await startVisit(phone);
  await connectStethoscope(phone);
  await setRecordingLength(phone, 5);
  await phone.setControl('Analysis', 'done');

  await phone.tapButton('Guided exam');
  await moveChestpiece(phone);
  await waitForTakeText(phone, 'Guided exam · Site 3 of 4');
  await phone.tapButton('Stop');

  await waitForTakeText(phone, 'Visit');
  for (const siteLabel of ['Mitral', 'Pulmonic']) {
    await expect(phone.getButton(new RegExp(`^${siteLabel}.*Grade 3`))).toBeVisible();
  }
});

import { AuthorizationFlow, createClinic, signUp } from '@thrum/server/testing';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import {
  connectStethoscope,
  recordToEnd,
  setRecordingLength,
  startVisit,
} from '../support/recordingSteps';
import { seedPatient } from '../support/seedRecords';
import { signVisit } from '../support/visitSteps';

test('acceptance check 1: onboarding as Staff leads to an empty Patients screen', async ({
  phone,
}) => {
  await phone.launchApp();
  const popup = await phone.openSignInPage();
  await popup.getByRole('link', { name: /Create/ }).click();
  await popup.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await popup.getByLabel('Password', { exact: true }).fill(randomUUID());
  await popup.getByRole('button', { name: /Create/ }).click();
  await popup.getByRole('link', { name: /Continue|saved/i }).click();

  await phone.fillField('Your name', 'Sam Ortiz');
  await phone.tapControl(phone.page.getByRole('radio', { name: 'Staff' }));
  await phone.fillField('Clinic name', 'Riverside Veterinary Clinic');
  await phone.tapControl(phone.page.getByRole('checkbox'));
  await phone.tapButton('Continue');

  await expect(phone.getText('No patients yet')).toBeVisible();
});

test('reloading Account created shows the same recovery code', async ({ page, serverUrl }) => {
  await page.goto(new AuthorizationFlow(serverUrl).getFormUrl('sign-up'));
  await page.getByLabel('Email').fill(`${randomUUID()}@tierärzte.example`);
  await page.getByLabel('Password', { exact: true }).fill(randomUUID());
  await page.getByRole('button', { name: 'Create account' }).click();
  const recoveryCode = await page.getByRole('code').innerText();

  await page.reload();

  await expect(page.getByRole('code')).toHaveText(recoveryCode);
});

test('an invite code joins a colleague to the clinic', async ({
  phone,
  secondPhone,
  vet,
  serverUrl,
}) => {
  await seedPatient(vet);
  await phone.launchApp(vet);
  for (const name of [
    'Settings',
    /Members and invites/,
    'Invite a colleague',
    'Create invite code',
  ]) {
    await phone.tapButton(name);
  }
  const inviteCode = await phone.getText(/^\w{4}-\w{4}$/).innerText();

  await secondPhone.launchApp(await signUp(serverUrl));
  await secondPhone.fillField('Your name', 'Sam Ortiz');
  await secondPhone.tapButton('Have an invite code?');
  await secondPhone.fillField('Invite code', ` ${inviteCode.toLowerCase()} `);
  await secondPhone.tapControl(secondPhone.page.getByRole('checkbox'));
  await secondPhone.tapButton('Continue');

  await expect(secondPhone.getText('Rex')).toBeVisible();
});

test('a nurse’s recording reaches the vet, and the review returns', async ({
  phone: nursePhone,
  secondPhone: vetPhone,
  vet,
  nurse,
}) => {
  await seedPatient(nurse);
  await nursePhone.launchApp(nurse);
  await startVisit(nursePhone);
  await connectStethoscope(nursePhone);
  await setRecordingLength(nursePhone, 5);
  await recordToEnd(nursePhone);
  await nursePhone.tapButton('Analyze');
  await expect(nursePhone.getText('Murmur detected')).toBeVisible();

  await vetPhone.launchApp(vet);
  await vetPhone.selectOption(/^Needs review/);
  await vetPhone.tapButton(/^Rex,.*Needs review/);
  await vetPhone.tapButton('Play mitral recording');
  await expect(vetPhone.getButton(/^Pause/)).toBeVisible();
  await signVisit(vetPhone);

  await expect(nursePhone.getText(/Reviewed by Dr Anna Lee/)).toBeVisible({ timeout: 40_000 });
});

test('a second account on the phone sees nothing of the first', async ({
  phone,
  vet,
  serverUrl,
}) => {
  await seedPatient(vet);
  await phone.launchApp(vet);
  await expect(phone.getText('Rex')).toBeVisible();
  for (const name of ['Settings', /Sign out/, 'Sign out']) await phone.tapButton(name);

  await phone.signIn((await createClinic(serverUrl)).credentials);

  await expect(phone.getText('No patients yet')).toBeVisible();
});

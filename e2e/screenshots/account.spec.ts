import { signUp } from '@thrum/server/testing';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ phone }) => {
  await phone.launchApp();
  await phone.captureScreenshots('sign-in');
});

test('onboarding', async ({ phone, serverUrl }) => {
  await phone.launchApp(await signUp(serverUrl));
  await phone.tapButton('Continue');
  await phone.captureScreenshots('onboarding-errors');

  await phone.fillField('Your name', 'Dr Anna Lee');
  await phone.fillField('Clinic name', 'Riverside Veterinary Clinic');
  await phone.page.getByRole('radio', { name: 'Veterinarian' }).click();
  await phone.page.getByRole('checkbox').click();
  await phone.captureScreenshots('onboarding');

  await phone.tapButton('Have an invite code?');
  await phone.fillField('Invite code', 'K7M4-92QD');
  await phone.tapButton('Continue');
  await expect(phone.getText(/wrong, used or expired/)).toBeVisible();
  await phone.captureScreenshots('onboarding-invite-refused');
});

test('settings', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.captureScreenshots('settings');

  for (const [rowName, screenshotName, closeLabel] of [
    [/Dr Anna Lee/, 'profile', 'Back'],
    [/About the analysis/, 'about-analysis', 'Back'],
    [/Default length/, 'settings-default-length', 'Close'],
    [/Sign out/, 'settings-sign-out', 'Cancel'],
    [/Delete account/, 'settings-delete-account', 'Cancel'],
  ] as const) {
    await phone.tapButton(rowName);
    await phone.captureScreenshots(screenshotName);
    await phone.tapButton(closeLabel);
  }
});

test('members', async ({ phone, vet, nurse }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Members and invites/);
  await expect(phone.getText(nurse.user.displayName)).toBeVisible();
  await phone.captureScreenshots('members');

  await phone.tapButton('Invite a colleague');
  await phone.captureScreenshots('members-invite');
  await phone.tapButton('Create invite code');
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.captureScreenshots('members-invite-code');
  await phone.tapButton('Done');

  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton(`Remove ${nurse.user.displayName}`);
  await phone.tapButton('Remove');
  await phone.captureScreenshots('members-remove-offline');
});

test('expired session', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await vet.sendRequest('DELETE', '/auth/session');
  await phone.page.reload();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.captureScreenshots('sign-in-expired');
});

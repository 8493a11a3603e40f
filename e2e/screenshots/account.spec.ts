import { createPatientFixture } from '@thrum/core/testing';
import { addMember, signUp } from '@thrum/server/testing';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ phone }) => {
  await phone.launchApp();
  await phone.captureScreenshots('sign-in');
});

test('sign-in failure', async ({ phone, vet }) => {
  await phone.launchApp();
  await phone.setControl('Airplane mode', 'on');
  await phone.signIn(vet.credentials);
  await expect(phone.getButton('Share diagnostics')).toBeVisible();
  await phone.captureScreenshots('sign-in-failed');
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

  await phone.page.getByRole('radio', { name: 'Staff' }).click();
  await phone.fillField('Clinic name', '');
  await phone.fillField('Invite code', '');
  await phone.captureScreenshots('onboarding-staff');

  await phone.fillField('Invite code', 'K7M4-92QD');
  await phone.tapButton('Continue');
  await expect(phone.getText(/wrong, used or expired/)).toBeVisible();
  await phone.captureScreenshots('onboarding-invite-refused');
});

test('removed while signed out', async ({ phone, vet, nurse }) => {
  await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);
  await phone.launchApp();
  await phone.signIn(nurse.credentials);
  await expect(phone.getText(/You were removed from/)).toBeVisible();
  await phone.captureScreenshots('onboarding-removed');
});

test('membership lost in a restore', async ({ phone, nurse }) => {
  await phone.launchApp(nurse);
  const noClinic = {
    displayName: null,
    role: null,
    clinicName: null,
    termsAcceptedAt: null,
    clinicId: null,
  };
  await phone.page.route('**/me', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...nurse.user, ...noClinic } }),
  );
  await phone.page.reload();
  await expect(phone.getText(/lost your membership/)).toBeVisible();
  await phone.captureScreenshots('onboarding-membership-lost');
});

test('settings', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.captureScreenshots('settings');

  for (const [rowName, screenshotName, closeLabel] of [
    [/Dr Anna Lee/, 'profile', 'Back'],
    [/About the analysis/, 'about-analysis', 'Back'],
    [/Default length/, 'settings-default-length', 'Close'],
    [/Change password/, 'settings-change-password', 'Close'],
    [/Sign out/, 'settings-sign-out', 'Cancel'],
    [/Delete account/, 'settings-delete-account', 'Cancel'],
  ] as const) {
    await phone.tapButton(rowName);
    await phone.captureScreenshots(screenshotName);
    await phone.tapButton(closeLabel);
  }
});

test('recovery code', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.getButton(/Delete account/).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('settings-account');

  await phone.tapButton(/New recovery code/);
  await phone.fillField('Current password', 'wrong password');
  await phone.tapButton('Get new code');
  await expect(phone.getText(/isn’t your current password/)).toBeVisible();
  await phone.captureScreenshots('settings-recovery-code-refused');

  await phone.fillField('Current password', vet.credentials.password);
  await phone.tapButton('Get new code');
  await expect(phone.getButton('I’ve saved it')).toBeVisible();
  await phone.captureScreenshots('settings-recovery-code');
});

test('clinic', async ({ phone, secondPhone, vet, nurse }) => {
  const settings = {
    weightUnit: 'lb',
    paperSize: 'letter',
    phone: '(555) 010-0142',
    address: '12 Mill Lane\nPortland, OR 97201',
  };
  await vet.fetchJson('PUT', '/clinic', { settings });
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Pounds/);
  await phone.captureScreenshots('clinic');

  await phone.fillField('Email', 'front desk');
  await phone.tapButton('Save clinic');
  await phone.captureScreenshots('clinic-errors');

  await secondPhone.launchApp(nurse);
  await secondPhone.tapButton('Settings');
  await secondPhone.tapButton(/Pounds/);
  await secondPhone.captureScreenshots('clinic-staff');
});

test('refused clinic changes', async ({ phone, vet }) => {
  const locum = await addMember(vet, { role: 'vet' });
  await phone.launchApp(locum);
  await phone.tapButton('Settings');
  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton(/Kilograms/);
  await phone.fillField('Phone', '020 7946 0000');
  await phone.tapButton('Save clinic');
  await vet.fetchJson('PUT', `/clinic/members/${locum.user.id}`, { role: 'staff' });
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getButton('Dismiss')).toBeVisible();
  await phone.captureScreenshots('settings-changes-refused');
});

test('a replaced clinic setting', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton(/Kilograms/);
  await phone.fillField('Phone', '020 7946 0000');
  await phone.tapButton('Save clinic');
  await vet.fetchJson('PUT', '/clinic', { settings: { phone: '020 7946 0999' } });
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getButton('Use theirs')).toBeVisible();
  await phone.captureScreenshots('settings-value-replaced');
});

test('members', async ({ phone, vet, nurse }) => {
  await addMember(vet, { role: 'vet', displayName: 'Dr Maximiliana Okonkwo-Featherstonehaugh' });
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Members and invites/);
  await phone.tapButton('Invite a colleague');
  await phone.captureScreenshots('members-invite');
  await phone.tapButton('Create invite code');
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.captureScreenshots('members-invite-code');
  await phone.tapButton('Done');
  await expect(phone.getText('Staff invite')).toBeVisible();
  await phone.captureScreenshots('members');

  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton(new RegExp(nurse.user.displayName));
  await phone.captureScreenshots('members-changes');
  await phone.tapButton(/Remove from clinic/);
  await phone.captureScreenshots('members-remove');
  await phone.tapButton('Remove');
  await phone.captureScreenshots('members-remove-offline');
});

test('joining another clinic', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Members and invites/);
  await expect(phone.getButton(/Join another clinic/)).toBeVisible();
  await phone.captureScreenshots('members-alone');
  await phone.tapButton(/Join another clinic/);
  await phone.captureScreenshots('members-join-another');
});

test('activity', async ({ phone, vet, nurse }) => {
  const patient = createPatientFixture();
  const result = await vet.pushRecord('patients', patient);
  const baseRevision = result.outcome === 'accepted' ? result.revision : 0;
  await nurse.pushChanges('patients', [{ id: patient.id, baseRevision, record: null }]);
  await vet.fetchJson('PUT', `/clinic/members/${nurse.user.id}`, { role: 'vet' });
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Activity/);
  await expect(phone.getText(/made Sam Ortiz a veterinarian/)).toBeVisible();
  await phone.captureScreenshots('activity');

  await phone.tapButton('Back');
  await phone.page.route('**/clinic/activity', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { activities: [], nextBefore: null } }),
  );
  await phone.tapButton(/Activity/);
  await expect(phone.getText('No activity yet')).toBeVisible();
  await phone.captureScreenshots('activity-empty');

  await phone.tapButton('Back');
  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton(/Activity/);
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.captureScreenshots('activity-offline');
});

test('expired session', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await vet.sendRequest('DELETE', '/auth/session');
  await phone.page.reload();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.captureScreenshots('sign-in-expired');
});

import { expect, test } from '../support/fixtures';
import { seedSecondOpinion } from '../support/sharingSteps';

test('second opinions', async ({ phone, vet }) => {
  await seedSecondOpinion(vet);
  await phone.launchApp(vet);
  await phone.tapButton(/Charlie/);
  await phone.tapButton(/Today/);
  await phone.tapButton(/Copy as text/);
  await phone.captureScreenshots('visit-copied');
  await phone.tapButton(/Ask for a second opinion/);
  await phone.fillField('Your question', 'Is the tricuspid murmur only radiating?');
  await expect(phone.getButton('Revoke')).toBeVisible();
  await phone.captureScreenshots('second-opinion-question');
  await phone.tapButton('Create link');
  await expect(phone.getButton('Share link')).toBeVisible();
  await phone.captureScreenshots('second-opinion-link');

  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Second opinions/);
  await expect(phone.getButton('Revoke')).toHaveCount(2);
  await phone.captureScreenshots('second-opinions');
  for (const remainingCount of [1, 0]) {
    await phone.getButton('Revoke').first().click();
    await expect(phone.getButton('Revoke')).toHaveCount(remainingCount);
  }
  await phone.captureScreenshots('second-opinions-empty');
});

test('export', async ({ phone, page, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Delete account/);
  await phone.captureScreenshots('export-before-deletion');
  await phone.tapButton('Export the records first');
  await phone.captureScreenshots('export');

  await page.route('**/clinic/export?*', (route) => route.abort(), { times: 1 });
  await phone.tapButton('Export');
  await expect(phone.getText(/The export didn’t finish.*/)).toBeVisible();
  await phone.captureScreenshots('export-failed');
  await phone.tapButton('Export');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText('.zip');
});

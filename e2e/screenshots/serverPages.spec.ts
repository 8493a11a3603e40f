import { readFileSync } from 'node:fs';
import { AuthorizationFlow, generateCredentials } from '@thrum/server/testing';
import { expect, test } from '../support/fixtures';
import { seedSecondOpinion } from '../support/sharingSteps';

const FONT_URL = import.meta
  .resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');

/** The pages use the system font. Inter stands in for a phone's, as it does in the preview. */
const FONT_STYLE = `
  @font-face {
    font-family: Inter;
    font-weight: 100 900;
    src: url(data:font/woff2;base64,${readFileSync(new URL(FONT_URL), 'base64')});
  }
  body { font-family: Inter; }`;

test.use({ bypassCSP: true });

test('server pages', async ({ phone, page, serverUrl }) => {
  const flow = new AuthorizationFlow(serverUrl);
  const { email, password } = generateCredentials();
  async function capturePage(name: string, expectedText: string) {
    await expect(page.getByText(expectedText)).toBeVisible();
    await page.addStyleTag({ content: FONT_STYLE });
    await phone.captureScreenshots(`server-${name}`);
  }
  async function submitCredentials(buttonName: string) {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password').fill(password);
    await phone.tapButton(buttonName);
  }

  await page.goto(flow.getFormUrl('authorize'));
  await capturePage('sign-in', 'Forgot your password?');
  await submitCredentials('Sign in');
  await capturePage('sign-in-refused', 'don’t match');

  await page.getByRole('link', { name: 'Create account' }).click();
  await capturePage('sign-up', 'At least 8 characters');
  await submitCredentials('Create account');
  await capturePage('recovery-code', 'Account created');

  await page.goto(flow.getFormUrl('recover'));
  await phone.tapButton('Reset password');
  await capturePage('recovery-errors', 'Enter your recovery code');

  await page.goto(`${serverUrl}/auth/privacy`);
  await capturePage('privacy', 'What is stored');
  await page.getByRole('link', { name: 'on this website' }).click();
  await capturePage('delete-account', 'This can’t be undone');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await submitCredentials('Delete account');
  await capturePage('account-deleted', 'uninstall Thrum');

  await page.goto(`${serverUrl}/auth/authorize`);
  await capturePage('invalid-link', 'Close this page');
});

test('second-opinion page', async ({ phone, page, vet, serverUrl }) => {
  await page.goto(await seedSecondOpinion(vet));
  await expect(page.getByRole('button', { name: 'Play Mitral' })).toBeEnabled();
  await page.addStyleTag({ content: FONT_STYLE });
  await phone.captureScreenshots('second-opinion');
  await page.getByText('Reply to').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('second-opinion-findings');
  await page.setViewportSize({ width: 1280, height: 1100 });
  await phone.captureScreenshots('second-opinion-desktop');

  await page.goto(`${serverUrl}/opinion/expired`);
  await page.addStyleTag({ content: FONT_STYLE });
  await phone.captureScreenshots('second-opinion-closed');
});

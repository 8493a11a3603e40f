import { expect, test as baseTest, type Page } from '@playwright/test';
import { addMember, createClinic, type TestMember } from '@thrum/server/testing';
import { Phone } from './Phone';

interface Fixtures {
  serverUrl: string;
  /** The creator of a new, empty clinic. */
  vet: TestMember;
  /** A staff member of the vet's clinic. */
  nurse: TestMember;
  phone: Phone;
  secondPhone: Phone;
}

/** Fails the test when the page has an uncaught error. */
async function providePhone(
  page: Page,
  serverUrl: string,
  provide: (phone: Phone) => Promise<void>,
): Promise<void> {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  // Keeps Fast Refresh from reloading a test that runs against Metro.
  await page.context().routeWebSocket(/\/(hot|message)$/, () => {});
  await provide(new Phone(page, serverUrl));
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,
  serverUrl: process.env.SERVER_URL,
  vet: async ({ serverUrl }, provide) => provide(await createClinic(serverUrl)),
  nurse: async ({ vet }, provide) => provide(await addMember(vet)),
  phone: ({ page, serverUrl }, provide) => providePhone(page, serverUrl, provide),
  secondPhone: async ({ browser, serverUrl }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), serverUrl, provide);
    await context.close();
  },
});

export { expect };

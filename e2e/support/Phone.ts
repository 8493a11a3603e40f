import type { Locator, Page } from '@playwright/test';
import type { ApiClient } from '@thrum/server/testing';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

/** Time for a theme change and a Skia redraw before a screenshot. */
const REPAINT_DELAY_MS = 400;

const LAUNCH_TIMEOUT_MS = 60_000;

/** Exceeds the interval within which the app treats two taps at one position as a double tap. */
const MIN_TAP_INTERVAL_MS = 360;

/** Chromium drops a query's change event when a script reads its value before the next frame. */
function resendMediaQueryChanges(): void {
  const createQueryList = window.matchMedia;
  window.matchMedia = (query) => {
    const list = createQueryList(query);
    addEventListener('mediaemulation', () =>
      list.dispatchEvent(new MediaQueryListEvent('change', list)),
    );
    return list;
  };
}

/** Drives the app in one browser context. */
export class Phone {
  private tapInterval = Promise.resolve();

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  /** Starts a fresh installation, signed in as member when one is given. */
  async launchApp(member?: ApiClient): Promise<void> {
    const session = member && {
      token: member.token,
      profile: await member.fetchJson('GET', '/me'),
    };
    await this.page.addInitScript(
      ({ apiUrl, session }) => {
        if (window !== window.top || localStorage.getItem('apiUrl') !== null) return;
        localStorage.setItem('apiUrl', apiUrl);
        if (session) localStorage.setItem('session', JSON.stringify(session));
      },
      { apiUrl: this.serverUrl, session },
    );
    await this.page.addInitScript(resendMediaQueryChanges);
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Taps Sign in and returns the server's page. */
  async openSignInPage(): Promise<Page> {
    const popupPromise = this.page.waitForEvent('popup');
    await this.tapButton('Sign in');
    return popupPromise;
  }

  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    const popup = await this.openSignInPage();
    await popup.getByLabel('Email').fill(email);
    await popup.getByLabel('Password', { exact: true }).fill(password);
    await popup.getByRole('button', { name: 'Sign in' }).click();
  }

  /** A string must equal the whole text. Screens lower in the navigation stack are ignored. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Makes a single tap, however soon it is called after the previous one. */
  async tapControl(control: Locator): Promise<void> {
    await this.tapInterval;
    await control.click();
    this.tapInterval = setTimeout(MIN_TAP_INTERVAL_MS);
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.tapControl(this.getButton(name));
  }

  selectOption(name: string | RegExp): Promise<void> {
    return this.tapControl(this.page.getByRole('radio', { name, exact: true }));
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Selects an option of a control in dev/src/controls/controls.ts. */
  setControl(label: string, option: string): Promise<void> {
    return this.page.evaluate((control) => window.thrum.setControl(control.label, control.option), {
      label,
      option,
    });
  }

  /** Writes NAME-dark.png and NAME-light.png to SCREENSHOT_DIRECTORY. */
  async captureScreenshots(name: string, page = this.page): Promise<void> {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => dispatchEvent(new Event('mediaemulation')));
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({ path: join(outputDirectory, `${name}-${colorScheme}.png`) });
    }
  }
}

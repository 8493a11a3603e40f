import { expect, test } from '../support/fixtures';
import { seedSecondOpinion } from '../support/sharingSteps';

for (const width of [360, 1280]) {
  test.describe(`the second-opinion page at ${width} pixels`, () => {
    test.use({ viewport: { width, height: 800 } });
    test.beforeEach(async ({ page, vet }) => {
      await page.goto(await seedSecondOpinion(vet));
    });

    test('plays a site with no account', async ({ page }) => {
      await page.getByRole('button', { name: 'Play Tricuspid' }).click();

      await expect(page.getByRole('progressbar').last()).not.toHaveJSProperty('value', 0);
    });

    test('needs no sideways scrolling', async ({ page }) => {
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    });
  });
}

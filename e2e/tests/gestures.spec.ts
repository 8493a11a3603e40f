import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function dragFromCenter(target: Locator, offsetX: number, offsetY: number) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
  await mouse.up();
}

test('dragging a sheet closed discards the value dragged on its slider', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.tapButton('Settings');
  await phone.tapButton(/Default length/);
  const slider = phone.page.getByRole('slider');

  await dragFromCenter(slider, 180, 0);
  await expect(slider).toHaveAttribute('aria-valuenow', '30');
  await dragFromCenter(phone.getText('Recording length'), 0, 240);

  await expect(phone.getButton(/Default length/)).toContainText('15 s');
});

import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** Time to find the heartbeat and to record the default length, on a busy machine. */
const TAKE_TIMEOUT_MS = 50_000;

export function waitForTakeText(phone: Phone, text: string | RegExp): Promise<void> {
  return expect(phone.getText(text)).toBeVisible({ timeout: TAKE_TIMEOUT_MS });
}

/** Waits for the guided exam's current take to end, then moves the chestpiece to the next site. */
export async function moveChestpiece(phone: Phone): Promise<void> {
  await waitForTakeText(phone, 'Lift the chestpiece');
  await phone.setControl('Chestpiece', 'lifted');
  await expect(phone.getText('Place the chestpiece')).toBeVisible();
  await phone.setControl('Chestpiece', 'on the chest');
}

import type { SyncChange } from '@thrum/core/api';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  createHeartbeatFile,
  pickFile,
  startVisit,
  waitForReview,
} from '../support/recordingSteps';
import { seedPatient } from '../support/seedRecords';

const LONGEST_NAME = 'Sir Bartholomew Wigglesworth of Aberdeen';

/** Imports a recording without a network and returns to Patients. */
async function recordOffline(phone: Phone, patientName: string): Promise<void> {
  await startVisit(phone, patientName);
  await phone.setControl('Airplane mode', 'on');
  await pickFile(phone, createHeartbeatFile({ preset: 'moderate', durationSec: 6 }));
  await phone.tapButton('Import as mitral');
  await waitForReview(phone);
  await phone.tapButton('Save without analysis');
  await phone.tapButton('Back');
  await expect(phone.getButton('New visit')).toBeVisible();
  await phone.tapButton('Back');
}

test('offline line and rejected changes', async ({ phone, vet }) => {
  await seedPatient(vet);
  await seedPatient(vet, { name: 'Juno', breed: 'Whippet', ownerLabel: 'Moreau' });
  await phone.launchApp(vet);
  await recordOffline(phone, 'Rex');
  await expect(phone.getText('Offline · 1 unsent change')).toBeVisible();
  await phone.captureScreenshots('sync-offline');

  await phone.page.route('**/visits', (route) => {
    const { changes }: { changes: SyncChange<object>[] } = route.request().postDataJSON();
    const invalidChanges = changes.map((change) => ({
      ...change,
      record: { ...change.record, weightKg: 0 },
    }));
    return route.continue({ postData: { changes: invalidChanges } });
  });
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getButton('View')).toBeVisible();
  await phone.captureScreenshots('sync-rejected-notice');

  await phone.tapButton('View');
  await phone.captureScreenshots('sync-rejected-sheet');

  await phone.tapButton('Discard');
  await phone.captureScreenshots('sync-rejected-discard');
});

test('recordings of a deleted dog', async ({ phone, vet }) => {
  const { id } = await seedPatient(vet, { name: LONGEST_NAME });
  await seedPatient(vet);
  await phone.launchApp(vet);
  await recordOffline(phone, LONGEST_NAME);
  await vet.pushChanges('patients', [{ id, baseRevision: 0, record: null }]);
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getButton('Keep 1 recording')).toBeVisible();
  await phone.captureScreenshots('sync-keep-or-discard');

  await phone.tapButton('Discard');
  await phone.captureScreenshots('sync-discard-recordings');

  await phone.tapButton('Cancel');
  await phone.tapButton('Keep 1 recording');
  await expect(phone.getText(LONGEST_NAME)).toBeVisible();
  await phone.captureScreenshots('sync-recordings-kept');
});

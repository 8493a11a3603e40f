import type { SyncChange } from '@thrum/core/api';
import { createMedicationFixture } from '@thrum/core/testing';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  createHeartbeatFile,
  pickFile,
  startVisit,
  waitForReview,
} from '../support/recordingSteps';
import { seedPatient, seedVisit } from '../support/seedRecords';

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

  await phone.page.route('**/visits?*', (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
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

test('conflicting edits', async ({ phone, vet }) => {
  const attribution = { authorName: 'Sam Ortiz', writtenAt: new Date().toISOString() };
  const medication = createMedicationFixture({ authorId: vet.user.id, confirmedBy: vet.user.id });
  const path = ['cardiacRecord', medication.id];
  await seedPatient(vet, {
    cardiacRecord: [medication],
    replacedValues: [
      { ...attribution, id: 'weight', type: 'set', path: ['weightKg'], values: { weightKg: 9.6 } },
      {
        ...attribution,
        id: 'dose',
        type: 'set',
        path: [...path, 'name'],
        values: { name: medication.name, dose: '5 mg twice daily', confirmedByName: '' },
      },
      { ...attribution, id: 'removal', type: 'remove', path, values: medication },
    ],
  });
  await phone.launchApp(vet);
  await phone.tapButton(/^Rex,/);
  await expect(phone.getButton('Compare edits')).toBeVisible();
  await phone.captureScreenshots('sync-conflict-notice');

  await phone.tapButton('Compare edits');
  await phone.captureScreenshots('sync-conflict-sheet');
});

test('a deletion that was not applied', async ({ phone, vet }) => {
  const patient = await seedPatient(vet);
  await phone.launchApp(vet);
  await phone.tapButton(/^Rex,/);
  await phone.setControl('Airplane mode', 'on');
  await phone.tapButton('Edit');
  await phone.tapButton(/^Delete/);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await seedVisit(vet, patient);
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getText('Rex wasn’t deleted')).toBeVisible();
  await phone.captureScreenshots('sync-deletion-refused');

  await phone.tapButton('Delete anyway');
  await phone.captureScreenshots('sync-delete-anyway');
});

test('a wrong clock and an outdated app', async ({ phone, vet }) => {
  await seedPatient(vet);
  await seedPatient(vet, { name: 'Juno', sex: 'unknown' });
  await phone.page.route('**/patients?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace('"unknown"', '"later"'),
    });
  });
  await phone.page.clock.setSystemTime(new Date('2035-03-01T10:15:00'));
  await phone.launchApp(vet);
  await expect(phone.getText('Update Thrum')).toBeVisible();
  await phone.captureScreenshots('sync-clock-and-update');
});

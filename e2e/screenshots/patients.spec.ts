import { expect, test } from '../support/fixtures';
import { seedClinicRecords, seedPatient, seedVisit } from '../support/seedRecords';

test('adding a patient', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await expect(phone.getText('No patients yet')).toBeVisible();
  await phone.captureScreenshots('patients-empty');

  await phone.tapButton('Add patient');
  await phone.fillField('Breed', 'spa');
  await phone.tapButton('Estimate age instead');
  await phone.tapButton('Save patient');
  await phone.captureScreenshots('patient-form-errors');

  await phone.fillField('Name', 'Rex');
  await phone.tapButton('Cavalier King Charles Spaniel');
  await phone.selectOption('Male');
  await phone.page.getByRole('switch').click();
  await phone.fillField('Weight', '9.0');
  await phone.fillField('Owner label', 'Patel');
  await phone.tapButton('Enter date of birth instead');
  await phone.tapButton(/^Date of birth/);
  await phone.fillField('Date', '2017-03-14');
  await phone.captureScreenshots('patient-form-date');
  await phone.tapButton('Done');
  await phone.captureScreenshots('patient-form');

  await phone.tapButton('Back');
  await phone.captureScreenshots('patient-form-unsaved');
  await phone.tapButton('Keep editing');
  await phone.tapButton('Save patient');
  await expect(phone.getText('No visits yet')).toBeVisible();
  await phone.captureScreenshots('patient-detail-empty');

  await phone.tapButton('Back');
  await phone.selectOption(/^Needs review/);
  await phone.captureScreenshots('patients-nothing-to-review');

  await phone.tapButton('Add patient');
  await phone.fillField('Name', 'Rex');
  await phone.fillField('Weight', '9');
  await phone.fillField('Owner label', 'Patel');
  await phone.tapButton('Save patient');
  await expect(phone.getButton('Save anyway')).toBeVisible();
  await phone.captureScreenshots('patient-form-duplicate');

  await phone.tapButton('Cancel');
  await phone.fillField('Name', 'Ant');
  await phone.getButton('Save and add another').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('patient-form-add-another');
  await phone.tapButton('Save and add another');
  await expect(phone.getText('Ant saved')).toBeVisible();
  await phone.captureScreenshots('patient-form-littermate');
});

test('patients of a clinic', async ({ phone, vet }) => {
  await seedClinicRecords(vet);
  await phone.launchApp(vet);
  await expect(phone.getButton(/^Rex,.*Grade/)).toBeVisible();
  await phone.captureScreenshots('patients');

  await phone.selectOption(/^Recheck due/);
  await expect(phone.getText(/^Overdue/)).toBeVisible();
  await phone.captureScreenshots('patients-recheck-due');
  await phone.selectOption(/^Awaiting imaging/);
  await phone.captureScreenshots('patients-awaiting-imaging');
  await phone.selectOption(/^All/);

  for (const [name, scene] of [
    ['Charlie', 'confirmed'],
    ['Pippa', 'probable'],
    ['Duke', 'flagged'],
    ['Coco', 'heart-failure'],
  ]) {
    await phone.tapButton(new RegExp(`^${name},`));
    await expect(phone.getButton('New visit')).toBeVisible();
    await phone.captureScreenshots(`patient-detail-${scene}`);
    await phone.tapButton('Back');
  }

  await phone.tapButton(/^Otto,/);
  await phone.tapButton(/Archive this dog/);
  await phone.selectOption('Moved away');
  await phone.captureScreenshots('patient-archive');
  await phone.tapButton('Archive');
  await phone.getButton('Restore').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('patient-detail-archived');
  await phone.tapButton('Back');
  await phone.selectOption(/^Archived/);
  await phone.captureScreenshots('patients-archived');
  await phone.selectOption(/^All/);

  await phone.page.getByRole('searchbox').fill('Saluki');
  await expect(phone.getText('No matching dogs')).toBeVisible();
  await phone.captureScreenshots('patients-no-match');
  await phone.tapButton('Clear search');

  await phone.tapButton(/^Rex,/);
  await expect(phone.getButton('New visit')).toBeVisible();
  await phone.captureScreenshots('patient-detail');

  await phone.tapButton('Edit');
  await phone.tapButton('Delete');
  await phone.captureScreenshots('patient-delete');
});

test('a patient with long text and many visits', async ({ phone, vet }) => {
  const patient = await seedPatient(vet, {
    name: 'Sir Reginald Fluffington of Wimbledon IV',
    practiceId: 'WIMB-2019-000417-A',
    breed: 'Nova Scotia Duck Tolling Retriever cross',
    ownerLabel: 'Featherstonehaugh-Cholmondeley household',
    sex: 'f',
    birthDate: null,
    estAgeYears: 11,
    weightKg: 21.25,
    notes: 'Nervous on the table; examine on the floor with the owner present. '.repeat(4),
  });
  for (let index = 0; index < 14; index += 1) {
    await seedVisit(vet, patient, {
      date: new Date(Date.UTC(2022, 3 * index, 20)).toISOString(),
      weightKg: 18 + index / 4,
      recordings: [
        {
          site: 'mitral',
          preset: index < 6 ? 'soft' : 'loud',
          durationSec: 6,
          isAnalyzed: index !== 12,
        },
      ],
    });
  }
  await seedVisit(vet, await seedPatient(vet), {
    recordings: [{ site: 'mitral', preset: 'normal' }],
  });
  await seedPatient(vet, { name: 'Bo', breed: '', birthDate: null, ownerLabel: '' });
  await phone.launchApp(vet);
  await expect(phone.getButton(/^Sir Reginald.*Grade/)).toBeVisible();
  await phone.setControl('Airplane mode', 'on');
  await phone.captureScreenshots('patients-long-names-offline');

  await phone.tapButton(/^Rex,/);
  await phone.captureScreenshots('patient-detail-one-visit');
  await phone.tapButton('Back');

  await phone.tapButton(/^Sir Reginald/);
  await phone.captureScreenshots('patient-detail-long-names');
  await phone.getButton('Show earlier').scrollIntoViewIfNeeded();
  await phone.captureScreenshots('patient-detail-many-visits');
});

test('a patient deleted on another phone', async ({ phone, vet, nurse }) => {
  const { id } = await seedPatient(vet);
  await phone.launchApp(vet);
  await phone.tapButton(/^Rex,/);
  await nurse.pushChanges('patients', [{ id, baseRevision: 0, record: null }]);
  await phone.setControl('Airplane mode', 'on');
  await phone.setControl('Airplane mode', 'off');
  await expect(phone.getText('This patient was deleted')).toBeVisible();
  await phone.captureScreenshots('patient-deleted');
});

test('grades with a warning', async ({ phone, vet }) => {
  const patient = await seedPatient(vet);
  await seedVisit(vet, patient, { date: '2025-07-15T09:00:00.000Z' });
  await seedVisit(vet, patient, {
    date: '2026-01-12T09:00:00.000Z',
    recordings: [{ site: 'aortic', preset: 'normal' }],
  });
  await seedVisit(vet, patient, { date: '2026-07-10T09:00:00.000Z' }, (visit) => ({
    ...visit,
    heartFailure: 'current_or_past',
  }));
  await seedVisit(vet, patient, { recordings: [{ site: 'mitral', preset: 'noise' }] });
  await phone.launchApp(vet);
  await expect(phone.getButton(/^Rex,.*Heart failure/)).toBeVisible();
  await phone.captureScreenshots('patients-warnings');

  await phone.tapButton(/^Rex,/);
  await phone.captureScreenshots('patient-detail-warnings');
});

test('a render error', async ({ phone, vet }) => {
  await phone.launchApp(vet);
  await phone.page.evaluate(() => {
    window.thrum.services.DatePicker = () => {
      throw new Error('render failed');
    };
  });
  await phone.tapButton('Add patient');
  await phone.tapButton(/^Date of birth/);
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.captureScreenshots('render-error');
});

test('a failing or blocked database', async ({ phone, vet }) => {
  const setDatabaseFault = (fault) =>
    phone.page.evaluate((value) => sessionStorage.setItem('databaseFault', value), fault);
  await seedPatient(vet);
  await seedPatient(vet, { name: 'Bella' });
  await phone.launchApp();
  await phone.page.evaluate(() => {
    const { databases } = window.thrum.services;
    const { openDatabase } = databases;
    databases.openDatabase = async (userId) => {
      const driver = await openDatabase(userId);
      const executeStatement = async (sql, parameters) => {
        const getFault = () =>
          /^select.* (from|join) "patients"/is.test(sql) && sessionStorage.getItem('databaseFault');
        while (getFault() === 'blocked') await new Promise(requestAnimationFrame);
        if (getFault() === 'error') throw new Error('disk I/O error');
        return driver.executeStatement(sql, parameters);
      };
      return { ...driver, executeStatement };
    };
  });
  await setDatabaseFault('blocked');
  await phone.signIn(vet.credentials);
  await expect(phone.getButton('Add patient')).toBeVisible();
  await phone.captureScreenshots('patients-loading');
  await setDatabaseFault('none');
  await expect(phone.getButton(/^Bella,/)).toBeVisible();

  await setDatabaseFault('error');
  await phone.selectOption(/^Needs review/);
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.captureScreenshots('patients-error');
  await phone.selectOption(/^All/);
  await phone.tapButton(/^Rex,/);
  await phone.captureScreenshots('patient-detail-error');
  await phone.tapButton('Back');

  await setDatabaseFault('blocked');
  await phone.tapButton(/^Bella,/);
  await phone.captureScreenshots('patient-detail-loading');
});

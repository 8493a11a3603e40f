import { createMedicationFixture } from '@thrum/core/testing';
import {
  copyFrozenPhone,
  FROZEN_CLINIC,
  launchFrozenPhone,
  startFrozenServer,
} from '../../../../dev/src/testing/frozenData';

const { visitId } = FROZEN_CLINIC.visits[0];

let server;
let storage;
let patientId;

beforeEach(async () => {
  server = await startFrozenServer();
  storage = copyFrozenPhone();
  [[patientId]] = await runSql('SELECT patient_id FROM visits WHERE id = ?', visitId);
});

function runSql(sql, ...parameters) {
  return storage.driver.executeStatement(sql, parameters);
}

/** Queues a change of the patient as 1.0.0 did. recordSql is the SQL of the changed record. */
function queuePatientChange(recordSql) {
  return runSql(
    `INSERT INTO pending_changes (table_name, record_id, change)
     SELECT 'patients', id, json_object(
       'id', id, 'baseRevision', revision, 'baseRecord', json(record), 'record', ${recordSql},
       'isEmptied', json('false'), 'sentChange', NULL
     ) FROM patients WHERE id = ?`,
    patientId,
  );
}

describe('a phone that pulled a colleague’s new fields with 1.0.0, and is then updated', () => {
  let colleaguePhone;

  /** 1.0.0 stored the row's revision and cursor, and none of the fields that changed. */
  async function storeRevision(tableName, id) {
    const { rows, cursor } = (await colleaguePhone.http.get(`/${tableName}?cursor=0`)).data;
    const { revision } = rows.find((row) => row.id === id);
    await runSql(`UPDATE ${tableName} SET revision = ? WHERE id = ?`, revision, id);
    await runSql('UPDATE sync_cursors SET cursor = ? WHERE table_name = ?', cursor, tableName);
  }

  async function syncBothPhones(phone) {
    await phone.sync.syncRecords();
    await colleaguePhone.sync.syncRecords();
  }

  beforeEach(async () => {
    colleaguePhone = await launchFrozenPhone(server.url, {});
    await colleaguePhone.sync.syncRecords();
    const medication = createMedicationFixture({
      name: 'Pimobendan',
      authorId: FROZEN_CLINIC.vet.id,
      confirmedBy: null,
    });
    await colleaguePhone.patients.updatePatient(patientId, (patient) => ({
      ...patient,
      cardiacRecord: [medication],
    }));
    await colleaguePhone.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      findings: { ...visit.findings, hasCough: true },
    }));
    await colleaguePhone.sync.syncRecords();
    await storeRevision('patients', patientId);
    await storeRevision('visits', visitId);
  });

  it('receives those fields', async () => {
    const phone = await launchFrozenPhone(server.url, storage);

    await phone.sync.syncRecords();

    expect(await phone.visits.getVisitRecords(visitId)).toMatchObject({
      patient: { cardiacRecord: [{ name: 'Pimobendan' }] },
      visit: { findings: { hasCough: true } },
    });
  });

  it('keeps them through edits that precede its first sync', async () => {
    const phone = await launchFrozenPhone(server.url, storage);
    await phone.patients.updatePatient(patientId, { breed: 'Whippet' });
    await phone.visits.updateVisit(visitId, (visit) => ({ ...visit, clinicianNotes: 'Calm' }));

    await syncBothPhones(phone);

    expect(await colleaguePhone.visits.getVisitRecords(visitId)).toMatchObject({
      patient: { breed: 'Whippet', cardiacRecord: [{ name: 'Pimobendan' }] },
      visit: { clinicianNotes: 'Calm', findings: { hasCough: true } },
    });
  });

  it('keeps them through an edit that 1.0.0 queued', async () => {
    await queuePatientChange(`json_set(record, '$.breed', 'Whippet')`);
    const phone = await launchFrozenPhone(server.url, storage);

    await syncBothPhones(phone);

    expect(await colleaguePhone.patients.getPatient(patientId)).toMatchObject({
      breed: 'Whippet',
      cardiacRecord: [{ name: 'Pimobendan' }],
    });
  });
});

describe('a patient’s deletion that 1.0.0 queued', () => {
  let phone;

  beforeEach(async () => {
    await queuePatientChange('NULL');
    await storage.driver.executeScript('PRAGMA foreign_keys = ON');
    await runSql('DELETE FROM patients WHERE id = ?', patientId);
    phone = await launchFrozenPhone(server.url, storage);
    await phone.sync.syncRecords();
  });

  it('asks its author again, with the visits back on the phone', async () => {
    expect(phone.sync.getStatus().refusedDeletions).toMatchObject([{ id: patientId }]);
    expect(await phone.visits.listVisits(patientId)).toHaveLength(2);
  });

  it('applies when it is repeated', async () => {
    await phone.patients.deletePatient(patientId);

    await phone.sync.syncRecords();

    expect(await phone.patients.getPatient(patientId)).toBeNull();
  });
});

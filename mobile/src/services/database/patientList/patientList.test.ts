import { getVisitDate } from '@thrum/core/assessment';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { patientSummaries } from '../schema';

const FIRST_PAGE = { searchText: '', filter: 'all', offset: 0, limit: 20 };
const REVIEW = { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: '2027-01-08T10:00:00.000Z' };
const ARCHIVE = { reason: 'moved_away', date: '2027-01-09' };

let now, database, repository;

beforeEach(async () => {
  now = new Date(2027, 0, 10, 12);
  database = await openTestDatabase({ getNow: () => now });
  repository = database.repositories.patients;
});

function createDog(name, fields) {
  return createPatientFixture({ id: name, name, ...fields });
}

function createDogVisit(patientId, day, fields) {
  const id = `${patientId}-${day}`;
  return createVisitFixture({
    id,
    patientId,
    date: new Date(2027, 0, day, 12).toISOString(),
    recordings: [createRecordingFixture({ id, visitId: id })],
    analyses: [createAnalysisFixture({ id, recordingId: id })],
    ...fields,
  });
}

function createEntry(fields) {
  const author = { authorId: 'user-1', authorName: 'Dr Lee' };
  return {
    id: 'entry-1',
    date: '2026-06-01',
    createdAt: '2026-06-01T10:00:00Z',
    ...author,
    ...fields,
  };
}

function createRecheckDog(name, recheckFields, fields) {
  const recheck = { kind: 'recheck', dueDate: null, plan: '', isAwaitingImaging: false };
  return createDog(name, {
    cardiacRecord: [createEntry({ ...recheck, ...recheckFields })],
    ...fields,
  });
}

function storeRecords(patients, visits) {
  return insertSyncedRecords(database, { patients, visits });
}

async function listNames(query) {
  const { rows } = await repository.listPatients({ ...FIRST_PAGE, ...query });
  return rows.map((row) => row.patient.name);
}

async function getFirstSummary(query) {
  return (await repository.listPatients({ ...FIRST_PAGE, ...query })).rows[0].summary;
}

describe('a row', () => {
  it('has no grade for a patient without visits', async () => {
    await storeRecords([createDog('Rex')]);

    expect(await getFirstSummary()).toMatchObject({
      grade: null,
      lastVisitDate: null,
      isClear: false,
    });
  });

  it('keeps the last grade when the newest visit has none', async () => {
    const visits = [createDogVisit('Rex', 1), createDogVisit('Rex', 2, { analyses: [] })];
    await storeRecords([createDog('Rex')], visits);

    expect(await getFirstSummary()).toMatchObject({
      grade: 3,
      stage: { value: 'B2' },
      gradeDate: getVisitDate(visits[0]),
      lastVisitDate: getVisitDate(visits[1]),
    });
  });
});

describe('the filters', () => {
  it('pages all by last visit or creation, newest first', async () => {
    await storeRecords(
      [
        createDog('Rex', { createdAt: '2020-01-01T00:00:00Z' }),
        createDog('Otto', { createdAt: '2021-01-01T00:00:00Z' }),
        createDog('Juno', { createdAt: '2022-01-01T00:00:00Z' }),
      ],
      [createDogVisit('Rex', 1)],
    );

    const { nextOffset } = await repository.listPatients({ ...FIRST_PAGE, limit: 2 });

    expect(await listNames({ limit: 2 })).toEqual(['Rex', 'Juno']);
    expect(await listNames({ limit: 2, offset: nextOffset })).toEqual(['Otto']);
  });

  it('includes an unanalyzed visit in needsReview', async () => {
    await storeRecords(
      ['Rex', 'Otto', 'Juno'].map((name) => createDog(name)),
      [
        createDogVisit('Rex', 3),
        createDogVisit('Otto', 2, { status: 'draft', analyses: [] }),
        createDogVisit('Juno', 1, REVIEW),
      ],
    );

    expect(await listNames({ filter: 'needsReview' })).toEqual(['Rex', 'Otto']);
  });

  it('orders recheckDue by due date, up to 30 days ahead', async () => {
    await storeRecords([
      createRecheckDog('Day30', { dueDate: '2027-02-09' }),
      createRecheckDog('Day31', { dueDate: '2027-02-10' }),
      createRecheckDog('Today', { dueDate: '2027-01-10' }),
      createRecheckDog('Overdue', { dueDate: '2026-12-01' }),
      createRecheckDog('Archived', { dueDate: '2026-12-01' }, { archive: ARCHIVE }),
    ]);

    expect(await listNames({ filter: 'recheckDue' })).toEqual(['Overdue', 'Today', 'Day30']);
  });

  it('orders awaitingImaging by the longest wait', async () => {
    await storeRecords([
      createRecheckDog('Juno', { isAwaitingImaging: true, date: '2027-01-05' }),
      createRecheckDog('Otto', { isAwaitingImaging: true, date: '2026-11-05' }),
      createRecheckDog('Rex', { isAwaitingImaging: false }),
    ]);

    expect(await listNames({ filter: 'awaitingImaging' })).toEqual(['Otto', 'Juno']);
  });

  it.each([
    [{ filter: 'all' }, ['Rex']],
    [{ filter: 'archived' }, ['Otto']],
    [{ filter: 'all', searchText: 'otto' }, ['Otto']],
  ])('lists an archived dog for %j as %j', async (query, expectedNames) => {
    await storeRecords([createDog('Rex'), createDog('Otto', { archive: ARCHIVE })]);

    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('counts each filter', async () => {
    await storeRecords(
      [
        createDog('Rex'),
        createDog('Otto', { archive: ARCHIVE }),
        createRecheckDog('Juno', { dueDate: '2027-01-09', isAwaitingImaging: true }),
        createRecheckDog('Milo', { dueDate: '2027-01-10' }),
      ],
      [createDogVisit('Rex', 1)],
    );

    expect(await repository.countPatients()).toEqual({
      totalCount: 4,
      overdueCount: 1,
      countByFilter: { all: 3, needsReview: 1, recheckDue: 2, awaitingImaging: 1, archived: 1 },
    });
  });
});

describe('the search', () => {
  it.each([
    ['ZOE', ['Zoë']],
    ['lowchen', ['Zoë']],
    ["soren o'brien", ['Zoë']],
    ['obrien', ['Zoë']],
    ['A-1023', ['Zoë']],
    ['a1023', ['Zoë']],
    ['king-charles', ['Rex']],
    ['  patel   réx ', ['Rex']],
    ['rex lowchen', []],
    ['%', []],
    ['" OR 1 --', []],
  ])('matches %j', async (searchText, expectedNames) => {
    const fields = {
      name: 'Zoë',
      practiceId: 'A-1023',
      breed: 'Löwchen',
      ownerLabel: 'Søren O’Brien',
    };
    await storeRecords([createDog('Rex'), createDog('Zoe', fields)]);

    expect(await listNames({ searchText })).toEqual(expectedNames);
  });
});

describe('a stored summary', () => {
  it('is recomputed after a correction to the dog', async () => {
    await storeRecords([createDog('Rex')], [createDogVisit('Rex', 1)]);
    await listNames();

    await repository.updatePatient('Rex', { birthDate: '2025-12-01' });

    expect((await getFirstSummary()).stage.value).toBe('indeterminate');
  });

  it('is recomputed after its visit is deleted', async () => {
    await storeRecords([createDog('Rex')], [createDogVisit('Rex', 1)]);
    await listNames();

    await database.repositories.visits.deleteVisit('Rex-1');

    expect((await getFirstSummary()).grade).toBeNull();
  });

  it('is recomputed for the dog that a visit was moved from', async () => {
    await storeRecords([createDog('Rex'), createDog('Otto')], [createDogVisit('Rex', 1)]);
    await listNames();

    await database.repositories.visits.moveVisit('Rex-1', 'Otto');

    expect(await listNames({ filter: 'needsReview' })).toEqual(['Otto']);
  });

  it('is recomputed when another rules version stored it', async () => {
    await storeRecords([createDog('Rex')], [createDogVisit('Rex', 1)]);
    await listNames();
    await database.connection.runQuery((orm) =>
      orm.update(patientSummaries).set({ version: '0.1', needsReview: false, summary: {} }),
    );

    expect((await getFirstSummary({ filter: 'needsReview' })).grade).toBe(3);
  });

  describe('of a dog whose medication stops on 12 January', () => {
    beforeEach(async () => {
      const medication = {
        kind: 'medication',
        name: 'Pimobendan',
        dose: '',
        stopDate: '2027-01-12',
      };
      const cardiacRecord = [
        createEntry({ ...medication, confirmedBy: null, confirmedByName: '' }),
      ];
      await storeRecords([createDog('Rex', { cardiacRecord })]);
    });

    it('is recomputed on that date', async () => {
      await listNames();

      now = new Date(2027, 0, 12, 0, 1);

      expect((await getFirstSummary()).flags).toEqual([]);
    });

    it('is recomputed when a clock that was ahead is corrected', async () => {
      now = new Date(2035, 0, 1);
      await listNames();

      now = new Date(2027, 0, 10);

      expect((await getFirstSummary()).flags).toMatchObject([{ code: 'medication' }]);
    });
  });
});

describe('more stale summaries than one batch', () => {
  beforeEach(() => {
    const names = Array.from({ length: 60 }, (_value, index) => `Dog${index}`);
    return storeRecords(
      names.map((name) => createDog(name)),
      names.map((name) => createDogVisit(name, 1)),
    );
  });

  it('gives every listed row a current summary', async () => {
    const { rows } = await repository.listPatients({ ...FIRST_PAGE, limit: 60 });

    expect(rows.map(({ summary }) => summary.grade)).toEqual(Array(60).fill(3));
  });

  it('completes the counts after a write has interrupted the background run', async () => {
    await Promise.all([
      repository.countPatients(),
      repository.updatePatient('Dog0', { name: 'Rex' }),
    ]);

    await expect
      .poll(() => repository.countPatients())
      .toMatchObject({ countByFilter: { needsReview: 60 } });
  });

  it('reports a change once the counts are complete', async () => {
    const changePromise = new Promise((resolve) => database.subscribe(resolve));

    await repository.countPatients();

    expect(await changePromise).toMatchObject({ hasSummaryChange: true });
    expect((await repository.countPatients()).countByFilter.needsReview).toBe(60);
  });
});

describe('findNextVisitToReview', () => {
  beforeEach(() =>
    storeRecords(
      ['Rex', 'Otto', 'Juno'].map((name) => createDog(name)),
      [
        createDogVisit('Rex', 9),
        createDogVisit('Otto', 8, REVIEW),
        createDogVisit('Juno', 7),
        createDogVisit('Juno', 6),
      ],
    ),
  );

  it.each([
    ['Rex-9', 'Juno-6'],
    ['Otto-8', 'Juno-6'],
    ['Juno-6', 'Juno-7'],
  ])('follows %s with %s', async (visitId, expectedVisitId) => {
    expect((await repository.findNextVisitToReview(visitId)).visitId).toBe(expectedVisitId);
  });

  it('continues from the start of the list', async () => {
    await database.repositories.visits.deleteVisit('Juno-6');

    expect(await repository.findNextVisitToReview('Juno-7')).toEqual({
      patientId: 'Rex',
      visitId: 'Rex-9',
    });
  });

  it('returns null when no other visit needs review', async () => {
    await repository.deletePatient('Juno');

    expect(await repository.findNextVisitToReview('Rex-9')).toBeNull();
  });
});

import { createPatientFixture } from '@thrum/core/testing';
import { ne } from 'drizzle-orm';
import { openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { patientSummaries } from '../schema';
import { patientTable } from '../tables/patientTable';

const FIRST_PAGE = { searchText: '', filter: 'all', offset: 0, limit: 5 };
const ARCHIVE = { reason: 'moved_away', date: '2027-01-09' };

describe('a download of 20 patients that more pages follow', () => {
  let database, repository;

  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    database = await openTestDatabase();
    repository = database.repositories.patients;
    await storePage('first', { hasMorePages: true });
  });

  afterEach(async () => {
    await database.close();
    vi.useRealTimers();
  });

  function storePage(name, { hasMorePages, count = 20, fields }) {
    const rows = Array.from({ length: count }, (_value, index) => ({
      revision: 1,
      record: createPatientFixture({ id: `${name}-${index}`, ...fields }),
    }));
    return database.connection.runTransaction((transaction) => {
      transaction.change.hasMorePages = hasMorePages;
      return patientTable.writeRows(transaction, rows);
    }, 'sync');
  }

  function countCurrentSummaries() {
    const isCurrent = ne(patientSummaries.version, '');
    return database.connection.runQuery((orm) => orm.$count(patientSummaries, isCurrent));
  }

  it('stores only the summaries that a query reads', async () => {
    await repository.listPatients(FIRST_PAGE);

    // A page reads one more row than its limit, to find whether another page follows.
    expect(await countCurrentSummaries()).toBe(FIRST_PAGE.limit + 1);
  });

  it('refreshes the other summaries when no page arrives', async () => {
    await repository.listPatients(FIRST_PAGE);
    const changePromise = new Promise((resolve) => database.subscribe(resolve));

    await vi.advanceTimersByTimeAsync(1000);

    expect(await changePromise).toMatchObject({ hasSummaryChange: true });
    expect(await countCurrentSummaries()).toBe(20);
  });

  it('counts the last page at once', async () => {
    await repository.countPatients();

    await storePage('last', { hasMorePages: false, count: 1, fields: { archive: ARCHIVE } });

    expect((await repository.countPatients()).countByFilter.archived).toBe(1);
  });

  it('counts a local edit at once', async () => {
    await repository.countPatients();

    await repository.updatePatient('first-0', { archive: ARCHIVE });

    expect((await repository.countPatients()).countByFilter.archived).toBe(1);
  });

  it('lists the rows when their summaries cannot be stored', async () => {
    await database.connection.runQuery((orm) => orm.run('PRAGMA query_only = ON'));

    const { rows } = await repository.listPatients(FIRST_PAGE);

    expect(rows.map(({ summary }) => summary.grade)).toEqual(Array(FIRST_PAGE.limit).fill(null));
  });
});

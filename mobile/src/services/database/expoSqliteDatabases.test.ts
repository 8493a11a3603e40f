import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { expoSqliteDatabases } from './expoSqliteDatabases';

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn(), deleteDatabaseAsync: vi.fn() }));

describe('expoSqliteDatabases', () => {
  let isOpenByFileName;

  // The native module on both platforms refuses to delete a file that is missing or open.
  beforeEach(() => {
    isOpenByFileName = new Map();
    openDatabaseAsync.mockImplementation(async (fileName) => {
      isOpenByFileName.set(fileName, true);
      return { closeAsync: async () => isOpenByFileName.set(fileName, false) };
    });
    deleteDatabaseAsync.mockImplementation(async (fileName) => {
      if (isOpenByFileName.get(fileName) !== false) throw new Error(`cannot delete ${fileName}`);
      isOpenByFileName.delete(fileName);
    });
  });

  it('deletes only the file of the given user', async () => {
    await (await expoSqliteDatabases.openDatabase('user-1')).close();
    await (await expoSqliteDatabases.openDatabase('user-2')).close();

    await expoSqliteDatabases.deleteDatabase('user-1');

    expect([...isOpenByFileName.keys()]).toEqual(['user-2.db']);
  });

  it('deletes a database that does not exist, as at the first sign-in', async () => {
    await expoSqliteDatabases.deleteDatabase('user-1');

    expect(isOpenByFileName.size).toBe(0);
  });

  it('finalizes a statement that fails', async () => {
    const statement = {
      executeForRawResultAsync: vi.fn().mockRejectedValue(new Error('database or disk is full')),
      finalizeAsync: vi.fn(),
    };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
    const driver = await expoSqliteDatabases.openDatabase('user-1');

    await expect(driver.executeStatement('VACUUM', [])).rejects.toThrow('disk is full');
    expect(statement.finalizeAsync).toHaveBeenCalledOnce();
  });
});

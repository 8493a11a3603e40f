import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { expoSqliteDatabases } from './expoSqliteDatabases';

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn(), deleteDatabaseAsync: vi.fn() }));

describe('expoSqliteDatabases', () => {
  it('opens and deletes a file that is named after the user', async () => {
    await expoSqliteDatabases.openDatabase('user-1');
    await expoSqliteDatabases.deleteDatabase('user-1');

    expect(openDatabaseAsync).toHaveBeenLastCalledWith('user-1.db');
    expect(deleteDatabaseAsync).toHaveBeenLastCalledWith('user-1.db');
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

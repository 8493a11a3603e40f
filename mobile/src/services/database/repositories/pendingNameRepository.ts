import type { Connection, Orm } from '../Connection';
import { nameChangesSchema, type NameChanges } from '../nameChanges';
import type { PendingNameRepository } from '../Repositories';
import { clinic } from '../schema';

async function readPendingNames(orm: Orm): Promise<NameChanges | null> {
  const rows = await orm.select().from(clinic);
  return rows.at(0)?.pendingNames ?? null;
}

export function createPendingNameRepository(connection: Connection): PendingNameRepository {
  return {
    getPendingNames: () => connection.runQuery(readPendingNames),

    addPendingNames: (changes) =>
      connection.runTransaction(async ({ orm }) => {
        const storedNames = await readPendingNames(orm);
        const pendingNames = nameChangesSchema.parse({ ...storedNames, ...changes });
        await orm.update(clinic).set({ pendingNames });
      }),

    clearPendingNames: () =>
      connection.runTransaction(async ({ orm }) => {
        await orm.update(clinic).set({ pendingNames: null });
      }),
  };
}

import type { Connection, Orm } from '../Connection';
import { preferencesSchema, type Preferences } from '../preferences';
import type { PreferenceRepository } from '../Repositories';
import { preferences } from '../schema';

async function readPreferences(orm: Orm): Promise<Preferences> {
  const rows = await orm.select().from(preferences);
  return preferencesSchema.parse(Object.fromEntries(rows.map(({ name, value }) => [name, value])));
}

export function createPreferenceRepository(connection: Connection): PreferenceRepository {
  return {
    getPreferences: () => connection.runQuery(readPreferences),

    updatePreferences: (changedFields) =>
      connection.runTransaction(async ({ orm, change }) => {
        for (const [name, value] of Object.entries(changedFields)) {
          await orm
            .insert(preferences)
            .values({ name, value })
            .onConflictDoUpdate({ target: preferences.name, set: { value } });
        }
        change.hasPreferenceChange = true;
        // An invalid value fails this read, which rolls the transaction back.
        return readPreferences(orm);
      }),
  };
}

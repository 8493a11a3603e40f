import { eq } from 'drizzle-orm';
import type { Connection } from '../Connection';
import type { FormDraftRepository } from '../Repositories';
import { formDrafts } from '../schema';

export function createFormDraftRepository(connection: Connection): FormDraftRepository {
  return {
    getDraft: connection.bindQuery(async (orm, key: string) => {
      const rows = await orm.select().from(formDrafts).where(eq(formDrafts.key, key));
      return rows.at(0)?.draft ?? null;
    }),

    saveDraft: connection.bindTransaction(async ({ orm }, key: string, draft: unknown) => {
      await orm
        .insert(formDrafts)
        .values({ key, draft })
        .onConflictDoUpdate({ target: formDrafts.key, set: { draft } });
    }),

    deleteDraft: connection.bindTransaction(async ({ orm }, key: string) => {
      await orm.delete(formDrafts).where(eq(formDrafts.key, key));
    }),
  };
}

import type { ClinicMember } from '@thrum/core/records';
import { isSameValue } from '@thrum/core/sync';
import { sql } from 'drizzle-orm';
import type { Connection, Orm } from '../Connection';
import type { MemberRepository } from '../Repositories';
import { members } from '../schema';

async function listMembers(orm: Orm): Promise<ClinicMember[]> {
  const insertionOrder = sql`rowid`;
  const rows = await orm.select().from(members).orderBy(insertionOrder);
  return rows.map(({ record }) => record);
}

export function createMemberRepository(connection: Connection): MemberRepository {
  return {
    listMembers: () => connection.runQuery(listMembers),

    replaceMembers: (records) =>
      connection.runTransaction(async ({ orm, change }) => {
        if (isSameValue(await listMembers(orm), records)) return;
        await orm.delete(members);
        for (const record of records) await orm.insert(members).values({ id: record.id, record });
        change.hasMemberChange = true;
      }, 'sync'),
  };
}

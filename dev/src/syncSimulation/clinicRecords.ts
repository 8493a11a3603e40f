import type { Patient, Visit } from '@thrum/core/records';
import type { ApiClient } from '@thrum/server/testing';
import * as schema from '@/services/database/schema';
import type { TestPhone } from '../testing/TestPhone';

/** Both lists are ordered by id. */
export interface ClinicRecords {
  patients: Patient[];
  visits: Visit[];
}

function sortById<TRecord extends { id: string }>(records: TRecord[]): TRecord[] {
  return records.toSorted((firstRecord, secondRecord) =>
    firstRecord.id.localeCompare(secondRecord.id),
  );
}

export async function readPhoneRecords(phone: TestPhone): Promise<ClinicRecords> {
  const rows = await phone.database.connection.runQuery((orm) =>
    orm.select().from(schema.patients),
  );
  const patients = rows.map(({ record }) => record);
  const visits = await Promise.all(patients.map(({ id }) => phone.visits.listVisits(id)));
  return { patients: sortById(patients), visits: sortById(visits.flat()) };
}

/** Reads one page of each resource, which holds everything that a run creates. */
export async function readServerRecords(client: ApiClient): Promise<ClinicRecords> {
  const patients = (await client.pullPage('patients')).rows.flatMap(({ record }) => record ?? []);
  const visits = (await client.pullPage('visits')).rows.flatMap(({ record }) => record ?? []);
  return { patients: sortById(patients), visits: sortById(visits) };
}

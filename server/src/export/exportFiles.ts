import { getPatientAssessment, toCalendarDate } from '@thrum/core/assessment';
import {
  BYTE_ORDER_MARK,
  EXPORT_TABLES,
  formatCsvRows,
  type ExportTable,
} from '@thrum/core/export';
import { getRecordingFilePath, type ClinicMember } from '@thrum/core/records';
import { and, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import { getClinic } from '../clinic/clinics';
import { listFormerMembers, listMembers } from '../clinic/members';
import type { Queryable } from '../database/connection';
import { recordings } from '../database/recordTables';
import { matchesAnyId } from '../sync/syncQueries';
import {
  findDog,
  readDogPages,
  shiftDogToClinicTime,
  shiftToClinicTime,
  type StoredDog,
} from '../visits/readDogs';

/** A recording can be 16 MiB. */
const PAGE_RECORDING_COUNT = 4;

export interface ExportScope {
  database: Queryable;
  clinicId: string;
  patientId?: string;
  utcOffsetMinutes: number;
}

interface ExportFile {
  name: string;
  input: Uint8Array | AsyncIterable<string>;
}

function hasAudio(clinicId: string, dogs?: StoredDog[]): SQL | undefined {
  const visitIds = dogs?.flatMap(({ visits }) => visits.map(({ id }) => id));
  return and(
    eq(recordings.clinicId, clinicId),
    isNotNull(recordings.audio),
    visitIds && matchesAnyId(recordings.visitId, visitIds),
  );
}

async function* streamTable(
  scope: ExportScope,
  table: ExportTable,
  members: ClinicMember[],
): AsyncGenerator<string> {
  const { database, clinicId, patientId, utcOffsetMinutes } = scope;
  const now = new Date(shiftToClinicTime(new Date(), utcOffsetMinutes));
  yield BYTE_ORDER_MARK + formatCsvRows([table.header]);

  for await (const dogs of readDogPages(database, clinicId, patientId)) {
    const audioRows = await database
      .select({ id: recordings.id })
      .from(recordings)
      .where(hasAudio(clinicId, dogs));
    const audioRecordingIds = new Set(audioRows.map(({ id }) => id));
    const rows = dogs.flatMap((dog) => {
      const { patient, visits } = shiftDogToClinicTime(dog, utcOffsetMinutes);
      const assessment = getPatientAssessment(patient, visits, toCalendarDate(now));
      return table.listRows({ patient, assessment, audioRecordingIds, members, now });
    });
    // client-zip takes an empty chunk for the end of the file.
    if (rows.length > 0) yield formatCsvRows(rows);
  }
}

/** Streams one JSON object, with each dog on its own line. */
async function* streamRecords(
  { database, clinicId, patientId }: ExportScope,
  members: ClinicMember[],
): AsyncGenerator<string> {
  const clinic = await getClinic(database, clinicId);
  const header = JSON.stringify({ exportedAt: new Date(), clinic, members });
  yield `${header.slice(0, -1)},"dogs":[`;

  let separator = '\n';
  for await (const dogs of readDogPages(database, clinicId, patientId)) {
    yield separator + dogs.map((dog) => JSON.stringify(dog)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

async function* streamAudioFiles({
  database,
  clinicId,
  patientId,
}: ExportScope): AsyncGenerator<ExportFile> {
  const dog = patientId === undefined ? undefined : await findDog(database, clinicId, patientId);
  if (dog === null) return;

  let lastId = '';
  for (;;) {
    const rows = await database
      .select({ id: recordings.id, audio: recordings.audio })
      .from(recordings)
      .where(and(hasAudio(clinicId, dog && [dog]), gt(recordings.id, lastId)))
      .orderBy(recordings.id)
      .limit(PAGE_RECORDING_COUNT);
    if (rows.length === 0) return;
    for (const { id, audio } of rows) {
      if (audio !== null) yield { name: getRecordingFilePath(id), input: audio };
      lastId = id;
    }
  }
}

/** Yields the files of an export. Each reads the database only as fast as it is consumed. */
export async function* streamExportFiles(scope: ExportScope): AsyncGenerator<ExportFile> {
  const { database, clinicId } = scope;
  const members = [
    ...(await listMembers(database, clinicId)),
    ...(await listFormerMembers(database, clinicId)),
  ];
  for (const table of EXPORT_TABLES)
    yield { name: table.fileName, input: streamTable(scope, table, members) };
  yield { name: 'records.json', input: streamRecords(scope, members) };
  yield* streamAudioFiles(scope);
}

import { patientSchema, visitSchema, type Patient, type Visit } from '@thrum/core/records';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { patients, visits } from '../database/recordTables';
import { matchesAnyId } from '../sync/syncQueries';

const PAGE_PATIENT_COUNT = 25;

export interface StoredDog {
  patient: Patient;
  visits: Visit[];
}

/** Returns the instant whose date and time in this process's zone are those at utcOffsetMinutes. */
export function shiftToClinicTime(instant: string | Date, utcOffsetMinutes: number): string {
  const date = new Date(instant);
  return addMinutes(date, utcOffsetMinutes + date.getTimezoneOffset()).toISOString();
}

/**
 * Core dates a visit in the local time zone, which on a server is not the clinic's. Every instant
 * that core compares with a visit's date is shifted with it, so that their order is kept.
 */
export function shiftDogToClinicTime(dog: StoredDog, utcOffsetMinutes: number): StoredDog {
  const shiftInstant = (instant: string): string => shiftToClinicTime(instant, utcOffsetMinutes);
  const { createdAt, weighedAt, cardiacRecord } = dog.patient;
  return {
    patient: {
      ...dog.patient,
      createdAt: shiftInstant(createdAt),
      weighedAt: weighedAt && shiftInstant(weighedAt),
      cardiacRecord: cardiacRecord.map((entry) => ({
        ...entry,
        createdAt: shiftInstant(entry.createdAt),
        ...(entry.kind === 'heart_failure' && {
          retractedAt: entry.retractedAt && shiftInstant(entry.retractedAt),
        }),
      })),
    },
    visits: dog.visits.map((visit) => {
      const date = shiftInstant(visit.date);
      const visitOffsetMinutes = visit.utcOffsetMinutes ?? utcOffsetMinutes;
      const shiftMinutes = differenceInMinutes(date, visit.date);
      return { ...visit, date, utcOffsetMinutes: visitOffsetMinutes - shiftMinutes };
    }),
  };
}

/** Yields a clinic's dogs, or the one with patientId, in pages. It holds no connection between pages. */
export async function* readDogPages(
  database: Queryable,
  clinicId: string,
  patientId?: string,
): AsyncGenerator<StoredDog[]> {
  let lastId = '';
  for (;;) {
    const patientRows = await database
      .select({ id: patients.id, record: patients.record })
      .from(patients)
      .where(
        and(
          eq(patients.clinicId, clinicId),
          isNotNull(patients.record),
          gt(patients.id, lastId),
          patientId === undefined ? undefined : eq(patients.id, patientId),
        ),
      )
      .orderBy(patients.id)
      .limit(PAGE_PATIENT_COUNT);
    if (patientRows.length === 0) return;

    const patientIds = patientRows.map(({ id }) => id);
    const visitRows = await database
      .select({ patientId: visits.patientId, record: visits.record })
      .from(visits)
      .where(and(eq(visits.clinicId, clinicId), matchesAnyId(visits.patientId, patientIds)));
    yield patientRows.map(({ id, record }) => ({
      patient: patientSchema.parse(record),
      visits: visitRows
        .filter((row) => row.patientId === id)
        .map((row) => visitSchema.parse(row.record)),
    }));
    lastId = patientIds[patientIds.length - 1];
  }
}

export async function findDog(
  database: Queryable,
  clinicId: string,
  patientId: string,
): Promise<StoredDog | null> {
  for await (const [dog] of readDogPages(database, clinicId, patientId)) return dog;
  return null;
}

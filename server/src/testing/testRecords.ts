import type { SyncChange } from '@thrum/core/api';
import type { Patient } from '@thrum/core/records';
import { createPatientFixture, createVisitFixture, WAV_FIXTURE } from '@thrum/core/testing';
import type { ApiClient } from './ApiClient';

/** Stores the patient fixture, visit and its audio. Returns the revision of visit. */
export async function seedVisit(client: ApiClient, visit = createVisitFixture()): Promise<number> {
  await client.pushRecord('patients', createPatientFixture());
  const result = await client.pushRecord('visits', visit);
  if (result.outcome !== 'accepted') {
    throw new Error(`visit ${visit.id} was not accepted: ${JSON.stringify(result)}`);
  }
  for (const recording of visit.recordings) await client.uploadAudio(recording.id, WAV_FIXTURE);
  return result.revision;
}

/** Returns the pushes of changeCount new patients, whose ids are ID_PREFIX-INDEX. */
export function createPatientChanges(
  changeCount: number,
  overrides: Partial<Patient> = {},
  idPrefix = 'patient',
): SyncChange<Patient>[] {
  return Array.from({ length: changeCount }, (_, index) => {
    const id = `${idPrefix}-${index}`;
    return { id, baseRevision: 0, record: createPatientFixture({ ...overrides, id }) };
  });
}

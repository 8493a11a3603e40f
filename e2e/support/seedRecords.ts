import { applySignature } from '@thrum/core/assessment';
import type { Patient, Visit } from '@thrum/core/records';
import { createPatientFixture } from '@thrum/core/testing';
import type { ApiClient } from '@thrum/server/testing';
import { randomUUID } from 'node:crypto';
import {
  createSimulatedVisit,
  uploadVisit,
  type VisitPlan,
} from '../../dev/src/server/createSimulatedVisit';

export { seedClinicRecords } from '../../dev/src/server/seedClinic';

/** Stores a patient, by default Rex, on the server. */
export async function seedPatient(
  member: ApiClient,
  fields: Partial<Patient> = {},
): Promise<Patient> {
  const patient = createPatientFixture({ id: randomUUID(), ...fields });
  await member.pushRecord('patients', patient);
  return patient;
}

/**
 * Stores a visit with synthetic audio and real analyses on the server: by default today's, with a
 * moderate mitral murmur. edit can add an override or a review, which member must have signed.
 */
export async function seedVisit(
  member: ApiClient,
  patient: Patient,
  plan: Partial<VisitPlan> = {},
  edit = (visit: Visit): Visit => visit,
): Promise<Visit> {
  const simulation = await createSimulatedVisit(member, patient, {
    recordings: [{ site: 'mitral', preset: 'moderate' }],
    ...plan,
  });
  const editedVisit = edit(simulation.visit);
  const visit = editedVisit.status === 'reviewed' ? editedVisit : applySignature(editedVisit, null);
  await uploadVisit(member, { ...simulation, visit });
  return visit;
}

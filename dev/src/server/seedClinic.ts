import {
  applyOverride,
  clearReview,
  getAnalysisInputs,
  markVisitReviewed,
  prefillFindings,
} from '@thrum/core/clinical';
import { patientSchema, type Patient, type User, type Visit } from '@thrum/core/records';
import { addMember, createClinic, signIn, type ApiClient } from '@thrum/server/testing';
import { addMinutes } from 'date-fns/addMinutes';
import { sub } from 'date-fns/sub';
import { formatCalendarDate } from '@/formatting/dates';
import { createSimulatedVisit, uploadVisit } from './createSimulatedVisit';
import { SEED_PATIENTS, type SeedPatient, type SeedVisit } from './seedPatients';
import { TEST_LOGINS } from './testLogins';

const REVIEW_DELAY_MINUTES = 8;

function getPastTimestamp(daysAgo: number): string {
  return sub(new Date(), { days: daysAgo, minutes: 2 * REVIEW_DELAY_MINUTES }).toISOString();
}

function applyVetDecisions(
  vetId: string,
  patient: Patient,
  analyzedVisit: Visit,
  { adjustedGrade, isReviewed = true }: SeedVisit,
): Visit {
  const decidedAt = addMinutes(analyzedVisit.date, REVIEW_DELAY_MINUTES).toISOString();
  let visit = analyzedVisit;
  if (adjustedGrade !== undefined) {
    const [analysis] = visit.analyses;
    const findings = prefillFindings(
      analysis,
      adjustedGrade,
      getAnalysisInputs(patient, visit, visit.recordings[0]),
    );
    visit = clearReview(
      applyOverride(visit, analysis, { findings, overriddenBy: vetId, overriddenAt: decidedAt }),
    );
  }
  return isReviewed && visit.status === 'analyzed'
    ? markVisitReviewed(visit, vetId, decidedAt)
    : visit;
}

async function seedPatient(
  vet: ApiClient,
  vetId: string,
  patientId: string,
  { ageMonths, visits, ...fields }: SeedPatient,
): Promise<void> {
  const createdAt = getPastTimestamp(visits.at(0)?.daysAgo ?? 2);
  const patient = patientSchema.parse({
    id: patientId,
    birthDate: formatCalendarDate(sub(new Date(), { months: ageMonths, days: 9 })),
    estAgeYears: null,
    ageEstimatedOn: null,
    notes: '',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });
  await vet.pushRecord('patients', patient);

  for (const [index, seedVisit] of visits.entries()) {
    const { daysAgo, isReviewed, adjustedGrade, ...plan } = seedVisit;
    const simulated = await createSimulatedVisit(vet, patient, {
      ...plan,
      id: `${patientId}-${index}`,
      date: getPastTimestamp(daysAgo),
    });
    const visit = applyVetDecisions(vetId, patient, simulated.visit, seedVisit);
    await uploadVisit(vet, { ...simulated, visit });
  }
}

/** Adds SEED_PATIENTS to the vet's clinic. Ids are deterministic, so a rerun adds only what is missing. */
export async function seedClinicRecords(vet: ApiClient): Promise<void> {
  const { id: vetId, clinicId } = await vet.fetchJson<User>('GET', '/me');
  await Promise.all(
    SEED_PATIENTS.map((patient, index) => seedPatient(vet, vetId, `${clinicId}-${index}`, patient)),
  );
}

/** Seeds a listening server. The staff login is created last, so an interrupted run is resumed. */
export async function seedClinic(serverUrl: string): Promise<void> {
  const staff = await signIn(serverUrl, TEST_LOGINS.staff).catch(() => null);
  const existingVet = await signIn(serverUrl, TEST_LOGINS.vet).catch(() => null);
  if (staff !== null && existingVet !== null) return;

  const vet = existingVet ?? (await createClinic(serverUrl, { credentials: TEST_LOGINS.vet }));
  await seedClinicRecords(vet);
  if (staff === null) await addMember(vet, { credentials: TEST_LOGINS.staff });
}

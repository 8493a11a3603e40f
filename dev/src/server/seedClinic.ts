import {
  applyOverride,
  clearReview,
  getAnalysisInputs,
  markVisitReviewed,
  prefillFindings,
} from '@thrum/core/clinical';
import type { Patient, Visit } from '@thrum/core/records';
import { addMember, createClinic, signIn, type TestMember } from '@thrum/server/testing';
import { addMinutes } from 'date-fns/addMinutes';
import { sub } from 'date-fns/sub';
import { randomUUID } from 'node:crypto';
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
  vet: TestMember,
  { ageMonths, visits, ...fields }: SeedPatient,
): Promise<void> {
  const createdAt = getPastTimestamp(visits.at(0)?.daysAgo ?? 2);
  const patient: Patient = {
    id: randomUUID(),
    birthDate: formatCalendarDate(sub(new Date(), { months: ageMonths, days: 9 })),
    estAgeYears: null,
    ageEstimatedOn: null,
    notes: '',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  await vet.pushRecord('patients', patient);

  for (const seedVisit of visits) {
    const { daysAgo, isReviewed, adjustedGrade, ...plan } = seedVisit;
    const simulated = await createSimulatedVisit(vet, patient, {
      ...plan,
      date: getPastTimestamp(daysAgo),
    });
    const visit = applyVetDecisions(vet.user.id, patient, simulated.visit, seedVisit);
    await uploadVisit(vet, { ...simulated, visit });
  }
}

/** Adds SEED_PATIENTS and their visits to the vet's clinic. */
export async function seedClinicRecords(vet: TestMember): Promise<void> {
  await Promise.all(SEED_PATIENTS.map((patient) => seedPatient(vet, patient)));
}

/** Creates whichever test login is missing on a listening server. Only a new clinic gets records. */
export async function seedClinic(serverUrl: string): Promise<void> {
  const staff = await signIn(serverUrl, TEST_LOGINS.staff).catch(() => null);
  let vet = await signIn(serverUrl, TEST_LOGINS.vet).catch(() => null);
  if (vet === null) {
    const creator = await createClinic(serverUrl, { credentials: TEST_LOGINS.vet });
    await seedClinicRecords(creator);
    vet = creator;
  }
  if (staff === null) await addMember(vet, { credentials: TEST_LOGINS.staff });
}

import { applyVisitEdit, decideResult, signVisit, toCalendarDate } from '@thrum/core/assessment';
import {
  cardiacEntrySchema,
  patientSchema,
  type CardiacEntry,
  type Patient,
  type User,
  type Visit,
} from '@thrum/core/records';
import { addMember, createClinic, signIn, type ApiClient } from '@thrum/server/testing';
import { addMinutes } from 'date-fns/addMinutes';
import { sub } from 'date-fns/sub';
import { createSimulatedVisit, uploadVisit } from './createSimulatedVisit';
import { SEED_PATIENTS, type SeedEntry, type SeedPatient, type SeedVisit } from './seedPatients';
import { TEST_LOGINS } from './testLogins';

const REVIEW_DELAY_MINUTES = 8;

const NO_MEASUREMENTS = {
  weightKg: null,
  laAo: null,
  lviddCm: null,
  vhs: null,
  vlas: null,
  ntProBnpPmolL: null,
};

function getPastTimestamp(daysAgo: number): string {
  return sub(new Date(), { days: daysAgo, minutes: 2 * REVIEW_DELAY_MINUTES }).toISOString();
}

function getPastDate(daysAgo: number): string {
  return toCalendarDate(getPastTimestamp(daysAgo));
}

/** Returns the fields of its kind that seedEntry states, with defaults for the others. */
function getEntryContent(
  { daysAgo, ...seedEntry }: SeedEntry,
  vet: User,
  testEntryId: string | null,
): object {
  switch (seedEntry.kind) {
    case 'test':
      return { ...NO_MEASUREMENTS, note: '', ...seedEntry };
    case 'diagnosis':
      return { ...seedEntry, testEntryId, note: '' };
    case 'heart_failure':
      return { ...seedEntry, status: 'current_or_past', retractedBy: null, retractedAt: null };
    case 'medication':
      return {
        ...seedEntry,
        stopDate: null,
        confirmedBy: vet.id,
        confirmedByName: vet.displayName,
      };
    case 'recheck': {
      const { dueInDays, ...fields } = seedEntry;
      return { isAwaitingImaging: false, ...fields, dueDate: getPastDate(-dueInDays) };
    }
  }
}

function createEntries(seedEntries: SeedEntry[], vet: User): CardiacEntry[] {
  return seedEntries.map((seedEntry, index) => {
    const { daysAgo } = seedEntry;
    const testIndex = seedEntries.findIndex(
      (entry) => entry.kind === 'test' && entry.daysAgo === daysAgo,
    );
    return cardiacEntrySchema.parse({
      id: `entry-${index}`,
      date: getPastDate(daysAgo),
      authorId: vet.id,
      authorName: vet.displayName,
      createdAt: getPastTimestamp(daysAgo),
      ...getEntryContent(seedEntry, vet, testIndex === -1 ? null : `entry-${testIndex}`),
    });
  });
}

function applyVetDecisions(
  vet: User,
  patient: Patient,
  [analyzedVisit, ...earlierVisits]: Visit[],
  { adjustedGrade, isReviewed = true }: SeedVisit,
): Visit {
  const decidedAt = addMinutes(analyzedVisit.date, REVIEW_DELAY_MINUTES).toISOString();
  let visit = analyzedVisit;
  if (adjustedGrade !== undefined) {
    const [{ id: takeId, site }] = visit.recordings;
    const decision = { site, takeId, vetId: vet.id, decidedAt, newId: `${takeId}-grade` };
    visit = applyVisitEdit(
      visit,
      decideResult(visit, { ...decision, changes: { grade: adjustedGrade } }),
    );
  }
  return isReviewed && visit.status === 'analyzed'
    ? signVisit(patient, visit, earlierVisits, { signer: vet, signedAt: decidedAt })
    : visit;
}

async function seedPatient(
  client: ApiClient,
  vet: User,
  patientId: string,
  { ageMonths, visits, entries = [], ...fields }: SeedPatient,
): Promise<void> {
  const createdAt = getPastTimestamp(visits.at(0)?.daysAgo ?? 20);
  const patient = patientSchema.parse({
    id: patientId,
    birthDate: toCalendarDate(sub(new Date(), { months: ageMonths, days: 9 })),
    estAgeYears: null,
    notes: '',
    cardiacRecord: createEntries(entries, vet),
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });
  await client.pushRecord('patients', patient);

  const earlierVisits: Visit[] = [];
  for (const [index, seedVisit] of visits.entries()) {
    const { daysAgo, isReviewed, adjustedGrade, ...plan } = seedVisit;
    const simulation = await createSimulatedVisit(client, patient, {
      ...plan,
      id: `${patientId}-${index}`,
      date: getPastTimestamp(daysAgo),
      isWeightMeasured: plan.weightKg !== undefined,
    });
    const visit = applyVetDecisions(vet, patient, [simulation.visit, ...earlierVisits], seedVisit);
    await uploadVisit(client, { ...simulation, visit });
    earlierVisits.push(visit);
  }
}

/** Adds SEED_PATIENTS to the vet's clinic. Ids are deterministic, so a rerun adds only what is missing. */
export async function seedClinicRecords(client: ApiClient): Promise<void> {
  const vet = await client.fetchJson<User>('GET', '/me');
  await Promise.all(
    SEED_PATIENTS.map((patient, index) =>
      seedPatient(client, vet, `${vet.clinicId}-${index}`, patient),
    ),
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

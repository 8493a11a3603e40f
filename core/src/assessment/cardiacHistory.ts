import type {
  CardiacEntry,
  DiagnosisEntry,
  DogFacts,
  HeartFailure,
  HeartFailureEntry,
  MedicationEntry,
  Patient,
  RecheckEntry,
  TestEntry,
  Visit,
} from '../records';
import { getStageHeartFailure, listCardiacEntries } from './cardiacEntries';
import { isHeartDisease } from './etiologyTable';
import { assessSites, BASE_SITES, findLoudestTake } from './sites';
import type { GradedTake } from './takes';
import { findLastGrade, getVisitDate, sortVisits } from './visitHistory';

/** The part of a dog's cardiac record that applies on one date. */
export interface CardiacHistory {
  /** The newest entry for each disease, or the one that found none. Oldest first. */
  diagnoses: DiagnosisEntry[];
  /** The one among diagnoses that the cause and stage tables use. */
  diagnosis: DiagnosisEntry | null;
  /** The first entry with the most severe status that no vet has retracted. */
  heartFailure: HeartFailureEntry | null;
  /** Those started and not yet stopped. */
  medications: MedicationEntry[];
  /** Newest first. */
  tests: TestEntry[];
  /** The newest recheck entry, whether or not its date has been kept. */
  recheck: RecheckEntry | null;
  /** Null when no date is set, or the dog has been seen on or after it. */
  recheckDueDate: string | null;
  /** The date of the recheck entry that awaits imaging; null once a test or diagnosis follows it. */
  awaitingImagingSince: string | null;
  /** What the cause and stage tables use of the above. */
  recordFacts: Pick<DogFacts, 'heartFailure' | 'diagnosis'>;
}

function filterByKind<TKind extends CardiacEntry['kind']>(
  entries: CardiacEntry[],
  kind: TKind,
): Extract<CardiacEntry, { kind: TKind }>[] {
  return entries.filter(
    (entry): entry is Extract<CardiacEntry, { kind: TKind }> => entry.kind === kind,
  );
}

function findMostSevere(entries: HeartFailureEntry[]): HeartFailureEntry | null {
  return entries.find(({ status }) => status === 'refractory') ?? entries.at(0) ?? null;
}

function getStatus(entry: HeartFailureEntry | null): HeartFailure {
  return entry?.status ?? 'none';
}

/** entries holds recheck, and is sorted oldest first. */
function isImagingAwaited(recheck: RecheckEntry, entries: CardiacEntry[]): boolean {
  const laterEntries = entries.slice(entries.indexOf(recheck));
  return recheck.isAwaitingImaging && !laterEntries.some(({ kind }) => kind === 'test');
}

function getDiseaseKey({ diagnosis, note }: DiagnosisEntry): string {
  return diagnosis === 'other' ? `other:${note.toLowerCase()}` : diagnosis;
}

/** A later entry ends one for the same disease. One that found no disease ends, and is ended by, any. */
function listCurrentDiagnoses(entries: DiagnosisEntry[]): DiagnosisEntry[] {
  return entries.filter((entry, index) =>
    entries
      .slice(index + 1)
      .every(
        (laterEntry) =>
          isHeartDisease(entry.diagnosis) &&
          isHeartDisease(laterEntry.diagnosis) &&
          getDiseaseKey(laterEntry) !== getDiseaseKey(entry),
      ),
  );
}

function getHeartFailureSince(
  diagnosis: DiagnosisEntry,
  entries: HeartFailureEntry[],
): HeartFailure {
  const laterEntries = entries.filter(
    ({ date, createdAt }) =>
      date >= diagnosis.date || Date.parse(createdAt) > Date.parse(diagnosis.createdAt),
  );
  return getStatus(findMostSevere(laterEntries));
}

/**
 * MMVD keeps its confirmed stage beside a second disease. Heart failure since stage B1 or B2 may
 * come from either disease, so the other one then decides, and there is no stage.
 */
function selectDiagnosis(
  diagnoses: DiagnosisEntry[],
  heartFailures: HeartFailureEntry[],
): DiagnosisEntry | null {
  const mmvd = diagnoses.find(({ diagnosis }) => diagnosis === 'mmvd');
  const otherDiagnosis = diagnoses.filter((entry) => entry !== mmvd).at(-1);
  if (mmvd === undefined || otherDiagnosis === undefined) return diagnoses.at(-1) ?? null;
  const isStageCurrent =
    getStageHeartFailure(mmvd.stage) !== 'none' ||
    getHeartFailureSince(mmvd, heartFailures) === 'none';
  return isStageCurrent ? mmvd : otherDiagnosis;
}

function isNewOrLouder(take: GradedTake, previousTake: GradedTake): boolean {
  const hasLeftBase = BASE_SITES.includes(previousTake.site) && !BASE_SITES.includes(take.site);
  return take.grade > previousTake.grade || (take.grade > 0 && hasLeftBase);
}

/**
 * Returns the grade that diagnosis accounts for: that of the last visit up to its date. One that
 * found no disease accounts for no murmur once one of visits has had a new or louder murmur.
 */
function getDiagnosedGrade(diagnosis: DiagnosisEntry, visits: Visit[]): number | null {
  const isLater = (visit: Visit): boolean => getVisitDate(visit) > diagnosis.date;
  const lastGrade = findLastGrade(visits.filter((visit) => !isLater(visit)));
  if (isHeartDisease(diagnosis.diagnosis)) return lastGrade?.grade ?? null;

  const takes = sortVisits(visits)
    .filter((visit) => visit.id === lastGrade?.visitId || isLater(visit))
    .flatMap((visit) => findLoudestTake(assessSites(visit)) ?? []);
  const hasChanged = takes.slice(1).some((take, index) => isNewOrLouder(take, takes[index]));
  return hasChanged ? 0 : (lastGrade?.grade ?? null);
}

/** visits holds all of the dog's visits; those after calendarDate (YYYY-MM-DD) are ignored. */
export function getCardiacHistory(
  patient: Patient,
  visits: Visit[],
  calendarDate: string,
): CardiacHistory {
  const entries = listCardiacEntries(patient, visits).filter(({ date }) => date <= calendarDate);
  const pastVisits = visits.filter((visit) => getVisitDate(visit) <= calendarDate);

  const diagnoses = listCurrentDiagnoses(filterByKind(entries, 'diagnosis'));
  const heartFailures = filterByKind(entries, 'heart_failure').filter(
    ({ retractedBy }) => retractedBy === null,
  );
  const heartFailure = findMostSevere(heartFailures);
  const diagnosis = selectDiagnosis(diagnoses, heartFailures);
  const recheck = filterByKind(entries, 'recheck').at(-1) ?? null;
  const isRecheckKept = (dueDate: string, entryDate: string): boolean =>
    pastVisits.map(getVisitDate).some((visitDate) => visitDate >= dueDate && visitDate > entryDate);

  return {
    diagnoses,
    diagnosis,
    heartFailure,
    medications: filterByKind(entries, 'medication').filter(
      ({ stopDate }) => stopDate === null || stopDate > calendarDate,
    ),
    tests: filterByKind(entries, 'test').reverse(),
    recheck,
    recheckDueDate:
      recheck?.dueDate && !isRecheckKept(recheck.dueDate, recheck.date) ? recheck.dueDate : null,
    awaitingImagingSince:
      recheck !== null && isImagingAwaited(recheck, entries) ? recheck.date : null,
    recordFacts: {
      heartFailure: getStatus(heartFailure),
      diagnosis: diagnosis && {
        entryId: diagnosis.id,
        diagnosis: diagnosis.diagnosis,
        stage: diagnosis.stage,
        murmurGrade: getDiagnosedGrade(diagnosis, pastVisits),
        heartFailureSince: getHeartFailureSince(diagnosis, heartFailures),
      },
    },
  };
}

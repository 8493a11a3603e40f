import type {
  CardiacEntry,
  ConfirmedStage,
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
import { listCardiacEntries } from './cardiacEntries';
import { isHeartDisease } from './etiologyTable';
import { assessSites, BASE_SITES, findLoudestTake } from './sites';
import { compareByCreation, type GradedTake } from './takes';
import { findLastGrade, sortVisits, toCalendarDate } from './visitHistory';

/** The part of a dog's cardiac record that applies on one date. */
export interface CardiacHistory {
  diagnosis: DiagnosisEntry | null;
  /** Of the newest diagnosis of MMVD, which a second disease does not end. */
  confirmedStage: ConfirmedStage | null;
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
  /** The date of the recheck entry that awaits imaging; null once a test result follows it. */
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

function isImagingAwaited(recheck: RecheckEntry, tests: TestEntry[]): boolean {
  const followsRecheck = (test: TestEntry): boolean =>
    test.date === recheck.date ? compareByCreation(test, recheck) > 0 : test.date > recheck.date;
  return recheck.isAwaitingImaging && !tests.some(followsRecheck);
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
  const isLater = ({ date }: Visit): boolean => toCalendarDate(date) > diagnosis.date;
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
  const pastVisits = visits.filter((visit) => toCalendarDate(visit.date) <= calendarDate);

  const diagnoses = filterByKind(entries, 'diagnosis');
  const diagnosis = diagnoses.at(-1) ?? null;
  const heartFailures = filterByKind(entries, 'heart_failure').filter(
    ({ retractedBy }) => retractedBy === null,
  );
  const heartFailure = findMostSevere(heartFailures);
  const tests = filterByKind(entries, 'test').reverse();
  const recheck = filterByKind(entries, 'recheck').at(-1) ?? null;
  const isRecheckKept = (dueDate: string, entryDate: string): boolean =>
    pastVisits
      .map((visit) => toCalendarDate(visit.date))
      .some((visitDate) => visitDate >= dueDate && visitDate > entryDate);

  return {
    diagnosis,
    confirmedStage:
      diagnoses.filter((entry) => entry.stage !== null || !isHeartDisease(entry.diagnosis)).at(-1)
        ?.stage ?? null,
    heartFailure,
    medications: filterByKind(entries, 'medication').filter(
      ({ stopDate }) => stopDate === null || stopDate > calendarDate,
    ),
    tests,
    recheck,
    recheckDueDate:
      recheck?.dueDate && !isRecheckKept(recheck.dueDate, recheck.date) ? recheck.dueDate : null,
    awaitingImagingSince:
      recheck !== null && isImagingAwaited(recheck, tests) ? recheck.date : null,
    recordFacts: {
      heartFailure: getStatus(heartFailure),
      diagnosis: diagnosis && {
        entryId: diagnosis.id,
        diagnosis: diagnosis.diagnosis,
        stage: diagnosis.stage,
        murmurGrade: getDiagnosedGrade(diagnosis, pastVisits),
        heartFailureSince: getStatus(
          findMostSevere(
            heartFailures.filter(
              (entry) =>
                entry.date >= diagnosis.date ||
                Date.parse(entry.createdAt) > Date.parse(diagnosis.createdAt),
            ),
          ),
        ),
      },
    },
  };
}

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
import { listCardiacEntries } from './cardiacEntries';
import { compareByCreation } from './takes';
import { findLastGrade, toCalendarDate } from './visitHistory';

/** The part of a dog's cardiac record that applies on one date. */
export interface CardiacHistory {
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

/** visits holds all of the dog's visits; those after calendarDate (YYYY-MM-DD) are ignored. */
export function getCardiacHistory(
  patient: Patient,
  visits: Visit[],
  calendarDate: string,
): CardiacHistory {
  const entries = listCardiacEntries(patient, visits).filter(({ date }) => date <= calendarDate);
  const listVisitsUntil = (date: string): Visit[] =>
    visits.filter((visit) => toCalendarDate(visit.date) <= date);

  const diagnosis = filterByKind(entries, 'diagnosis').at(-1) ?? null;
  const heartFailures = filterByKind(entries, 'heart_failure').filter(
    ({ retractedBy }) => retractedBy === null,
  );
  const heartFailure = findMostSevere(heartFailures);
  const tests = filterByKind(entries, 'test').reverse();
  const recheck = filterByKind(entries, 'recheck').at(-1) ?? null;
  const isRecheckKept = (dueDate: string, entryDate: string): boolean =>
    listVisitsUntil(calendarDate)
      .map((visit) => toCalendarDate(visit.date))
      .some((visitDate) => visitDate >= dueDate && visitDate > entryDate);

  return {
    diagnosis,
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
        murmurGrade: findLastGrade(listVisitsUntil(diagnosis.date))?.grade ?? null,
        heartFailureSince: getStatus(
          findMostSevere(heartFailures.filter(({ date }) => date >= diagnosis.date)),
        ),
      },
    },
  };
}

import type {
  CardiacEntry,
  HeartFailure,
  HeartFailureEntry,
  Patient,
  RecheckEntry,
  Visit,
} from '../records';
import { assessSites } from './sites';
import { compareByCreation } from './takes';
import { getVisitDecisions } from './visitDecisions';
import { addToDate, getVisitDate, sortVisits } from './visitHistory';

const MAX_ID_LENGTH = 64;
const RECHECK_INTERVALS = [
  { months: 1 },
  { months: 3 },
  { months: 6 },
  { months: 12 },
  { weeks: 4 },
];
const STAGE_HEART_FAILURE: Record<string, HeartFailure | undefined> = {
  C: 'current_or_past',
  D: 'refractory',
};

export function getStageHeartFailure(stage: string | null | undefined): HeartFailure {
  return STAGE_HEART_FAILURE[stage ?? ''] ?? 'none';
}

function getDecidedHeartFailure(visit: Visit): HeartFailure {
  const records = [...visit.analyses, ...visit.gradesByEar];
  if (records.every(({ overrideStage }) => overrideStage === null)) return 'none';
  return getStageHeartFailure(getVisitDecisions(visit, assessSites(visit)).stage?.value);
}

/** A stage C or D that a vet set implies heart failure at later visits, from the next day. */
function createVisitEntry(visit: Visit): HeartFailureEntry | null {
  const isEntered = visit.heartFailure !== 'none';
  const status = isEntered ? visit.heartFailure : getDecidedHeartFailure(visit);
  if (status === 'none') return null;
  return {
    id: `hf-${visit.id}`.slice(0, MAX_ID_LENGTH),
    kind: 'heart_failure',
    date: addToDate(getVisitDate(visit), { days: isEntered ? 0 : 1 }),
    authorId: null,
    authorName: '',
    createdAt: visit.date,
    status,
    retractedBy: null,
    retractedAt: null,
  };
}

/**
 * Returns an entry for the first visit that holds each heart failure status. Later visits only
 * repeat it, so retracting such an entry covers every visit up to the retraction.
 */
function listVisitEntries({ cardiacRecord }: Patient, visits: Visit[]): HeartFailureEntry[] {
  const isRetracted = ({ status, createdAt }: HeartFailureEntry): boolean =>
    cardiacRecord.some(
      (entry) =>
        entry.kind === 'heart_failure' &&
        entry.authorId === null &&
        entry.status === status &&
        entry.retractedAt !== null &&
        Date.parse(entry.retractedAt) >= Date.parse(createdAt),
    );
  return sortVisits(visits)
    .flatMap((visit) => createVisitEntry(visit) ?? [])
    .filter((entry) => !isRetracted(entry))
    .filter(
      (entry, index, entries) =>
        entries.findIndex(({ status }) => status === entry.status) === index,
    )
    .filter((entry) => !cardiacRecord.some(({ id }) => id === entry.id));
}

/** A due date that is an offered interval after the visit moves with it; an appointment stays. */
function alignRecheckWithVisit(entry: RecheckEntry, visits: Visit[]): RecheckEntry {
  const visit = visits.find(({ id }) => id === entry.visitId);
  const date = visit === undefined ? entry.date : getVisitDate(visit);
  if (date === entry.date) return entry;
  const interval = RECHECK_INTERVALS.find(
    (candidate) => addToDate(entry.date, candidate) === entry.dueDate,
  );
  return { ...entry, date, dueDate: interval ? addToDate(date, interval) : entry.dueDate };
}

/** Returns the dog's entries, oldest first, with the heart failure that its visits hold. */
export function listCardiacEntries(patient: Patient, visits: Visit[]): CardiacEntry[] {
  const entries = patient.cardiacRecord.map((entry) =>
    entry.kind === 'recheck' ? alignRecheckWithVisit(entry, visits) : entry,
  );
  return [...entries, ...listVisitEntries(patient, visits)].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date) || compareByCreation(a, b),
  );
}

/** Adds entry, or replaces the entry that has its id. */
export function saveCardiacEntry(patient: Patient, entry: CardiacEntry): Patient {
  const { cardiacRecord } = patient;
  const index = cardiacRecord.findIndex(({ id }) => id === entry.id);
  if (index === -1) return { ...patient, cardiacRecord: [...cardiacRecord, entry] };
  return {
    ...patient,
    cardiacRecord: cardiacRecord.map((storedEntry) =>
      storedEntry.id === entry.id ? entry : storedEntry,
    ),
  };
}

/** Heart failure is retracted instead, by saving its entry with retractedBy and retractedAt. */
export function removeCardiacEntry(patient: Patient, entryId: string): Patient {
  return { ...patient, cardiacRecord: patient.cardiacRecord.filter(({ id }) => id !== entryId) };
}

/** Removes the rechecks that the reviews of visitId set, so that the earlier one applies again. */
export function removeVisitRechecks(patient: Patient, visitId: string): Patient {
  const cardiacRecord = patient.cardiacRecord.filter(
    (entry) => entry.kind !== 'recheck' || entry.visitId !== visitId,
  );
  return { ...patient, cardiacRecord };
}

/** Returns the patient with an entry for the heart failure that deleting visitId would lose. */
export function keepHeartFailure(patient: Patient, visits: Visit[], visitId: string): Patient {
  const visit = visits.find(({ id }) => id === visitId);
  const entryId = visit && createVisitEntry(visit)?.id;
  const entry = listVisitEntries(patient, visits).find(({ id }) => id === entryId);
  return entry === undefined ? patient : saveCardiacEntry(patient, entry);
}

import { decideResult, removeCardiacEntry, saveCardiacEntry } from '@thrum/core/assessment';
import {
  heartFailureSchema,
  isLessSevere,
  type CardiacEntry,
  type Patient,
  type User,
  type Visit,
} from '@thrum/core/records';
import {
  createDiagnosisFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createTestEntryFixture,
} from '@thrum/core/testing';
import { omitUnfinishedAnalyses } from '@/services/database/tables/unfinishedAnalyses';
import { listTokens } from './facts';
import type { Random } from './Random';

export interface EditContext {
  random: Random;
  user: User;
  /** By the phone's clock. */
  now: string;
  /** True on the phone that is one release behind. */
  isOutdated: boolean;
}

/** What a person changes in one form. It is applied to a stored record or to an open form's copy. */
export type RecordEdit<TRecord> = (record: TRecord, context: EditContext) => TRecord;

/** Appends a line, or rewrites one. */
function editNotes(notes: string, random: Random): string {
  const tokens = listTokens(notes);
  if (tokens.length === 0 || random.getBoolean(0.6))
    return `${notes}\n${random.createToken()}`.trim();
  return notes.replace(random.pickItem(tokens), random.createToken());
}

function getConfirmation({ id, role, displayName }: User): object {
  return role === 'vet'
    ? { confirmedBy: id, confirmedByName: displayName }
    : { confirmedBy: null, confirmedByName: '' };
}

const addEntry: RecordEdit<Patient> = (patient, { random, user, now }) => {
  const text = random.createToken();
  const fields = {
    id: random.createId(),
    date: now.slice(0, 10),
    createdAt: now,
    authorId: user.id,
    authorName: user.displayName,
  };
  const entries: CardiacEntry[] = [
    createMedicationFixture({ ...fields, dose: text, ...getConfirmation(user) }),
    createTestEntryFixture({ ...fields, weightKg: null, note: text }),
    createHeartFailureFixture({ ...fields, id: text }),
    ...(user.role === 'vet' ? [createDiagnosisFixture({ ...fields, note: text })] : []),
  ];
  return saveCardiacEntry(patient, random.pickItem(entries));
};

const changeEntry: RecordEdit<Patient> = (patient, { random, user, now }) => {
  const entries = patient.cardiacRecord.filter(
    ({ kind }) => user.role === 'vet' || kind === 'medication' || kind === 'test',
  );
  if (entries.length === 0) return patient;
  const entry = random.pickItem(entries);
  if (entry.kind === 'heart_failure') {
    return saveCardiacEntry(patient, { ...entry, retractedBy: user.id, retractedAt: now });
  }
  if (random.getBoolean(0.25)) return removeCardiacEntry(patient, entry.id);
  const text = random.createToken();
  const fields =
    entry.kind === 'medication' ? { dose: text, ...getConfirmation(user) } : { note: text };
  const author = { authorId: user.id, authorName: user.displayName };
  return saveCardiacEntry(patient, { ...entry, ...fields, ...author });
};

/** Pairs of a relative frequency and an edit. */
export const PATIENT_EDITS: [number, RecordEdit<Patient>][] = [
  [3, (patient, { random }) => ({ ...patient, notes: editNotes(patient.notes, random) })],
  [2, (patient, { random }) => ({ ...patient, weightKg: random.createWeightKg() })],
  [1, (patient, { random }) => ({ ...patient, breed: random.createToken() })],
  [1, (patient, { random }) => ({ ...patient, name: random.createToken() })],
  [3, addEntry],
  [4, changeEntry],
];

const decideOnTake: RecordEdit<Visit> = (visit, { random, user, now }) => {
  if (user.role !== 'vet' || visit.recordings.length === 0) return visit;
  const { id: takeId, site } = random.pickItem(visit.recordings);
  const changes = random.pickItem([
    { grade: random.getInteger(0, 6) },
    { grade: null },
    { stage: random.pickItem(['B1', 'B2', 'indeterminate'] as const) },
    { etiology: random.pickItem(['other', 'mitral_regurgitation'] as const) },
  ]);
  const decision = { site, takeId, changes, vetId: user.id, decidedAt: now };
  return decideResult(omitUnfinishedAnalyses(visit), { ...decision, newId: random.createId() });
};

const writeReportText: RecordEdit<Visit> = (visit, { random, user, now }) => {
  if (user.role !== 'vet' && visit.reportTexts.at(0)?.authorRole === 'vet') return visit;
  const author = { authorId: user.id, authorName: user.displayName, authorRole: user.role };
  const text = { id: 'owner-summary', text: random.createToken(), writtenAt: now, ...author };
  return { ...visit, reportTexts: [text] };
};

/** Writes a field that the outdated phone does not know, and at times a value that it cannot read. */
const writeNewerFields: RecordEdit<Visit> = (visit, { random, isOutdated }) => {
  if (isOutdated) return visit;
  const rhythm = random.pickItem(['irregular', 'regular'] as const);
  return { ...visit, findings: { ...visit.findings, rhythm, newerFinding: random.createToken() } };
};

const setHeartFailure: RecordEdit<Visit> = (visit, { random, user }) => {
  const heartFailure = random.pickItem(heartFailureSchema.options);
  const isForbidden = user.role !== 'vet' && isLessSevere(heartFailure, visit.heartFailure);
  return isForbidden ? visit : { ...visit, heartFailure };
};

const answerFinding: RecordEdit<Visit> = (visit, { random }) => {
  const answer = {
    [random.pickItem(['hasCough', 'hasGallop'])]: random.pickItem([true, false, null]),
  };
  return { ...visit, findings: { ...visit.findings, ...answer } };
};

export const VISIT_EDITS: [number, RecordEdit<Visit>][] = [
  [
    4,
    (visit, { random }) => ({ ...visit, clinicianNotes: editNotes(visit.clinicianNotes, random) }),
  ],
  [
    2,
    (visit, { random }) => ({
      ...visit,
      weightKg: random.createWeightKg(),
      isWeightMeasured: true,
    }),
  ],
  [
    1,
    (visit, { random }) => ({
      ...visit,
      findings: { ...visit.findings, sleepingBreathsPerMinute: random.createBreathCount() },
    }),
  ],
  [1, (visit, { random }) => ({ ...visit, date: random.createVisitDate() })],
  [2, setHeartFailure],
  [2, answerFinding],
  [7, decideOnTake],
  [1, writeReportText],
  [1, writeNewerFields],
];

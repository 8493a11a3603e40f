import {
  NO_DECISIONS,
  type AcvimStage,
  type Decisions,
  type Etiology,
  type ExamFindings,
  type GradeByEar,
  type Patient,
  type Recording,
  type Site,
  type User,
  type Visit,
} from '../records';
import { getVisitAssessment, type VisitAssessment } from './getVisitAssessment';
import { applySignature, getContentDigest } from './review';
import { assessSites, findLoudestTake, findTake, hasTakeDecision, listThrills } from './sites';
import {
  compareByCreation,
  hasOverride,
  isFinishedAnalysis,
  type DecisionRecord,
  type Take,
} from './takes';
import { getVisitDecisions } from './visitDecisions';

// Pass the result of each edit, except signVisit, through applyVisitEdit to update its status.

/** An omitted value stays as it is, and null withdraws the vet's decision on it. */
export interface ResultChanges {
  grade?: number | null;
  etiology?: Etiology | null;
  stage?: AcvimStage | null;
}

export interface ResultDecision {
  site: Site;
  /** Null grades the site by ear, with no recording. */
  takeId: string | null;
  changes: ResultChanges;
  vetId: string;
  decidedAt: string;
  /** The id for a grade by ear, if one has to be created. */
  newId: string;
}

function updateDecisionRecords(
  visit: Visit,
  getChanges: (record: DecisionRecord) => Partial<Decisions>,
): Visit {
  return {
    ...visit,
    analyses: visit.analyses.map((analysis) => ({ ...analysis, ...getChanges(analysis) })),
    gradesByEar: visit.gradesByEar.map((entry) => ({ ...entry, ...getChanges(entry) })),
  };
}

function findWritableRecord(take: Take | null): DecisionRecord | null {
  const analysis = take?.analysis && isFinishedAnalysis(take.analysis) ? take.analysis : null;
  return take?.decisionRecord ?? analysis;
}

/**
 * Makes a take count at its site. Replacing a vet's decision needs vetId; without one, the take
 * becomes the site's pendingRetake.
 */
export function chooseTake(visit: Visit, takeId: string, vetId: string | null): Visit {
  const site = assessSites(visit).find(({ takes }) => takes.some(({ id }) => id === takeId));
  if (site === undefined) throw new Error(`takeId ${takeId} is not in visit ${visit.id}`);
  const takeIds = site.takes.map(({ id }) => id);
  const setAside = <TItem extends { id: string }>(item: TItem): TItem =>
    takeIds.includes(item.id) ? { ...item, isSetAside: item.id !== takeId } : item;
  const editedVisit = {
    ...visit,
    recordings: visit.recordings.map(setAside),
    gradesByEar: visit.gradesByEar.map(setAside),
  };
  if (vetId === null) return editedVisit;

  const replacesDecision = site.takes.some((take) => take.id !== takeId && hasTakeDecision(take));
  const chosenRecordId = findWritableRecord(findTake([site], takeId))?.id;
  return updateDecisionRecords(editedVisit, ({ id, recordingId, retakeConfirmedBy }) => {
    if (id === chosenRecordId && replacesDecision)
      return { retakeConfirmedBy: retakeConfirmedBy ?? vetId };
    const isOtherTake = takeIds.some(
      (otherId) => otherId !== takeId && [id, recordingId].includes(otherId),
    );
    return isOtherTake ? { retakeConfirmedBy: null } : {};
  });
}

function createGradeByEar(
  { newId, site, decidedAt }: Pick<ResultDecision, 'newId' | 'site' | 'decidedAt'>,
  take: Take | null,
): GradeByEar {
  return {
    id: newId,
    site,
    recordingId: take?.recording?.id ?? null,
    isSetAside: false,
    createdAt: decidedAt,
    ...NO_DECISIONS,
    isOverrideExplicit: true,
  };
}

/** Removes the signer from records that hold no decision, and each such grade by ear. */
function removeEmptyDecisions(visit: Visit): Visit {
  const emptyAuthorFields = { overriddenBy: null, overriddenAt: null, isOverrideExplicit: false };
  const editedVisit = updateDecisionRecords(visit, (record) =>
    hasOverride(record) ? {} : emptyAuthorFields,
  );
  return { ...editedVisit, gradesByEar: editedVisit.gradesByEar.filter(hasOverride) };
}

/** Returns null for each decision that changes replaces or withdraws. */
function getWithdrawals({ grade, etiology, stage }: ResultChanges): Partial<Decisions> {
  return {
    ...(grade !== undefined && { overrideGrade: null }),
    ...(etiology !== undefined && { overrideEtiology: null }),
    ...(stage !== undefined && { overrideStage: null }),
  };
}

/**
 * Stores a vet's decisions; a value that equals the estimate confirms it. The grade is the take's,
 * and makes that take count. The etiology and stage are the visit's.
 */
export function decideResult(visit: Visit, decision: ResultDecision): Visit {
  const { takeId, changes, vetId, decidedAt } = decision;
  const sites = assessSites(visit);
  const take = takeId === null ? null : findTake(sites, takeId);
  if (takeId !== null && take === null)
    throw new Error(`takeId ${takeId} is not in visit ${visit.id}`);

  const takeRecord = findWritableRecord(take);
  const { etiology: etiologyDecision, stage: stageDecision } = getVisitDecisions(visit, sites);
  // Leaves out what 1.0.0 only prefilled.
  const getHeldDecisions = (
    holder: DecisionRecord,
  ): Pick<Decisions, 'overrideEtiology' | 'overrideStage' | 'isOverrideExplicit'> => ({
    overrideEtiology: etiologyDecision?.record === holder ? etiologyDecision.value : null,
    overrideStage: stageDecision?.record === holder ? stageDecision.value : null,
    isOverrideExplicit: true,
  });
  // A record has one author, so another vet's record that keeps a decision stays theirs.
  const isOtherVetsRecord =
    takeRecord !== null &&
    takeRecord.overriddenBy !== vetId &&
    hasOverride({ ...takeRecord, ...getHeldDecisions(takeRecord), ...getWithdrawals(changes) });
  const existingRecord = isOtherVetsRecord ? null : takeRecord;
  const newRecords = existingRecord === null ? [createGradeByEar(decision, take)] : [];
  const record = existingRecord ?? newRecords[0];
  const heldDecisions = getHeldDecisions(record);
  const {
    grade = record.overrideGrade,
    etiology = heldDecisions.overrideEtiology,
    stage = heldDecisions.overrideStage,
  } = changes;

  const editedVisit = updateDecisionRecords(
    { ...visit, gradesByEar: [...visit.gradesByEar, ...newRecords] },
    ({ id }) =>
      id === record.id
        ? {
            overrideGrade: grade,
            overrideEtiology: etiology,
            overrideStage: stage,
            overriddenBy: vetId,
            overriddenAt: decidedAt,
            isOverrideExplicit: true,
          }
        : {
            ...getWithdrawals({ ...changes, grade: undefined }),
            ...(id === takeRecord?.id && {
              ...getHeldDecisions(takeRecord),
              ...getWithdrawals(changes),
            }),
          },
  );
  const isGradeSet = typeof changes.grade === 'number';
  return removeEmptyDecisions(
    isGradeSet ? chooseTake(editedVisit, take?.recording?.id ?? record.id, vetId) : editedVisit,
  );
}

/** Stores findings, whose thrills replace any that were entered on recordings. */
export function setExamFindings(visit: Visit, findings: ExamFindings): Visit {
  const recordings = visit.recordings.map((recording) => ({
    ...recording,
    precordialThrill: 'none' as const,
  }));
  return { ...visit, findings, recordings };
}

function moveThrillsToFindings(visit: Visit): Visit {
  return setExamFindings(visit, { ...visit.findings, thrills: listThrills(visit) });
}

/**
 * Returns the visit's cause and stage that the analyses of recording hold, as grades by ear that
 * have no grade. Each keeps the id of its analysis, from which the server knows its author.
 */
function detachVisitDecisions(visit: Visit, recording: Recording): GradeByEar[] {
  const { etiology, stage } = getVisitDecisions(visit, assessSites(visit));
  return visit.analyses
    .filter(({ recordingId }) => recordingId === recording.id)
    .map((analysis) => ({
      ...createGradeByEar(
        { newId: analysis.id, site: recording.site, decidedAt: analysis.createdAt },
        null,
      ),
      overrideEtiology: etiology?.record === analysis ? etiology.value : null,
      overrideStage: stage?.record === analysis ? stage.value : null,
      overriddenBy: analysis.overriddenBy,
      overriddenAt: analysis.overriddenAt,
    }))
    .filter(hasOverride);
}

/** Returns true when entry adjusts an estimate, and is a record of its own only for its author. */
function isAdjustment({ analyses }: Visit, entry: GradeByEar): boolean {
  return analyses.some(
    (analysis) =>
      analysis.recordingId === entry.recordingId &&
      analysis.status === 'done' &&
      compareByCreation(analysis, entry) < 0,
  );
}

/**
 * Removes a recording and its analyses. The site's thrill and a grade by ear stay, and so do the
 * visit's cause and stage while it has a grade.
 */
export function removeRecording(visit: Visit, recordingId: string): Visit {
  const editedVisit = moveThrillsToFindings(visit);
  const recording = visit.recordings.find(({ id }) => id === recordingId);
  if (recording === undefined) return editedVisit;
  const { isSetAside } = recording;
  const remainingVisit = {
    ...editedVisit,
    recordings: editedVisit.recordings.filter(({ id }) => id !== recordingId),
    analyses: visit.analyses.filter((analysis) => analysis.recordingId !== recordingId),
    gradesByEar: visit.gradesByEar.flatMap((entry) => {
      if (entry.recordingId !== recordingId) return entry;
      const overrideGrade = isAdjustment(visit, entry) ? null : entry.overrideGrade;
      return [{ ...entry, overrideGrade, isSetAside }].filter(hasOverride);
    }),
  };
  if (findLoudestTake(assessSites(remainingVisit)) === null) return remainingVisit;
  const gradesByEar = [...remainingVisit.gradesByEar, ...detachVisitDecisions(visit, recording)];
  return { ...remainingVisit, gradesByEar };
}

/** Files a recording under another site. If that site has a take, follow this with chooseTake. */
export function moveRecording(visit: Visit, recordingId: string, site: Site): Visit {
  const editedVisit = moveThrillsToFindings(visit);
  return {
    ...editedVisit,
    recordings: editedVisit.recordings.map((recording) =>
      recording.id === recordingId ? { ...recording, site, isSetAside: false } : recording,
    ),
    gradesByEar: visit.gradesByEar.map((entry) =>
      entry.recordingId === recordingId ? { ...entry, site } : entry,
    ),
  };
}

/** Returns what signVisit would sign, which for a reviewed visit includes a newer diagnosis. */
export function getUnsignedAssessment(
  patient: Patient,
  visit: Visit,
  patientVisits: Visit[],
): VisitAssessment {
  return getVisitAssessment(patient, applySignature(visit, null), patientVisits);
}

/** Signs what the rules give today. Throws when the visit has no grade. */
export function signVisit(
  patient: Patient,
  visit: Visit,
  patientVisits: Visit[],
  { signer, signedAt }: { signer: Pick<User, 'id' | 'displayName'>; signedAt: string },
): Visit {
  const { grade, etiology, stage, dogFacts } = getUnsignedAssessment(patient, visit, patientVisits);
  if (grade === null) throw new Error(`visit ${visit.id} must have a grade to be signed`);
  return applySignature(visit, {
    signerId: signer.id,
    signerName: signer.displayName,
    signedAt,
    contentDigest: getContentDigest(visit),
    grade,
    etiology: etiology.value,
    stage: stage.value,
    dogFacts,
  });
}

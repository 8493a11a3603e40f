import type {
  DiagnosisEntry,
  DogFacts,
  ExamFindings,
  Patient,
  Rhythm,
  Site,
  Visit,
  VisitStatus,
} from '../records';
import { getCardiacHistory, type CardiacHistory } from './cardiacHistory';
import type { CauseAndStage } from './causeAndStage';
import {
  explainCauseAndStage,
  listClinicalNotes,
  type ClinicalNote,
  type ExplainedCauseAndStage,
} from './explanations';
import {
  listCoverageFlags,
  listFindingFlags,
  listHistoryFlags,
  listRateAndRhythmFlags,
  listSiteFlags,
  selectHeartRate,
  sortFlags,
  type Flag,
} from './flags';
import type { SignedResult } from './review';
import {
  findLoudestTake,
  getExamOrder,
  listSiteResults,
  listThrills,
  type SiteAssessment,
} from './sites';
import type { GradedTake, Take } from './takes';
import { findLastGrade, getVisitDate, listWeighedVisits, type VisitGrade } from './visitHistory';
import { getDogFacts, getVisitResult } from './visitResult';

/** Everything that a list, a trend, a screen or a report says about a visit. */
export interface VisitAssessment extends ExplainedCauseAndStage {
  /** Unlike Visit.status, this is analyzed once a correction to the dog changes what was signed. */
  status: VisitStatus;
  /** Null unless status is reviewed. An empty signerName means: look up signerId. */
  review: SignedResult | null;
  /** All four, in examination order. */
  sites: SiteAssessment[];
  /** The first site with no usable take, in this dog's examination order. */
  nextSite: Site | null;
  /** The take that gives the visit its grade. */
  loudestTake: GradedTake | null;
  /** Null is no grade, never 0. */
  grade: number | null;
  /** Null when it is higher and this visit is incomplete, because the grade may not have fallen. */
  previousGrade: VisitGrade | null;
  heartRateBpm: number | null;
  /** Irregular when that was entered or measured anywhere; else entered, else measured. */
  rhythm: Rhythm | null;
  /** With the thrills that were entered on recordings. */
  findings: ExamFindings;
  /** Null when the dog was not weighed at this visit. */
  measuredWeightKg: number | null;
  /** The age and weight at this visit, and the record that etiology and stage follow from. */
  dogFacts: DogFacts;
  /** The diagnosis that etiology and stage follow from, if any does. */
  diagnosis: DiagnosisEntry | null;
  /** The record on the visit's date. Its diagnosis can be newer than the review. */
  history: CardiacHistory;
  /** Most urgent first. */
  flags: Flag[];
  notes: ClinicalNote[];
  isIncomplete: boolean;
  /** True at grade 0 with no flag. Nothing else may be shown in green or called an all-clear. */
  isClear: boolean;
}

function selectRhythm(takes: Take[], enteredRhythm: Rhythm | null): Rhythm | null {
  const rhythms = [enteredRhythm, ...takes.map(({ rhythm }) => rhythm)].filter(
    (rhythm) => rhythm !== null,
  );
  if (rhythms.includes('irregular')) return 'irregular';
  return rhythms.find((rhythm) => rhythm !== 'undetermined') ?? rhythms.at(0) ?? null;
}

/** Returns the diagnosis entry that the cause or stage follows from. */
export function findDecidingEntry(
  patient: Patient,
  dogFacts: DogFacts,
  { etiology, stage }: CauseAndStage,
): DiagnosisEntry | null {
  const reasons: string[] = ['diagnosis', 'other_diagnosis', 'heart_failure_since_diagnosis'];
  const entry = patient.cardiacRecord.find(({ id }) => id === dogFacts.diagnosis?.entryId);
  const isDeciding = reasons.includes(etiology.reason) || reasons.includes(stage.reason);
  return isDeciding && entry?.kind === 'diagnosis' ? entry : null;
}

/** patientVisits holds the dog's visits; visit replaces the one with its id, or is added. */
export function getVisitAssessment(
  patient: Patient,
  visit: Visit,
  patientVisits: Visit[],
): VisitAssessment {
  const otherVisits = patientVisits.filter(({ id }) => id !== visit.id);
  const visits = [...otherVisits, visit];
  const history = getCardiacHistory(patient, visits, getVisitDate(visit));
  const result = getVisitResult(
    patient,
    visit,
    visits,
    getDogFacts(patient, visit, visits, history),
  );
  const { grade, dogFacts, signedResult } = result;
  // The murmur that gives the visit its cause cannot also be radiating from another site.
  const sites = result.sites.map((site) =>
    site.site === 'mitral' && result.etiology.value === 'mitral_regurgitation'
      ? { ...site, isRadiating: false }
      : site,
  );

  const loudestTake = findLoudestTake(sites);
  const takes = loudestTake === null ? [] : [loudestTake, ...listSiteResults(sites)];
  const heartRateBpm = selectHeartRate(takes, dogFacts);
  const rhythm = selectRhythm(takes, visit.findings.rhythm);
  const flags = sortFlags([
    ...listRateAndRhythmFlags(heartRateBpm, rhythm, dogFacts),
    ...listFindingFlags(visit.findings),
    ...sites.flatMap(listSiteFlags),
    ...listCoverageFlags(sites, dogFacts.ageYears),
    ...listHistoryFlags(history, result, grade),
  ]);
  const diagnosis = findDecidingEntry(patient, dogFacts, result);
  const isIncomplete = flags.some(({ kind }) => kind === 'incomplete');
  const lastGrade = findLastGrade(
    otherVisits.filter(({ date }) => Date.parse(date) < Date.parse(visit.date)),
  );
  const unreviewedStatus = grade === null ? 'draft' : 'analyzed';
  const isRecorded = (site: Site): boolean =>
    sites.some((entry) => entry.site === site && entry.isRecorded);

  return {
    status: signedResult === null ? unreviewedStatus : 'reviewed',
    review: signedResult,
    sites,
    nextSite: getExamOrder(dogFacts.ageYears).find((site) => !isRecorded(site)) ?? null,
    loudestTake,
    grade,
    previousGrade: isIncomplete && (lastGrade?.grade ?? 0) > (grade ?? 0) ? null : lastGrade,
    ...explainCauseAndStage(result, listSiteResults(sites), dogFacts.ageYears, diagnosis),
    heartRateBpm,
    rhythm,
    findings: { ...visit.findings, thrills: listThrills(visit) },
    measuredWeightKg: listWeighedVisits(visits).includes(visit) ? visit.weightKg : null,
    dogFacts,
    diagnosis,
    history,
    flags,
    notes: listClinicalNotes(grade, dogFacts, history.diagnoses),
    isIncomplete,
    isClear: grade === 0 && flags.length === 0,
  };
}

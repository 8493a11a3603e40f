export {
  keepHeartFailure,
  listCardiacEntries,
  removeCardiacEntry,
  removeVisitRechecks,
  saveCardiacEntry,
} from './cardiacEntries';
export { getCardiacHistory, type CardiacHistory } from './cardiacHistory';
export type { CauseReason, FindingSource, VisitStageReason } from './causeAndStage';
export { isHeartDisease } from './etiologyTable';
export { formatDiagnosis, type ClinicalNote, type ExplainedCauseAndStage } from './explanations';
export {
  getFlagHeadline,
  listFindingFlags,
  listHistoryFlags,
  sortFlags,
  MAX_SLEEPING_BREATHS_PER_MINUTE,
  type Flag,
  type FlagCode,
} from './flags';
export * from './getPatientAssessment';
export * from './getRecordingAssessment';
export { getVisitAssessment, type VisitAssessment } from './getVisitAssessment';
export * from './recheckOffer';
export {
  applySignature,
  applyVisitEdit,
  assessSitesAsSigned,
  getContentDigest,
  getSignature,
} from './review';
export { assessSites, findTake, getExamOrder, type SiteAssessment } from './sites';
export * from './stageB2Criteria';
export { estimateSingleSite } from './stageTable';
export {
  compareByCreation,
  hasOverride,
  isFinishedAnalysis,
  type DecisionRecord,
  type GradedTake,
  type GradeSource,
  type Take,
  type TakeStatus,
} from './takes';
export { getVisitDecisions } from './visitDecisions';
export * from './visitEdits';
export {
  addToDate,
  findLastGrade,
  getLastWeighing,
  getVisitDate,
  getVisitDateFields,
  toCalendarDate,
} from './visitHistory';

export {
  canSettleReplacedValue,
  type AuthorizationContext,
  type ViolationCode,
} from './authorization';
export { authorizePatient } from './authorizePatient';
export { authorizeVisit } from './authorizeVisit';
export * from './correctClockDates';
export { compactEdits } from './edits';
export { findRange, mergeLostRecord } from './mergeLostRecord';
export type { Versions } from './mergeNotes';
export * from './mergePatient';
export { listNewContent, type MergeContext, type MergeRules } from './mergeRecord';
export { mergeVisit, omitDetachedAnalyses, VISIT_MERGE_RULES } from './mergeVisit';
export * from './pendingChange';
export {
  getChangeKey,
  getValueAtPath,
  isSameValue,
  listChanges,
  type Fields,
} from './recordChanges';
export * from './settleReplacedValue';

export * from './clearForeignSignatures';
export { isSameValue, type Versions } from './mergeFields';
export { mergeNotes } from './mergeNotes';
export * from './mergePatient';
export * from './mergeVisit';
export * from './pendingChange';

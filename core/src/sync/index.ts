export { isSameValue, type Versions } from './mergeFields';
export * from './mergePatient';
export * from './mergeVisit';
export * from './pendingChange';

export { getContentDigest } from './contentDigest';
export type { ReportAudio } from './graphs/traceSource';
export { DRAFT_LABEL } from './layout/pageFrame';
export * from './renderReport';
export {
  getReportContent,
  listGraphedSites,
  type ReportContent,
  type ReportSource,
} from './reportContent';
export * from './reportOptions';

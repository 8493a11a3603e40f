export { getContentDigest } from './contentDigest';
export { extractAudioExcerpt, type ReportAudio } from './graphs/audioExcerpt';
export { DRAFT_LABEL } from './layout/pageFrame';
export * from './renderReport';
export {
  getReportContent,
  listGraphedSites,
  type ReportContent,
  type ReportSource,
} from './reportContent';
export * from './reportOptions';

export { getContentDigest } from './contentDigest';
export { listGraphedSites } from './contentSelectors';
export { extractAudioExcerpt, type ReportAudio } from './graphs/audioExcerpt';
export { DRAFT_LABEL } from './layout/pageFrame';
export * from './renderReport';
export { getReportContent, type ReportContent, type ReportSource } from './reportContent';
export * from './reportOptions';

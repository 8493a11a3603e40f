export { extractAudioExcerpt, type ReportAudio } from './graphs/audioExcerpt';
export { DRAFT_LABEL, PAPERS } from './layout/pageFrame';
export * from './renderReport';
export { getReportContent, type ReportContent, type ReportSource } from './reportContent';
export * from './reportOptions';
export { getAudioKey, listGraphedTakes } from './reportTakes';
export {
  canReplaceText,
  getEditableText,
  TEMPLATE_TEXT_IDS,
  writeReportText,
  type EditableText,
  type ReportTextId,
} from './reportTexts';

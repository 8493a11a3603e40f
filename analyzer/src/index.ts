export { loadAnalyzer, type Analyzer } from './analyzer';
export { convertAudioFile } from './audioFiles/convertAudioFile';

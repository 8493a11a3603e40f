export { loadAnalyzer, type Analyzer } from './analyzer';
export { convertAudioFile, type ConvertedAudio } from './audioFiles/convertAudioFile';

export { AudioInputError } from './AudioInputError';
export { computeSpectrogram, SPECTROGRAM_MAX_HZ } from './computeSpectrogram';
export { extractWaveformPeaks } from './extractWaveformPeaks';
export { filterRecording, type AudioSettings } from './filterRecording';
export { findTypicalExcerpt } from './findTypicalExcerpt';
export { LiveProcessor } from './LiveProcessor';
export { cancelNoise } from './noise/cancelNoise';
export { createBeat, getValveSample, synthesizeNormalHeartbeat } from './normalHeartbeat';
export { renderListeningWav, renderPlaybackWav } from './renderPlaybackWav';
export { resampleAudio } from './resampling/resampleAudio';
export {
  concatenateSamples,
  getPeak,
  getQuantile,
  getRms,
  STORED_SAMPLE_RATE_HZ,
  type PcmAudio,
} from './samples';
export type { SignalQuality } from './SignalQualityMeter';
export { assertImportSize } from './wav/audioLimits';
export { decodeWav } from './wav/decodeWav';
export { decodeWavAtRate } from './wav/decodeWavAtRate';
export { encodeWav } from './wav/encodeWav';
export { importWav } from './wav/importWav';
export { readWavHeader } from './wav/readWavHeader';

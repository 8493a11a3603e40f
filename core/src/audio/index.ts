export { AudioInputError } from './AudioInputError';
export { assertAnalyzableDuration, assertImportSize, assertSampleRate } from './audioLimits';
export { computeSpectrogram, SPECTROGRAM_MAX_HZ } from './computeSpectrogram';
export { extractWaveformPeaks, findTypicalExcerpt } from './extractWaveformPeaks';
export { identifyContainer, readText, skipId3Tag, type AudioContainer } from './fileSignatures';
export { filterRecording, type AudioSettings } from './filterRecording';
export { inspectAudioFile } from './inspectAudioFile';
export { LiveProcessor } from './LiveProcessor';
export { cancelNoise } from './noise/cancelNoise';
export { createBeat, getValveSample, synthesizeNormalHeartbeat } from './normalHeartbeat';
export { renderListeningWav, renderPlaybackWav } from './renderPlaybackWav';
export { createResampler, resampleAudio } from './resampling/resampleAudio';
export {
  concatenateSamples,
  getPeak,
  getQuantile,
  getRms,
  STORED_SAMPLE_RATE_HZ,
  type PcmAudio,
} from './samples';
export type { SignalQuality } from './SignalQualityMeter';
export { rateChannel, selectHeartChannel } from './selectHeartChannel';
export type { StreamProcessor } from './StreamProcessor';
export { createCorruptFileError, findChunk, findDataChunk } from './wav/chunks';
export { decodeWav, decodeWavAtRate } from './wav/decodeWav';
export { encodeWav, estimateWavByteCount } from './wav/encodeWav';
export { importWav, normalizeForStorage } from './wav/importWav';
export { readWavHeader } from './wav/readWavHeader';

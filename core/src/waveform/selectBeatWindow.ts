import { findTypicalExcerpt, getPeak, getQuantile, getRms, type PcmAudio } from '../audio';
import type { Beat } from '../records/findings';
import { MAX_DIASTOLE_SEC } from './murmurSpans';
import type { TimeSpan } from './timeAxis';

/** Shown before the first S1 and after the last S2. */
const MARGIN_SEC = 0.12;
/** Sizes a window of beatCount beats when too few were detected. */
const DEFAULT_BEAT_INTERVAL_SEC = 0.55;
/** Exceeds any plausible level deviation, so that a run with undetected beats is chosen last. */
const GAP_COST = 100;

type WindowLength = { beatCount: number } | { durationSec: number };

/** Returns each level's distance from the median, as an absolute log ratio. */
function getDeviations(levels: number[]): number[] {
  const median = getQuantile(levels, 0.5) + Number.EPSILON;
  return levels.map((level) => Math.abs(Math.log((level + Number.EPSILON) / median)));
}

/** Returns, for each beat and the diastole after it, how much it differs from a typical one. */
function getBeatCosts({ samples, sampleRateHz }: PcmAudio, beats: readonly Beat[]): number[] {
  const sliceSamples = (startSec: number, endSec: number): Float32Array =>
    samples.subarray(Math.round(startSec * sampleRateHz), Math.round(endSec * sampleRateHz));
  const cycles = beats.map(({ s1StartSec, s2EndSec }, beatIndex) => {
    const endSec = beats[beatIndex + 1]?.s1StartSec ?? s2EndSec + MARGIN_SEC;
    const systole = sliceSamples(s1StartSec, s2EndSec);
    return {
      peak: getPeak(systole),
      rms: getRms(systole),
      diastolePeak: getPeak(sliceSamples(s2EndSec, endSec)),
      gapCost: endSec - s2EndSec > MAX_DIASTOLE_SEC ? GAP_COST : 0,
    };
  });
  const peakDeviations = getDeviations(cycles.map(({ peak }) => peak));
  const rmsDeviations = getDeviations(cycles.map(({ rms }) => rms));
  return cycles.map(
    ({ peak, diastolePeak, gapCost }, index) =>
      peakDeviations[index] +
      rmsDeviations[index] +
      diastolePeak / (peak + Number.EPSILON) +
      gapCost,
  );
}

/** Returns the windows that start just before a beat and that detected beats fill. */
function listCandidateWindows(beats: readonly Beat[], length: WindowLength): TimeSpan[] {
  return beats.flatMap((beat, beatIndex) => {
    const startSec = beat.s1StartSec - MARGIN_SEC;
    if ('beatCount' in length) {
      const lastBeat: Beat | undefined = beats[beatIndex + length.beatCount - 1];
      return lastBeat ? [{ startSec, endSec: lastBeat.s2EndSec + MARGIN_SEC }] : [];
    }
    const endSec = startSec + length.durationSec;
    return endSec <= beats[beats.length - 1].s2EndSec + MARGIN_SEC ? [{ startSec, endSec }] : [];
  });
}

function selectTypicalWindow({ samples, sampleRateHz }: PcmAudio, length: WindowLength): TimeSpan {
  const durationSec =
    'beatCount' in length ? length.beatCount * DEFAULT_BEAT_INTERVAL_SEC : length.durationSec;
  const startSec =
    findTypicalExcerpt(samples, Math.round(durationSec * sampleRateHz)) / sampleRateHz;
  return { startSec, endSec: startSec + durationSec };
}

/**
 * Returns the window with the most typical beats and the least noise between them. It extends
 * past the audio only when the audio is shorter than length.
 */
export function selectBeatWindow(
  audio: PcmAudio,
  beats: readonly Beat[],
  length: WindowLength,
): TimeSpan {
  const audioDurationSec = audio.samples.length / audio.sampleRateHz;
  const candidates = listCandidateWindows(beats, length).filter(
    ({ startSec, endSec }) => startSec >= 0 && endSec <= audioDurationSec,
  );
  const beatCosts = getBeatCosts(audio, beats);
  const meanCosts = candidates.map(({ startSec, endSec }) => {
    const costs = beatCosts.filter(
      (_, index) => beats[index].s1StartSec >= startSec && beats[index].s1StartSec < endSec,
    );
    return costs.reduce((sum, cost) => sum + cost, 0) / costs.length;
  });
  return (
    candidates[meanCosts.indexOf(Math.min(...meanCosts))] ?? selectTypicalWindow(audio, length)
  );
}

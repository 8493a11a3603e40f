import type { AnalysisResponse } from '@thrum/core/api';
import { estimateSingleSite } from '@thrum/core/assessment';
import type { AnalysisInputs } from '@thrum/core/records';
import { gradeMurmur } from './grading';
import type { Measurement } from './measurement';
import { MODEL_CALIBRATION, MODEL_VERSION } from './model';
import { classifyRhythm } from './rhythmClassifier';

function roundProbability(probability: number): number {
  return Number(probability.toFixed(5));
}

export function createResponse(measurement: Measurement, inputs: AnalysisInputs): AnalysisResponse {
  if (measurement.status === 'unreadable') {
    return measurement;
  }
  const grading = gradeMurmur(measurement, MODEL_CALIBRATION, inputs.precordialThrill);
  if (grading.grade === 0 && inputs.precordialThrill !== 'none') {
    return { status: 'unreadable', unreadableReason: 'thrill_without_murmur' };
  }
  const { etiology, etiologyReason, acvimStage, stageReason } = estimateSingleSite(grading, inputs);
  return {
    status: 'done',
    murmurPresent: grading.grade > 0,
    levineGrade: grading.grade,
    confidence: roundProbability(grading.confidence),
    etiology,
    acvimStage,
    heartRateBpm: measurement.heartRateBpm,
    modelVersion: MODEL_VERSION,
    murmurProbability: roundProbability(grading.murmurProbability),
    murmurTiming: grading.timing ?? undefined,
    etiologyReason,
    stageReason,
    beats: measurement.beats,
    rhythm: classifyRhythm(measurement.intervals),
    lowConfidenceReason: grading.lowConfidenceReason ?? undefined,
  };
}

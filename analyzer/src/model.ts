import { fileURLToPath } from 'node:url';
import { InferenceSession } from 'onnxruntime-node';
import calibration from '../model/calibration.json' with { type: 'json' };
import type { Calibration } from './calibration';

/** Stored with every analysis. Change it whenever the model files change. */
export const MODEL_VERSION = 'm3';
export const MODEL_CALIBRATION: Calibration = calibration;
export const FOLDS = [0, 1, 2, 3, 4];

export function getModelFilePath(fileName: string): string {
  return fileURLToPath(new URL(`../model/${fileName}`, import.meta.url));
}

/**
 * Element k was trained without fold k. Inference is single-threaded, because the server runs one
 * analyzer per worker. An arena would keep the memory of each network's longest input.
 */
export function loadNetworks(): Promise<InferenceSession[]> {
  const options = {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    enableCpuMemArena: false,
    enableMemPattern: false,
  };
  return Promise.all(
    FOLDS.map((fold) => InferenceSession.create(getModelFilePath(`fold-${fold}.onnx`), options)),
  );
}

import { fileURLToPath } from 'node:url';
import { InferenceSession } from 'onnxruntime-node';
import calibration from '../model/calibration.json' with { type: 'json' };
import type { Calibration } from './calibration';
import type { Networks } from './network';

/** Stored with every analysis. Change it whenever the model files change. */
export const MODEL_VERSION = 'm6';
export const MODEL_CALIBRATION: Calibration = calibration;
export const FOLDS = [0, 1, 2, 3, 4];

export function getModelFilePath(fileName: string): string {
  return fileURLToPath(new URL(`../model/${fileName}`, import.meta.url));
}

/**
 * Inference is single-threaded, because the server runs one analyzer per worker. An arena would
 * keep the memory of each network's longest input.
 */
function loadSession(fileName: string): Promise<InferenceSession> {
  return InferenceSession.create(getModelFilePath(fileName), {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    enableCpuMemArena: false,
    enableMemPattern: false,
  });
}

export async function loadNetworks(): Promise<Networks> {
  return {
    spectrogram: await loadSession('spectrogram.onnx'),
    members: await Promise.all(FOLDS.map((fold) => loadSession(`fold-${fold}.onnx`))),
  };
}

/** Keeps only the member that was trained without fold. */
export function selectHeldOutNetwork(networks: Networks, fold: number): Networks {
  return { ...networks, members: [networks.members[fold]] };
}

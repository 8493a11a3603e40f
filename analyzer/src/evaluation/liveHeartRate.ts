import { LiveProcessor, STORED_SAMPLE_RATE_HZ, type AudioSettings } from '@thrum/core/audio';
import type { TimeSpan } from '@thrum/core/waveform';
import { getHeartRateBpm, sumDurationsSec } from '../rhythm';

const BUFFER_SEC = 0.1;
const WINDOW_SEC = 8;
const MIN_ANNOTATED_SEC = 6;
const SETTINGS: AudioSettings = { gain: 1, filterMode: 'wide', noiseCancel: false };

interface LiveWindow {
  isAccepted: boolean;
  isWithin10Percent: boolean;
  /** Whether a heartbeat that had been found was lost during the window's last second. */
  isLost: boolean;
}

/** Returns what the app would show after each buffer of samples, at STORED_SAMPLE_RATE_HZ. */
export function listLiveHeartRates(samples: Float32Array): (number | null)[] {
  const processor = new LiveProcessor(STORED_SAMPLE_RATE_HZ);
  const bufferLength = BUFFER_SEC * STORED_SAMPLE_RATE_HZ;
  return Array.from({ length: Math.floor(samples.length / bufferLength) }, (_, index) => {
    const buffer = samples.subarray(index * bufferLength, (index + 1) * bufferLength);
    return processor.processBuffer(buffer, SETTINGS).heartRateBpm;
  });
}

/** Returns Infinity when no heartbeat is found. */
export function getTimeToHeartbeatSec(heartRates: (number | null)[]): number {
  const index = heartRates.findIndex((heartRateBpm) => heartRateBpm !== null);
  return index === -1 ? Infinity : (index + 1) * BUFFER_SEC;
}

/** Compares the rate shown at each second with the annotated beats of the WINDOW_SEC before it. */
export function scoreLiveWindows(heartRates: (number | null)[], cycles: TimeSpan[]): LiveWindow[] {
  const windows: LiveWindow[] = [];
  for (let endSec = WINDOW_SEC; endSec <= heartRates.length * BUFFER_SEC; endSec++) {
    const windowCycles = cycles.filter(
      (cycle) => cycle.startSec >= endSec - WINDOW_SEC && cycle.endSec <= endSec,
    );
    if (sumDurationsSec(windowCycles) < MIN_ANNOTATED_SEC) {
      continue;
    }
    const expectedBpm = getHeartRateBpm(windowCycles.map((cycle) => ({ ...cycle, weight: 1 })));
    const [previousBpm, heartRateBpm] = [endSec - 1, endSec].map(
      (timeSec) => heartRates[Math.round(timeSec / BUFFER_SEC) - 1],
    );
    windows.push({
      isAccepted: heartRateBpm !== null,
      isWithin10Percent: Math.abs((heartRateBpm ?? 0) / expectedBpm - 1) <= 0.1,
      isLost: previousBpm !== null && heartRateBpm === null,
    });
  }
  return windows;
}

import type { Take } from '@thrum/core/assessment';
import type { Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { PeaksTrace, type TraceAppearance } from '../atoms/PeaksTrace';

interface RecordingTraceProps extends TraceAppearance {
  recording: Pick<Recording, 'waveformPeaks' | 'waveformStartSec'>;
  /** Supplies the beats and the timing of the murmur, which is drawn in amber. */
  take?: Take;
}

/** Draws a recording's excerpt without reading its audio file. */
export function RecordingTrace({
  recording,
  take,
  ...appearance
}: RecordingTraceProps): ReactElement {
  return (
    <PeaksTrace
      {...appearance}
      waveformPeaks={recording.waveformPeaks}
      waveformStartSec={recording.waveformStartSec}
      beats={take?.analysis?.beats}
      murmurTiming={take?.timing ?? null}
    />
  );
}

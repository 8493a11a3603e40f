import { getMarkedMurmurTiming } from '@thrum/core/clinical';
import type { Analysis, Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { PeaksTrace, type TraceAppearance } from '../atoms/PeaksTrace';

interface RecordingTraceProps extends TraceAppearance {
  recording: Pick<Recording, 'waveformPeaks' | 'waveformStartSec'>;
  /** Supplies the beats; the murmur is amber when the displayed grade is above 0. */
  analysis?: Analysis | null;
}

/** Draws a recording's excerpt without reading its audio file. */
export function RecordingTrace({
  recording,
  analysis,
  ...appearance
}: RecordingTraceProps): ReactElement {
  return (
    <PeaksTrace
      {...appearance}
      waveformPeaks={recording.waveformPeaks}
      waveformStartSec={recording.waveformStartSec}
      beats={analysis?.beats}
      murmurTiming={analysis ? getMarkedMurmurTiming(analysis) : null}
    />
  );
}

import { concatenateSamples } from './samples';

/** A stateful stage whose concatenated output does not depend on how its input is chunked. */
export interface StreamProcessor {
  /** Returns the output that is ready, which may lag the input. samples is not modified. */
  processChunk(samples: Float32Array): Float32Array;
  /** Ends the stream and returns the remaining output. */
  flush(): Float32Array;
}

export function processToEnd(processor: StreamProcessor, samples: Float32Array): Float32Array {
  return concatenateSamples([processor.processChunk(samples), processor.flush()]);
}

export function chainProcessors(stages: readonly StreamProcessor[]): StreamProcessor {
  return {
    processChunk: (samples) => stages.reduce((input, stage) => stage.processChunk(input), samples),
    flush: () =>
      stages.reduce<Float32Array>((input, stage) => processToEnd(stage, input), new Float32Array()),
  };
}

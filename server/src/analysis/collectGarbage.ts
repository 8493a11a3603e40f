import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// V8 defines gc only in the contexts that are created after this flag is set.
setFlagsFromString('--expose-gc');

/** Runs a full garbage collection of the calling thread's heap. */
export const collectGarbage: () => void = runInNewContext('gc');

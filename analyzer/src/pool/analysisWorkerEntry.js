// On Node 20, a worker thread does not inherit the TypeScript loader of the main thread.
import { register } from 'tsx/esm/api';

register();
const { runAudioTask } = await import('./analysisWorker.ts');

export default runAudioTask;

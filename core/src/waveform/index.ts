export { computeColumns, createColumnsPath } from './columns';
export { createIntervalStrip } from './intervalStrip';
export { selectBeatWindow } from './selectBeatWindow';
export { getTimeTicks, type Size, type TimeSpan } from './timeAxis';
export { createPeaksTrace, createTrace, type Trace } from './trace';
export { getWeightDomain } from './weightAxis';

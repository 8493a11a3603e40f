export { createAnalyzerPool } from './analysis/analyzerPool';
export { createServer } from './createServer';

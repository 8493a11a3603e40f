export { loadAnalyzer, type Analyzer } from './analyzer';

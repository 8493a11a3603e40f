import type { Analysis, MurmurTiming } from '../records';
import { getDisplayedResult } from './displayedResult';

/** Returns the timing to mark on a trace, or null at grade 0. An unknown timing counts as systolic. */
export function getMarkedMurmurTiming(analysis: Analysis): MurmurTiming | null {
  return getDisplayedResult(analysis)?.murmurPresent ? (analysis.murmurTiming ?? 'systolic') : null;
}

/** Rounds down to a tenth, so that a recording too short to analyze never reads as "5 s". */
export function formatLength(durationSec: number): string {
  return `${Math.floor(Math.round(durationSec * 10_000) / 1000) / 10} s`;
}

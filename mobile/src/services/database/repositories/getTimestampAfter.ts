/**
 * Returns timestamp, or the millisecond after the newest sibling when that is later. A retake then
 * sorts last even when this phone's clock is behind the clock that dated its siblings.
 */
export function getTimestampAfter(siblings: { createdAt: string }[], timestamp: string): string {
  const earliestTimesMs = siblings.map(({ createdAt }) => Date.parse(createdAt) + 1);
  return new Date(Math.max(Date.parse(timestamp), ...earliestTimesMs)).toISOString();
}

import type { ReportContent } from '../reportContent';

/**
 * Describes timing and location only. Grade, cause and stage stay in the tiles, where an
 * overridden or uncertain value carries its label.
 */
export function suggestColleagueSummary({ result, isOutOfDate, visit }: ReportContent): string {
  if (isOutOfDate) return 'The recordings need to be analyzed again with the corrected details.';
  if (result === null) return 'No graded recording. Repeat auscultation advised.';
  if (!result.murmurPresent) {
    return 'No murmur detected at the graded sites. This does not exclude heart disease.';
  }
  const { site, analysis } = result.loudest;
  const murmur = analysis.murmurTiming ? `A ${analysis.murmurTiming} murmur` : 'A murmur';
  const location = result.sites.length > 1 ? 'loudest' : 'recorded';
  const advice =
    result.etiology === 'flow_innocent' && visit.heartFailure === 'none'
      ? 'Echocardiography advised if it persists or grows louder.'
      : 'Echocardiography advised.';
  return `${murmur}, ${location} at the ${site} site. ${advice}`;
}

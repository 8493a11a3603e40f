import { joinParts } from '../../summary';
import type { ReportContent } from '../reportContent';

function describeMurmur({ assessment }: ReportContent): string {
  const { loudestTake, sites, isIncomplete } = assessment;
  if (loudestTake === null) return 'No graded recording.';
  if (loudestTake.timing === null) {
    return isIncomplete ? 'Auscultation is incomplete.' : 'No murmur detected at the graded sites.';
  }
  const results = sites.flatMap(({ result }) => result ?? []);
  const location = `${results.length > 1 ? 'loudest' : 'heard'} at the ${loudestTake.site} site`;
  const otherMurmurs = results
    .filter(
      ({ timing }) => timing !== null && timing !== 'systolic' && timing !== loudestTake.timing,
    )
    .map(({ timing, site }) => `, and a ${timing} murmur at the ${site} site`);
  const murmur = loudestTake.isTimingAssumed ? 'murmur' : `${loudestTake.timing} murmur`;
  return `A ${murmur}, ${location}${otherMurmurs.join('')}.`;
}

/**
 * Describes timing and location only. Grade, cause and stage stay in the tiles, where an adjusted
 * or uncertain value carries its label.
 */
export function suggestColleagueSummary(content: ReportContent): string {
  const findingLabels = content.flags
    .filter(({ kind }) => kind !== 'history' && kind !== 'incomplete')
    .map(({ label }) => label.toLowerCase());
  return joinParts(
    [describeMurmur(content), findingLabels.length > 0 && `Findings: ${findingLabels.join(', ')}.`],
    ' ',
  );
}

import type { VisitResult } from '../../clinical';
import { hasUngradedThrill } from '../contentSelectors';
import type { ReportContent } from '../reportContent';

function describeMurmur({ loudest, sites }: VisitResult): string {
  const { murmurTiming } = loudest.analysis;
  const murmur = murmurTiming ? `A ${murmurTiming} murmur` : 'A murmur';
  const location = `${sites.length > 1 ? 'loudest' : 'recorded'} at the ${loudest.site} site`;
  const continuous = sites.find(
    ({ analysis, result }) => result.murmurPresent && analysis.murmurTiming === 'continuous',
  );
  return continuous && murmurTiming !== 'continuous'
    ? `${murmur}, ${location}, and a continuous murmur at the ${continuous.site} site.`
    : `${murmur}, ${location}.`;
}

function describeFinding(result: VisitResult | null): string {
  if (result === null) return 'No graded recording.';
  return result.murmurPresent ? describeMurmur(result) : 'No murmur detected at the graded sites.';
}

function getAdvice(content: ReportContent): string {
  const { result, visit } = content;
  const hasExamFinding = visit.heartFailure !== 'none' || hasUngradedThrill(content);
  if (!hasExamFinding) {
    if (result === null) return 'Repeat auscultation advised.';
    if (!result.murmurPresent) return 'This does not exclude heart disease.';
    if (result.etiology === 'flow_innocent') {
      return 'Echocardiography advised if it persists or grows louder.';
    }
  }
  return 'Echocardiography advised.';
}

/**
 * Describes timing and location only. Grade, cause and stage stay in the tiles, where an
 * overridden or uncertain value carries its label.
 */
export function suggestColleagueSummary(content: ReportContent): string {
  return content.isOutOfDate
    ? 'The recordings need to be analyzed again with the corrected details.'
    : `${describeFinding(content.result)} ${getAdvice(content)}`;
}

import { html } from '../../html';
import type { ReportAudio } from '../graphs/audioExcerpt';
import { renderGrid, renderTrace } from '../graphs/traceShapes';
import { createTakeTrace, getGraphDurationSec } from '../graphs/traceSource';
import { CONTENT_WIDTH_PX, HEADING_HEIGHT_PX, type Block } from '../layout/blocks';
import { renderHeading, renderSvg } from '../layout/elements';
import type { ReportContent } from '../reportContent';
import { listGraphedTakes, type RecordedTake } from '../reportTakes';
import { createBeatComparison } from './beatComparison';
import { isFollowUp } from './ownerWording';

const BORDERS_PX = 2;
const GRAPH_WIDTH_PX = CONTENT_WIDTH_PX - BORDERS_PX;
const GRAPH_HEIGHTS_PX = [168, 112, 72];
const TRACE_INSET_PX = 6;

function createGraphBlock(take: RecordedTake, audio: ReportAudio, heightPx: number): Block {
  const width = GRAPH_WIDTH_PX;
  const durationSec = getGraphDurationSec(take, audio);
  const traceSize = { width, height: heightPx - 2 * TRACE_INSET_PX };
  const trace = createTakeTrace(take, audio, { durationSec }, traceSize);
  const caption = trace.murmurPath
    ? 'A murmur is an extra whoosh in the heartbeat, shown here in amber'
    : 'A few seconds of the recording: the taller the line, the louder the sound';
  const shapes = html`${renderGrid({ width, height: heightPx })}${renderTrace(trace, TRACE_INSET_PX, 0.7)}`;
  return {
    markup: html`${renderHeading('What we heard', caption)}
      <div class="frame">${renderSvg(width, heightPx, 'Heart sound graph', shapes)}</div>`,
    heightPx: HEADING_HEIGHT_PX + heightPx + BORDERS_PX,
  };
}

/**
 * Returns alternative graph blocks, tallest first. A normal beat is shown beside a newly explained
 * murmur or a clear result, and never beside a flagged recording without a murmur.
 */
export function listGraphLayouts(content: ReportContent, audio: ReportAudio): Block[][] {
  const [take] = listGraphedTakes(content, 'owner');
  const graphs = GRAPH_HEIGHTS_PX.map((heightPx) => createGraphBlock(take, audio, heightPx));
  const plainLayouts = graphs.map((graph) => [graph]);
  if (isFollowUp(content) || !(take.grade || content.isClear)) return plainLayouts;

  const comparison = createBeatComparison(content.patient.name, take, audio);
  return [...graphs.slice(0, -1).map((graph) => [graph, comparison]), ...plainLayouts];
}
